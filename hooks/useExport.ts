import { useRef, useState } from 'react';
import { MESSAGES } from '@/constants/messages';
import type { Branding, Report, Workbook } from '@/reports/types';
import { readLogo } from '@/services/logo';
import { sharePrintable } from '@/services/print';
import { shareFile, shareText } from '@/services/share';
import { flushPending } from '@/stores/pending';
import { useSettings } from '@/stores/settings';
import { fail, ok, type Result } from '@/types/result';

export type ExportFormat = 'pdf' | 'xlsx' | 'xls' | 'text';

/** Each is built only when the user asks for it. */
export interface Exports {
  report?: () => Report | Promise<Report>;
  workbook?: () => Workbook | Promise<Workbook>;
  text?: () => string;
}

type Delivery = 'shared' | 'copied';

async function currentBranding(): Promise<Branding> {
  await flushPending();
  const { companyName, contactLines, footer, paper, logoPath } = useSettings.getState().settings;
  return { companyName, contactLines, footer, paper, logo: await readLogo(logoPath) };
}

async function deliver(format: ExportFormat, { report, workbook, text }: Exports): Promise<Delivery> {
  if (format === 'text') return shareText(text!());
  const [{ printableOf, spreadsheetOf }, branding] = await Promise.all([import('@/reports/files'), currentBranding()]);
  if (format === 'pdf') await sharePrintable(printableOf(await report!(), branding, new Date()));
  else await shareFile(spreadsheetOf(format, await workbook!(), branding, new Date()));
  return 'shared';
}

export interface Exporter {
  /** The format that is being made or shared. */
  busy?: ExportFormat;
  /** Never throws. A call made while another is running does nothing and gives nothing. */
  share: (format: ExportFormat) => Promise<Result<Delivery> | undefined>;
}

/** Puts the company's letterhead on a report and hands it to the share sheet. */
export function useExport(exports: Exports): Exporter {
  const [busy, setBusy] = useState<ExportFormat>();
  const running = useRef(false);

  async function share(format: ExportFormat): Promise<Result<Delivery> | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(format);
    try {
      return ok(await deliver(format, exports));
    } catch {
      return fail(MESSAGES.reportFailed);
    } finally {
      running.current = false;
      setBusy(undefined);
    }
  }
  return { busy, share };
}
