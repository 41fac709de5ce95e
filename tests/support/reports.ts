// Makes a report's files as the app does, and bills to make them of.
import { quoteOf } from '@/functions/quote/quote';
import type { Steps } from '@/functions/steps';
import { printableOf, spreadsheetOf } from '@/reports/files';
import { quoteReport } from '@/reports/quote/report';
import { quoteWorkbook } from '@/reports/quote/workbook';
import { line, project } from '../unit/storage/samples';

export const DATE = new Date(2026, 2, 2);

/** Runs all of a file's steps at once. */
export function finish<T>(steps: Steps<T>): T {
  for (;;) {
    const next = steps.next();
    if (next.done) return next.value;
  }
}

export const pageOf = (report, branding = brandingOf(''), date = DATE) => finish(printableOf(report, branding, date));

export const fileOf = (format, workbook, branding = brandingOf(''), date = DATE) =>
  finish(spreadsheetOf(format, workbook, branding, date));

export const brandingOf = (text: string, more = {}) => ({
  companyName: text,
  contactLines: text,
  footer: text,
  paper: 'A4' as const,
  ...more,
});

/** `lines` are patches to a line of concrete. The tax is 18% unless `more` says otherwise. */
export const projectOf = (lines: object[], more = {}, currency = '$') => ({
  ...project('p'),
  currency,
  items: lines.map((patch, at) => line('p', at, patch)),
  ...more,
});

export const documentsOf = (copy) => ({ report: () => quoteReport(copy), workbook: () => quoteWorkbook(copy) });

export const billOf = (lines: object[], more = {}, currency = '$', calculations = []) =>
  documentsOf({ quote: quoteOf(projectOf(lines, more, currency), calculations, '.') });
