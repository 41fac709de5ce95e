import type { Exports } from '@/hooks/useExport';
import type { Copy } from '@/types/quote';

/** The builders of a quote's PDF and spreadsheets, whose code loads when one is asked for. */
export const copyExports = (copy: () => Copy): Pick<Exports, 'report' | 'workbook'> => ({
  report: async () => (await import('@/reports/quote/report')).quoteReport(copy()),
  workbook: async () => (await import('@/reports/quote/workbook')).quoteWorkbook(copy()),
});
