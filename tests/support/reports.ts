// Every kind of report, at any size, with one text in each place where a user can type.
import { FRESH_BASIS } from '@/calculators/basis';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import type { Steps } from '@/functions/steps';
import { finishCuttingPlan } from '@/hooks/useCuttingPlan';
import { boqReport, boqWorkbook } from '@/reports/boq';
import { cuttingSections } from '@/reports/cutting';
import { printableOf, spreadsheetOf } from '@/reports/files';
import { pourSheet } from '@/reports/pourSheet';
import { scheduleReport } from '@/reports/schedule';
import { scheduleWorkbook } from '@/reports/scheduleSheets';
import { member, pour } from './pours';
import { scheduleOf } from '../unit/schedule/typing';
import { line, project, times } from '../unit/storage/samples';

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

/** `lines` are patches to a line of concrete. */
export function billOf(lines: object[], more = {}, currency = '$', calculations = []) {
  const bill = { ...project('p'), items: lines.map((patch, at) => line('p', at, patch)), ...more };
  const basis = { ...FRESH_BASIS, currency };
  return { report: () => boqReport(bill, calculations, basis), workbook: () => boqWorkbook(bill, calculations, basis) };
}

/** `textAt` gives the text of each row, and row 0's also heads the report. The pour has a quarter as many members. */
export async function everyReport(rows: number, textAt: (row: number) => string) {
  const text = textAt(0);
  const lines = times(rows, (at) => ({ description: textAt(at) }));
  const solved = pour(times(Math.ceil(rows / 4), (at) => member('slab', ['4', '3', '150'], { name: textAt(at) })));
  const marks = times(rows, (at) => ({ member: textAt(at), code: '11', A: 1000 + 10 * (at % 200), B: 300, each: 4 }));
  const state = scheduleOf(marks, { project: text, preparedBy: text });
  const { totals, rules } = readSchedule(state, FRESH_BASIS);
  const order = (await finishCuttingPlan(totals.bars, state.entries, FRESH_BASIS)).value;
  return {
    bill: billOf(lines, { name: text, client: text, location: text }),
    pour: { report: () => pourSheet(solved, text) },
    schedule: {
      report: () => scheduleReport(totals, rules, text, cuttingSections(order, FRESH_BASIS)),
      workbook: () => scheduleWorkbook(totals, rules, text),
    },
  };
}
