import { useRef, useState } from 'react';
import { MESSAGES } from '@/constants/messages';
import { inSlices } from '@/functions/steps';
import type { Branding, OutgoingFile, Report, Workbook } from '@/reports/types';
import { readLogo } from '@/services/logo';
import { sharePrintable } from '@/services/print';
import { shareFile, shareText } from '@/services/share';
import { flushPending } from '@/stores/pending';
import { useSettings } from '@/stores/settings';
import { fail, ok, type Result } from '@/types/result';
import { letterheadOf } from './useLetterhead';

export type ExportFormat = 'pdf' | 'xlsx' | 'xls' | 'text' | 'file';

type Maker<T> = () => T | Promise<T>;

/** Each is built only when the user asks for it, and loads its own code then. */
export interface Exports {
  report?: Maker<Report>;
  workbook?: Maker<Workbook>;
  text?: Maker<string>;
  /** A file of any other kind, sent as it is. */
  file?: Maker<OutgoingFile>;
  /** Asked first. Nothing is sent if it answers no. */
  before?: () => Promise<boolean>;
}

type Delivery = 'shared' | 'copied';

async function currentBranding(): Promise<Branding> {
  const { settings } = useSettings.getState();
  return { ...letterheadOf(settings), logo: await readLogo(settings.logoPath) };
}

async function deliver(format: ExportFormat, exports: Exports, onProgress: (share: number) => void): Promise<Delivery> {
  await flushPending();
  if (format === 'text') return shareText(await exports.text!());
  if (format === 'file') await shareFile(await exports.file!());
  else {
    const [{ printableOf, spreadsheetOf }, branding] = await Promise.all([
      import('@/reports/files'),
      currentBranding(),
    ]);
    if (format === 'pdf')
      await sharePrintable(await inSlices(printableOf(await exports.report!(), branding, new Date()), onProgress));
    else
      await shareFile(
        await inSlices(spreadsheetOf(format, await exports.workbook!(), branding, new Date()), onProgress),
      );
  }
  return 'shared';
}

export interface Exporter {
  /** The format that is being made or shared. */
  busy?: ExportFormat;
  /** How much of a long file has been made. */
  percent?: number;
  /** Never throws. It gives nothing if the user backs out, or while another call is running. `other` is sent in place of the hook's own. */
  share: (format: ExportFormat, other?: Exports) => Promise<Result<Delivery> | undefined>;
}

/** Puts the company's letterhead on a report and hands it to the share sheet. */
export function useExport(exports: Exports): Exporter {
  const [busy, setBusy] = useState<ExportFormat>();
  const [percent, setPercent] = useState<number>();
  const running = useRef(false);

  async function send(format: ExportFormat, wanted: Exports): Promise<Result<Delivery> | undefined> {
    if (wanted.before && !(await wanted.before())) return undefined;
    setBusy(format);
    return ok(await deliver(format, wanted, (done) => setPercent(5 * Math.floor(done * 20))));
  }

  async function share(format: ExportFormat, other?: Exports): Promise<Result<Delivery> | undefined> {
    if (running.current) return undefined;
    running.current = true;
    const sent = await send(format, { ...exports, ...other }).catch(() => fail(MESSAGES.reportFailed));
    running.current = false;
    setBusy(undefined);
    setPercent(undefined);
    return sent;
  }
  return { busy, percent, share };
}
