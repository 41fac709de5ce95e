import { fromBase } from '@/functions/measure/convert';
import { counted, formatNumber } from '@/functions/measure/format';
import { isUnder } from '@/functions/rebar/checks';
import type { Cut } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import { barTitle, bendingNotes, legList } from './describe';
import type { ListedMark } from './listMark';
import type { ScheduleRules } from './rules';
import type { ScheduledBar } from './scheduledBar';
import { METHOD_NAMES } from './settingFields';
import { SCHEDULE_UNITS, showFine, showLength, showRun, showWeight } from './show';
import { sumBySize, type SizeSubtotal } from './subtotals';

interface WorkingLine {
  label: string;
  text: string;
  note?: string;
}

const signed = (metres: number, basis: Basis): string =>
  `${metres < 0 ? '−' : '+'} ${showFine(Math.abs(metres), basis)}`;

const inDiameters = (metres: number, { gauge }: Cut, { decimalMark }: Basis): string =>
  `${formatNumber(Math.abs(metres) / gauge.d, decimalMark, 2)}d`;

/** Terms that are alike share a line. */
function termLines(
  noun: string,
  terms: { turn: number; adds: number; more?: string }[],
  cut: Cut,
  basis: Basis,
): WorkingLine[] {
  const alike = new Map<string, typeof terms>();
  for (const term of terms) {
    const key = `${Math.abs(term.turn).toFixed(3)} ${term.adds.toFixed(6)}`;
    if (term.turn) alike.set(key, [...(alike.get(key) ?? []), term]);
  }
  return [...alike.values()].map(({ 0: { turn, adds, more }, length }) => ({
    label: `${counted(length, noun)} of ${formatNumber(Math.abs(turn), basis.decimalMark, 1)}°`,
    text: signed(adds * length, basis),
    note: [inDiameters(adds, cut, basis) + (length > 1 ? ' each' : ''), more].filter(Boolean).join(', '),
  }));
}

function weightLine({ count, size, totalLength, kg }: SizeSubtotal, basis: Basis): WorkingLine {
  const { run, weight } = SCHEDULE_UNITS[basis.unitSystem];
  const perUnit = formatNumber(fromBase(size.kgPerM, weight) / fromBase(1, run), basis.decimalMark, 3);
  return {
    label: `Weight of ${counted(count, 'bar', basis.decimalMark)}`,
    text: showWeight(kg, basis),
    note: `${showRun(totalLength, basis)} at ${perUnit} ${weight}/${run}`,
  };
}

function countLine({ members, each, count, spaced }: ScheduledBar, basis: Basis): WorkingLine {
  const inEach = spaced
    ? `${showLength(spaced.span, basis)} at no more than ${showLength(spaced.spacing, basis)} takes ${each}`
    : `${each} in each`;
  return {
    label: 'Bars',
    text: formatNumber(count, basis.decimalMark),
    note: `${inEach}, ${counted(members, 'member', basis.decimalMark)}`,
  };
}

const pieceLine = (bar: ScheduledBar, basis: Basis): WorkingLine => ({
  label: `${bar.mark}: ${barTitle(bar.spec)}`,
  text: `${formatNumber(bar.count, basis.decimalMark)} × ${showLength(bar.cutLength, basis)}`,
  note: [bar.piece, ...legList(bar.spec, basis), ...bendingNotes(bar, basis)].join(' · '),
});

/** How a bar's cut length and weight were found, line by line. */
export function workingOf({ read: { cut }, whole, bars }: ListedMark, { basis, method }: ScheduleRules): WorkingLine[] {
  if (!cut) return [];
  const { path, formula, gauge } = cut;
  const show = (metres: number): string => showFine(metres, basis);
  const bends = path.bends.map(({ turn }, at) => ({ turn, adds: -cut.deductions[at] }));
  const hooks = path.hooks.flatMap((hook, end) =>
    hook && cut.allowances[end] ? { turn: hook.turn, adds: cut.allowances[end], more: `tail ${show(hook.tail)}` } : [],
  );
  const legs = { label: 'Sum of the legs', text: show(cut.legs), note: path.legs.map(({ key }) => key).join(' + ') };
  const rounded = isUnder(cut.unrounded, cut.length);
  return [
    ...(path.legs.length ? [legs] : []),
    ...(formula
      ? [{ label: 'By formula', text: show(formula.length), note: formula.text }]
      : termLines('bend', bends, cut, basis)),
    ...termLines('hook', hooks, cut, basis),
    ...(rounded ? [{ label: 'Rounding up', text: signed(cut.length - cut.unrounded, basis) }] : []),
    {
      label: 'Cut length',
      text: showLength(cut.length, basis),
      note:
        path.legs.length || formula
          ? `${METHOD_NAMES[method]}, d = ${show(gauge.d)}, r = ${show(gauge.r)}`
          : 'As typed',
    },
    ...(whole && (whole.spaced || whole.members > 1) ? [countLine(whole, basis)] : []),
    ...bars.flatMap((bar) => (bar.piece ? pieceLine(bar, basis) : [])),
    ...sumBySize(bars).map((sum) => weightLine(sum, basis)),
  ];
}
