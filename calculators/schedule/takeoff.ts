import { steelLine } from '@/calculators/materialLines';
import { UNITS } from '@/data/units';
import { plusPercent, sum } from '@/functions/measure/arithmetic';
import { fromBase } from '@/functions/measure/convert';
import { counted, formatNumber } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { Quantity } from '@/types/measure';
import type { Billing, Takeoff } from '@/types/takeoff';
import { isOverStock } from './readMark';
import type { ScheduleTotals } from './readSchedule';
import type { ScheduleRules } from './rules';
import { SCHEDULE_UNITS, showTonnage } from './show';
import { SCHEDULE } from './tile';

const mm = (metres: number): number => roundTo(metres * 1000, 3);

function recordOf({
  id,
  mark,
  code,
  size,
  count,
  cut,
}: ScheduleTotals['bars'][number]): NonNullable<Takeoff['bars']>[number] {
  return {
    id,
    mark,
    shapeCode: code,
    ...(size.system === 'imperial' ? { barSize: size.number } : { diameterMm: size.number }),
    count,
    segments: cut.path.legs.length ? cut.path.legs.map(({ length }) => mm(length)) : [mm(cut.legs)],
    bendDeduction: mm(cut.legs + sum(cut.allowances) - cut.unrounded),
    cutLength: mm(cut.length),
  };
}

export const wastageText = ({ wastagePct, basis }: ScheduleRules): string =>
  `${formatNumber(wastagePct, basis.decimalMark)}% wastage`;

/** One line a size. */
function weightBilling(
  key: string,
  label: string,
  { bySize }: ScheduleTotals,
  { basis }: ScheduleRules,
  wastagePct: number,
): Billing {
  const unit = SCHEDULE_UNITS[basis.unitSystem].weight;
  const lines = bySize.map(({ size, kg }) => steelLine(size, fromBase(plusPercent(kg, wastagePct), unit), unit));
  return { key, label, lines };
}

/** Its reference if it has one, or else its first members. */
function scheduleTitle({ byMember }: ScheduleTotals, { texts }: ScheduleRules): string {
  const members = byMember.flatMap(({ member }) => member || []);
  const named =
    texts.reference || members.slice(0, 2).join(', ') + (members.length > 2 ? ` +${members.length - 2}` : '');
  return `${SCHEDULE.title} ${named}`.trim();
}

function lapsWarning({ bars }: ScheduleTotals, rules: ScheduleRules): string | undefined {
  const [first, ...more] = bars.filter((bar) => isOverStock(bar, rules));
  if (!first) return undefined;
  const which = more.length
    ? `${more.length + 1} marks are longer than stock, so their`
    : `Mark ${first.mark} is longer than stock, so its`;
  return `${which} laps are not in these weights. Split with laps first, or choose longer stock.`;
}

/** `further` are ways to bill it other than by weight. */
export function scheduleTakeoff(totals: ScheduleTotals, rules: ScheduleRules, further: Billing[] = []): Takeoff {
  const { basis, wastagePct } = rules;
  const units = SCHEDULE_UNITS[basis.unitSystem];
  const mass = (kg: number, unit = units.weight): Quantity => ({ value: fromBase(kg, unit), unit: UNITS[unit].symbol });
  const gross = weightBilling('gross', `With ${wastageText(rules)}`, totals, rules, wastagePct);
  return {
    title: scheduleTitle(totals, rules),
    summary: `${showTonnage(totals.netKg, basis)} net, ${counted(totals.bars.length, 'mark', basis.decimalMark)}`,
    inputs: { wastage: { value: wastagePct, unit: '%' } },
    outputs: {
      netWeight: mass(totals.netKg),
      weight: mass(totals.grossKg),
      tonnage: mass(totals.netKg, units.tonnage),
    },
    bars: totals.bars.map(recordOf),
    warning: lapsWarning(totals, rules),
    billings: [...(wastagePct ? [gross] : []), weightBilling('net', 'Net weight', totals, rules, 0), ...further],
  };
}
