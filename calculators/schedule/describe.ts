import { FREE_SHAPE } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { counted, formatNumber } from '@/functions/measure/format';
import { linkHookKey } from '@/functions/rebar/path';
import { sketchBar } from '@/functions/rebar/sketch';
import type { BarSpec } from '@/functions/rebar/types';
import type { Display } from '@/types/basis';
import type { Drawing } from '@/types/drawing';
import type { ListedMark } from './listMark';
import { isTurnCount } from './markShape';
import type { StatedTotal } from './readSchedule';
import type { ScheduleRules } from './rules';
import type { ScheduledBar } from './scheduledBar';
import { METHOD_NAMES } from './settingFields';
import { showBare, showLength, unbroken } from './show';

export const shapeTitle = ({ name, code, form }: ShapeCode): string => (form === 'bare' ? name : `${name} (${code})`);

/** A bar's name says that it has hooks, since its code does not. */
export function barName({ shape, hooks, asLink }: BarSpec): string {
  if (!hooks.some(Boolean)) return shape.name;
  if (shape.legs.length !== 1) return `${shape.name}, hooked`;
  return asLink && hooks.every(Boolean) ? 'Cross tie' : 'Hooked bar';
}

/** Code 00 means a straight bar to a fabricator, so a hooked one goes without it. */
export const barTitle = (spec: BarSpec): string =>
  spec.shape.legs.length === 1 && spec.hooks.some(Boolean)
    ? barName(spec)
    : shapeTitle({ ...spec.shape, name: barName(spec) });

export const memberTitle = (name: string): string => name || 'No member';

export const markTitle = (name: string): string => `Mark ${name}`.trim();

/** A letter's size, or undefined until it is typed. A bare cut length is no leg. */
function letterText({ shape, sizes }: BarSpec, letter: string, display: Display): string | undefined {
  if (!sizes[letter] || shape.form === 'bare') return undefined;
  return isTurnCount(shape, letter)
    ? counted(sizes[letter], 'turn', display.decimalMark)
    : showBare(sizes[letter], display);
}

/** Each typed size after its letter: "A 300". */
export const legList = (spec: BarSpec, display: Display): string[] =>
  Object.keys(spec.sizes).flatMap((letter) => {
    const text = letterText(spec, letter, display);
    return text ? unbroken(`${letter} ${text}`) : [];
  });

export const plainSketch = (spec: BarSpec): Drawing => sketchBar(spec, () => undefined);

/** The sketch with each leg's letter. */
export const letteredSketch = (spec: BarSpec): Drawing => sketchBar(spec, (letter) => letter);

/** The sketch with each leg's letter and size, for where there is room for both. */
export const fullSketch = (spec: BarSpec, display: Display): Drawing =>
  sketchBar(spec, (letter) => `${letter} ${letterText(spec, letter, display) ?? ''}`.trim());

/** The sketch with its sizes, which give way to the letters where they would collide. A link's hook is left to the notes. */
export function sizedSketch(spec: BarSpec, display: Display): Drawing {
  const labelOf = (letter: string): string | undefined => {
    if (letter === linkHookKey(spec.shape)) return undefined;
    const size = letterText(spec, letter, display);
    return size && letter === 'R' ? `R ${size}` : (size ?? letter);
  };
  return { ...sketchBar(spec, labelOf), compact: true };
}

/** What a bender needs that the sketch does not say: the hooks, and the turns of code 99. */
export function bendingNotes({ spec, cut }: ScheduledBar, display: Display): string[] {
  const degrees = (turn: number): string => `${formatNumber(Math.abs(turn), display.decimalMark, 1)}°`;
  const hookKey = linkHookKey(spec.shape);
  if (hookKey && spec.sizes[hookKey])
    return [
      `Hooks ${degrees(spec.shape.turns[0].degrees)}, ${unbroken(`${hookKey} ${letterText(spec, hookKey, display)}`)}`,
    ];
  const [start, end] = cut.path.hooks.map(
    (hook) => hook && `${degrees(hook.turn)}, ${unbroken(`tail ${showBare(hook.tail, display)}`)}`,
  );
  const hooks =
    start === end ? [start && `Hooks ${start}`] : [start && `Start hook ${start}`, end && `End hook ${end}`];
  const turns = cut.path.bends.map(({ turn }) => `${degrees(turn)} ${turn > 0 ? 'left' : 'right'}`);
  const free = spec.shape.code === FREE_SHAPE.code;
  return [...hooks, free && `Turns ${turns.join(', ')}`].flatMap((note) => note || []);
}

/** What a fixer needs: where the bars go, how far apart, and which piece of a lapped bar this is. */
export const fixingNotes = ({ note, spaced, piece }: ScheduledBar, display: Display): string[] =>
  [note, spaced && `At ${showBare(spaced.spacing, display)} over ${showBare(spaced.span, display)}`, piece].flatMap(
    (text) => text || [],
  );

/** The inside radius of a bar's ordinary bends, where it has any. A wide one is among its letters. */
export function radiusText({ cut: { path, gauge } }: ScheduledBar, display: Display): string | undefined {
  const bends = [...path.bends, ...path.hooks].some((bend) => bend?.turn && !bend.wide);
  return bends ? unbroken(`r ${showBare(gauge.r, display)}`) : undefined;
}

/** "252 × 1,320 mm", before any lap. */
export const countText = ({ whole }: ListedMark, display: Display): string =>
  whole ? `${formatNumber(whole.count, display.decimalMark)} × ${showLength(whole.cutLength, display)}` : '';

export const wastageText = ({ wastagePct, basis }: ScheduleRules): string =>
  `${formatNumber(wastagePct, basis.decimalMark)}% wastage`;

export const settingsText = ({ grade, stockText, lapMultiplier, method, basis }: ScheduleRules): string =>
  [
    grade ?? 'No grade',
    stockText && `${stockText} stock`,
    `lap ${formatNumber(lapMultiplier, basis.decimalMark)}d`,
    METHOD_NAMES[method],
  ]
    .filter(Boolean)
    .join(' · ');

/** How the stated lengths compare with ours. */
export function statedText({ differing, checked }: StatedTotal, { unitSystem, decimalMark }: Display): string {
  const tolerance = unitSystem === 'metric' ? '25 mm' : '1 in';
  if (differing)
    return `${counted(differing, 'mark', decimalMark)} ${differing > 1 ? 'differ' : 'differs'} by over ${tolerance}`;
  return checked
    ? `${counted(checked, 'mark', decimalMark)} checked, within ${tolerance}`
    : 'No shapes to check against';
}
