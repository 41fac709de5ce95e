// What can be sent of a job's steel. Each report's code is loaded when it is first asked for.
import type { SteelOrder } from '@/calculators/cutting/order';
import type { SteelPrint } from '@/calculators/schedule/print';
import type { ExportRowsProps } from '@/components/export/ExportRows';
import type { Block } from '@/reports/types';
import { useSettings } from '@/stores/settings';
import type { Result } from '@/types/result';

const loadReports = (): Promise<typeof import('@/reports/steel')> => import('@/reports/steel');

/** The schedule for the site. With `plan`, the cutting plan follows it in the PDF. */
export const scheduleExports = (print: SteelPrint, plan?: () => Promise<Result<SteelOrder>>): ExportRowsProps => ({
  async report() {
    const [{ scheduleReport, cuttingSections }, order] = await Promise.all([loadReports(), plan?.()]);
    const refusal: Block[] =
      order?.ok === false ? [{ kind: 'text', title: 'No cutting plan', lines: [order.error] }] : [];
    return scheduleReport(print, order?.ok ? cuttingSections(order.value, print.rules.basis) : refusal);
  },
  workbook: async () => (await loadReports()).scheduleWorkbook(print),
  more: [
    {
      format: 'pdf',
      title: 'Bundle tags',
      subtitle: 'One for each mark, ten to a sheet',
      icon: 'pricetags',
      tone: 'steel',
      exports: { report: async () => (await loadReports()).bundleTagsReport(print) },
    },
  ],
});

export const cutAndBentExports = (print: SteelPrint): ExportRowsProps => ({
  text: async () => (await loadReports()).cutAndBentText(print, useSettings.getState().settings, new Date()),
  report: async () => (await loadReports()).cutAndBentReport(print),
  async workbook() {
    const { scheduleWorkbook, CUT_AND_BENT } = await loadReports();
    return scheduleWorkbook(print, CUT_AND_BENT);
  },
});

export const stockOrderMessage = async (order: SteelOrder, print: SteelPrint): Promise<string> =>
  (await loadReports()).stockOrderText(order, print, useSettings.getState().settings, new Date());
