import { stockLines } from '@/calculators/cutting/billing';
import type { SteelOrder } from '@/calculators/cutting/order';
import { steelLine } from '@/calculators/materialLines';
import { UNITS } from '@/data/units';
import { asWeighed } from '@/functions/billing/weighing';
import { plusPercent, sum } from '@/functions/measure/arithmetic';
import { fromBase } from '@/functions/measure/convert';
import { counted } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { Quantity } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Billing, MaterialLine, Takeoff } from '@/types/takeoff';
import { wastageText } from './describe';
import { findSteelDoubts } from './doubts';
import { barsOf, readSchedule, type ScheduleTotals } from './readSchedule';
import type { ScheduleRules } from './rules';
import type { ScheduledBar } from './scheduledBar';
import { SCHEDULE_UNITS, showTonnage } from './show';

const mm = (metres: number): number => roundTo(metres * 1000, 3);

/** A mark is unique in its calculation, so it serves as the record's id. */
const recordOf = ({ mark, spec, size, count, cut }: ScheduledBar): NonNullable<Takeoff['bars']>[number] => ({
  id: mark,
  mark,
  shapeCode: spec.shape.code,
  ...(size.system === 'imperial' ? { barSize: size.number } : { diameterMm: size.number }),
  count,
  segments: cut.path.legs.length ? cut.path.legs.map(({ length }) => mm(length)) : [mm(cut.legs)],
  bendDeduction: mm(cut.legs + sum(cut.allowances) - cut.unrounded),
  cutLength: mm(cut.length),
});

/** Each way has one line a size, in the job's grade, and then the binding wire. */
function billingsOf({ bySize, wireKg }: ScheduleTotals, rules: ScheduleRules, plan?: SteelOrder): Billing[] {
  const { basis, grade, wastagePct } = rules;
  const unit = SCHEDULE_UNITS[basis.unitSystem].weight;
  const toBuy = (kg: number): number => asWeighed(fromBase(kg, unit));
  const wire: MaterialLine[] = wireKg
    ? [{ key: 'bindingWire', kind: 'bindingWire', description: 'Binding wire', quantity: toBuy(wireKg), unit }]
    : [];
  const graded = (line: MaterialLine): MaterialLine =>
    grade ? { ...line, grade, description: `${line.description}, ${grade}` } : line;
  const billing = (key: string, label: string, lines: MaterialLine[]): Billing => ({
    key,
    label,
    lines: [...lines.map(graded), ...wire],
  });
  const weighed = (percent: number): MaterialLine[] =>
    bySize.map(({ size, kg }) => steelLine(size, toBuy(plusPercent(kg, percent)), unit));
  return [
    ...(wastagePct ? [billing('gross', `With ${wastageText(rules)}`, weighed(wastagePct))] : []),
    billing('net', 'Net weight', weighed(0)),
    ...(plan ? [billing('stock', 'Bars to buy', stockLines(plan))] : []),
  ];
}

/** A job's steel, to be saved or billed. It can be billed as bars to buy only where its cutting `plan` is given. */
export function steelTakeoff(job: JobState, base: Basis, plan?: SteelOrder): Result<Takeoff<JobState>> {
  const { rules, members, totals, problem } = readSchedule(job, base);
  if (!totals) return fail(problem!);
  const { basis, wastagePct } = rules;
  const units = SCHEDULE_UNITS[basis.unitSystem];
  const mass = (kg: number, unit = units.weight): Quantity => ({ value: fromBase(kg, unit), unit: UNITS[unit].symbol });
  return ok({
    title: `Reinforcement ${rules.texts.reference}`.trim(),
    summary: `${showTonnage(totals.netKg, basis)} net, ${counted(totals.marks, 'mark', basis.decimalMark)}`,
    inputs: { wastage: { value: wastagePct, unit: '%' } },
    outputs: {
      netWeight: mass(totals.netKg),
      weight: mass(totals.grossKg),
      tonnage: mass(totals.netKg, units.tonnage),
    },
    bars: barsOf(members).map(recordOf),
    measures: { steelKg: totals.netKg },
    doubts: findSteelDoubts(job, members, rules),
    billings: billingsOf(totals, rules, plan),
  });
}
