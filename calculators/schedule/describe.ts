import { FREE_SHAPE } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { counted, formatNumber } from '@/functions/measure/format';
import { linkHookKey } from '@/functions/rebar/path';
import { sketchBar } from '@/functions/rebar/sketch';
import type { BarSpec } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import type { Drawing } from '@/types/drawing';
import { isTurnCount } from './markShape';
import type { ScheduledBar } from './readMark';
import { showBare } from './show';

export const shapeTitle = ({ name, code }: ShapeCode): string => `${name} (${code})`;

export const memberTitle = (member: string): string => member || 'No member';

/** A letter's size, or undefined until it is typed. */
export function letterText({ shape, sizes }: BarSpec, letter: string, basis: Basis): string | undefined {
  if (!sizes[letter]) return undefined;
  return isTurnCount(shape, letter)
    ? counted(sizes[letter], 'turn', basis.decimalMark)
    : showBare(sizes[letter], basis);
}

const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');

/** Each typed size after its letter: "A 300". */
export const legList = (spec: BarSpec, basis: Basis): string[] =>
  Object.keys(spec.sizes).map((letter) => unbroken(`${letter} ${letterText(spec, letter, basis)}`));

/** The sketch with each leg's letter. */
export const letteredSketch = (spec: BarSpec): Drawing => sketchBar(spec, (letter) => letter);

/** The sketch with each leg's letter and size, for where there is room for both. */
export const fullSketch = (spec: BarSpec, basis: Basis): Drawing =>
  sketchBar(spec, (letter) => `${letter} ${letterText(spec, letter, basis) ?? ''}`.trim());

/** The sketch with its sizes, or its letters if those take more than `room` characters. A link's hook is left to the notes. */
export function dimensionedSketch(spec: BarSpec, basis: Basis, room = Infinity): Drawing & { lettered?: true } {
  const drawing = sketchBar(spec, (letter) => {
    if (letter === linkHookKey(spec.shape)) return undefined;
    const size = letterText(spec, letter, basis);
    return size && letter === 'R' ? `R ${size}` : (size ?? letter);
  });
  return drawing.dimensions.map(({ label }) => label).join('').length <= room
    ? drawing
    : { ...letteredSketch(spec), lettered: true };
}

/** What a bender needs that the sketch does not say: the hooks, and the turns of code 99. */
export function bendingNotes({ spec, cut }: ScheduledBar, basis: Basis): string[] {
  const degrees = (turn: number): string => `${formatNumber(Math.abs(turn), basis.decimalMark, 1)}°`;
  const hookKey = linkHookKey(spec.shape);
  if (hookKey && spec.sizes[hookKey])
    return [
      `Hooks ${degrees(spec.shape.turns[0].degrees)}, ${unbroken(`${hookKey} ${letterText(spec, hookKey, basis)}`)}`,
    ];
  const [start, end] = cut.path.hooks.map(
    (hook) => hook && `${degrees(hook.turn)}, ${unbroken(`tail ${showBare(hook.tail, basis)}`)}`,
  );
  const hooks =
    start === end ? [start && `Hooks ${start}`] : [start && `Start hook ${start}`, end && `End hook ${end}`];
  const turns = cut.path.bends.map(({ turn }) => `${degrees(turn)} ${turn > 0 ? 'left' : 'right'}`);
  const free = spec.shape.code === FREE_SHAPE.code;
  return [...hooks, free && `Turns ${turns.join(', ')}`].flatMap((note) => note || []);
}
