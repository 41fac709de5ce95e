import { markup, type Html } from '@/reports/html';

/** A style of text. Sizes are in CSS pixels. */
export interface Type {
  size: number;
  leading: number;
  bold?: boolean;
}

export const TYPES = {
  title: { size: 22, leading: 28, bold: true },
  figure: { size: 18, leading: 24, bold: true },
  section: { size: 14, leading: 20, bold: true },
  strong: { size: 12, leading: 16, bold: true },
  body: { size: 12, leading: 16 },
  label: { size: 10, leading: 14, bold: true },
  small: { size: 10, leading: 14 },
} satisfies Record<string, Type>;

export type TypeName = keyof typeof TYPES;

// In ems, a little over what Helvetica, Arial, Roboto and Noto Sans need, so that text never takes more room than was kept for it.
const WIDTH_CLASSES: [letters: string, width: number][] = [
  ["ijl'|", 0.26],
  [' \u00a0.,:;!I', 0.29],
  ['ft()[]-²³', 0.37],
  ['r"', 0.42],
  ['/\\cksvxyz', 0.53],
  ['0123456789$£€₹ae?_', 0.58],
  ['bdghnopqu', 0.62],
  ['ABEFJKLPSTVXYZ#+<=>×', 0.68],
  ['mw%M', 0.94],
  ['W@', 1.02],
];
const WIDTHS = new Map(
  WIDTH_CLASSES.flatMap(([letters, width]) => Array.from(letters, (letter) => [letter.charCodeAt(0), width] as const)),
);
const BOLDER = 1.1;

function emsOf(code: number): number {
  if (code < 0x180) return WIDTHS.get(code) ?? 0.8;
  // An emoji is two of these.
  if (code >= 0xd800 && code <= 0xdfff) return 0.7;
  return WIDTHS.get(code) ?? (code < 0xb00 ? 0.9 : 1.4);
}

export function textWidth(text: string, type: TypeName): number {
  const { size, bold }: Type = TYPES[type];
  let ems = 0;
  for (let at = 0; at < text.length; at++) ems += emsOf(text.charCodeAt(at));
  return Math.ceil(ems * size * (bold ? BOLDER : 1));
}

/** As much of a text as fits on one line, for a picture, in which text cannot wrap. */
export function clipText(text: string, type: TypeName, width: number): string {
  if (textWidth(text, type) <= width) return text;
  const letters = Array.from(text);
  while (letters.length && textWidth(`${letters.join('')}…`, type) > width) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}

function lineCount(text: string, type: TypeName, width: number): number {
  if (text.includes('\n')) return text.split('\n').reduce((sum, line) => sum + lineCount(line, type, width), 0);
  if (textWidth(text, type) <= width) return 1;
  const space = textWidth(' ', type);
  // A word that is broken can leave up to a letter's room empty on each line.
  const brokenWidth = Math.max(width - TYPES[type].size, width / 2);
  let lines = 0;
  let left = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const needed = textWidth(word, type);
    if (lines && space + needed <= left) {
      left -= space + needed;
    } else {
      const taken = needed <= width ? 1 : Math.ceil(needed / brokenWidth);
      lines += taken;
      left = taken === 1 ? width - needed : taken * brokenWidth - needed;
    }
  }
  return lines;
}

const LEAST_LINES = 3;

/** Cuts a long text so that its start is at most `height` high. Neither part is left with only a line or two. */
export function cutText(text: string, type: TypeName, width: number, height: number): [string, string] | undefined {
  const lines = Math.min(Math.floor(height / TYPES[type].leading), lineCount(text, type, width) - LEAST_LINES);
  if (lines < LEAST_LINES) return undefined;
  // Words, and pieces of a run that has no spaces.
  const words = text.match(/\S{1,20}\s*|\s+/gu)!;
  let [fits, over] = [0, words.length];
  while (over - fits > 1) {
    const middle = (fits + over) >> 1;
    if (lineCount(words.slice(0, middle).join('').trimEnd(), type, width) <= lines) fits = middle;
    else over = middle;
  }
  return fits ? [words.slice(0, fits).join('').trimEnd(), words.slice(fits).join('')] : undefined;
}

/** Markup with the most height that it can take. */
export interface Box {
  html: Html;
  height: number;
}

export const NOTHING: Box = { html: markup``, height: 0 };

/** Text that wraps in `width`. It takes its direction from its own first letter, and leaves its neighbours' alone. */
export function paragraph(text: string | undefined, type: TypeName, width: number): Box {
  if (!text) return NOTHING;
  return {
    html: markup`<p class="${type}"><bdi>${text}</bdi></p>`,
    height: lineCount(text, type, width) * TYPES[type].leading,
  };
}

export const stacked = (pieces: Box[]): Box => ({
  html: markup`${pieces.map(({ html }) => html)}`,
  height: pieces.reduce((sum, { height }) => sum + height, 0),
});

export const tallest = (pieces: Box[]): number => pieces.reduce((most, { height }) => Math.max(most, height), 0);
