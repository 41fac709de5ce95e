import { series } from '@/constants/theme';
import type { Stock } from './lists';
import type { BarPattern } from './order';

/** A stretch of a drawn bar, in pixels from its left end. */
export interface Stretch {
  x: number;
  width: number;
  color: string;
  /** Empty where the marks would not fit. */
  label: string;
}

/** A piece narrower than this is drawn as one stretch with its like. */
const NARROWEST = 4;

export const cutColor = (at: number): string => series[at % series.length];

/** Lays a pattern's pieces out to scale along a bar `width` wide, for the screen and the printed page alike. */
export function stretchesOf({ cuts }: BarPattern, stock: Stock, width: number, fontSize: number): Stretch[] {
  let x = 0;
  return cuts.flatMap(({ length, copies, marks }, at) => {
    const all = (((length + stock.sawCut) * copies) / (stock.length + stock.sawCut)) * width;
    const parts = all / copies < NARROWEST ? 1 : copies;
    const each = all / parts;
    const names = [marks.map(({ mark }) => mark).join(', '), `${marks[0].mark}+`];
    const label = names.find((name) => name.length * fontSize * 0.68 + 2 <= each) ?? '';
    const start = x;
    x += all;
    return Array.from({ length: parts }, (_, part) => ({
      x: start + part * each,
      width: each,
      color: cutColor(at),
      label,
    }));
  });
}
