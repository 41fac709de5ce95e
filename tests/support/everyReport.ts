// Every kind of report, at any size, with one text in each place where a user can type.
import { FRESH_BASIS } from '@/calculators/basis';
import { planCutting } from '@/calculators/cutting/plan';
import { steelPrint } from '@/calculators/schedule/print';
import { pourReport } from '@/reports/pourReport';
import { cuttingSections, scheduleReport, scheduleWorkbook } from '@/reports/steel';
import { scheduleOf } from '../unit/schedule/typing';
import { times } from '../unit/storage/samples';
import { member, pour } from './pours';
import { billOf } from './reports';

/** `textAt` gives the text of each row, and row 0's also heads the report. There are a quarter as many members as rows. */
export function everyReport(rows: number, textAt: (row: number) => string) {
  const text = textAt(0);
  const members = Math.ceil(rows / 4);
  const lines = times(rows, (at) => ({ description: textAt(at) }));
  const solved = pour(times(members, (at) => member('slab', ['4', '3', '150'], { name: textAt(at) })));
  const marks = times(rows, (at) => ({
    member: textAt(at >> 2),
    code: '11',
    A: 1000 + 10 * (at % 200),
    B: 300,
    each: 4,
  }));
  const job = scheduleOf(marks, { project: text, preparedBy: text });
  const print = steelPrint(job, FRESH_BASIS, { title: text });
  const order = planCutting(job, FRESH_BASIS).value;
  return {
    bill: billOf(lines, { name: text, client: text, location: text }),
    pour: { report: () => pourReport(solved, text) },
    schedule: {
      report: () => scheduleReport(print, cuttingSections(order, FRESH_BASIS)),
      workbook: () => scheduleWorkbook(print),
    },
  };
}
