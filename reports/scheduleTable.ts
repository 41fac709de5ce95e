import { barTitle, bendingNotes, fixingNotes, legList, radiusText, sizedSketch } from '@/calculators/schedule/describe';
import { printedBars, type PrintedBar, type SteelPrint } from '@/calculators/schedule/print';
import { SCHEDULE_UNITS, showBare, showRun } from '@/calculators/schedule/show';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import type { BarSpec } from '@/functions/rebar/types';
import type { Display } from '@/types/basis';
import { right } from './columns';
import type { Cell, Table } from './types';

export const weightText = (kg: number, { unitSystem, decimalMark }: Display): string =>
  formatNumber(fromBase(kg, SCHEDULE_UNITS[unitSystem].weight), decimalMark, 2, 2);

/** Fourteen such rows fit under the first page's head on Letter paper, with room for some flags. */
const SKETCH_HEIGHT = 50;

function sketchCell(spec: BarSpec, display: Display): Cell {
  if (spec.shape.form === 'bare') return '';
  const flat = spec.shape.legs.length === 1 && !spec.hooks.some(Boolean);
  return { drawing: sizedSketch(spec, display), height: flat ? 30 : SKETCH_HEIGHT };
}

function rowOf({ bar, member, flags }: PrintedBar, display: Display): Cell[] {
  const { spec, members, each, count } = bar;
  const number = (value: number): string => formatNumber(value, display.decimalMark);
  const notes = [
    ...bendingNotes(bar, display),
    radiusText(bar, display),
    ...fixingNotes(bar, display),
    ...flags.map((flag) => `CHECK: ${flag}`),
  ];
  return [
    { text: bar.mark, strong: true, note: member },
    bar.size.id,
    { text: number(count), strong: true, note: members > 1 ? `${number(members)} × ${number(each)}` : undefined },
    { text: showBare(bar.cutLength, display), strong: true },
    sketchCell(spec, display),
    { text: [barTitle(spec), ...legList(spec, display)].join(' · '), note: notes.filter(Boolean).join(' · ') },
    { text: weightText(bar.kg, display), note: showRun(bar.totalLength, display) },
  ];
}

/** The schedule itself: a row for each piece to cut. Its member stands under its mark, so that no row is spent on it. */
export function barTable(print: SteelPrint, title?: string): Table {
  const { basis } = print.rules;
  const named = print.members.some(({ name }) => name);
  return {
    kind: 'table',
    title,
    dense: true,
    columns: [
      named ? { label: 'Mark, member', width: 96 } : { label: 'Mark' },
      { label: 'Size' },
      right('Bars'),
      right(basis.unitSystem === 'metric' ? 'Cut, mm' : 'Cut length'),
      { label: 'Sketch', width: 160 },
      { label: 'Shape (code), legs and bends', grow: 1 },
      right(SCHEDULE_UNITS[basis.unitSystem].weight),
    ],
    rows: printedBars(print).map((printed) => () => rowOf(printed, basis)),
  };
}
