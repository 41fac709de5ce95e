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
