import { number, shortLength, choice } from '@/calculators/fields/build';
import type { Field, Reading } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { findShape, FREE_SHAPE, NO_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { linkHookKey } from '@/functions/rebar/path';
import type { Entries } from '@/types/measure';
import { cachedBy } from './cachedBy';

/** The legs that code 99 can have. */
export const FREE_LEGS = [...'ABCDEFGHIJKLMNOP'];

const LEG_COUNT = choice(
  'legs',
  'Legs',
  FREE_LEGS.slice(1).map((_, at) => ({ value: String(at + 2), label: String(at + 2) })),
  { initial: '3', help: `At most ${FREE_LEGS.length} legs. Enter a bar with more as two marks that lap.` },
);

const HANDS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export const chosenShape = (entries: Entries): ShapeCode => findShape(entries.code?.text) ?? SHAPE_CODES[0];

/** Whether a field's key is one of a shape's letters. */
export const isLetter = (key: string): boolean => key.length === 1;

/** A helix's C is a number, and every other letter a length. */
export const isTurnCount = ({ form }: ShapeCode, letter: string): boolean => form === 'helix' && letter === 'C';

function meaningOf(shape: ShapeCode, letter: string): string | undefined {
  if (letter === linkHookKey(shape)) return 'hook';
  if (shape.meanings?.[letter] || shape.legs.includes(letter)) return shape.meanings?.[letter];
  const { slope, width } = shape.turns.find(
    (turn) => letter === turn.slope?.rise || letter === turn.width || letter === turn.radius,
  )!;
  return slope ? `rise of ${slope.leg}` : width ? 'width of loop' : 'inside radius';
}

const half = true;

function letterField(shape: ShapeCode, letter: string): Field {
  if (shape === NO_SHAPE) return shortLength(letter, 'Cut length', { likely: [0.02, 100] });
  const meaning = meaningOf(shape, letter);
  const label = meaning ? `${letter} (${meaning})` : letter;
  if (isTurnCount(shape, letter)) return number(letter, label, { max: LIMITS.count, half });
  if (meaning === 'hook') return shortLength(letter, label, { optional: true, placeholder: 'Usual', half });
  return shortLength(letter, label, { likely: [0.02, shape.form === 'arc' ? 500 : 100], half });
}

function freeFields(entries: Entries): Field[] {
  const count = Number(LEG_COUNT.options.find(({ value }) => value === entries.legs?.text)?.value ?? LEG_COUNT.initial);
  const legs = FREE_LEGS.slice(0, count).flatMap((letter, at): Field[] => {
    const leg = shortLength(letter, letter, { likely: [0.02, 100] });
    if (at === 0) return [leg];
    const corner = `${FREE_LEGS[at - 1]} to ${letter}`;
    return [
      number(`turn${at}`, `Turn from ${corner}`, { suffix: '°', max: 180, initial: '90', half }),
      choice(`hand${at}`, `Hand from ${corner}`, HANDS, { control: 'segments', half }),
      leg,
    ];
  });
  return [LEG_COUNT, ...legs];
}

const letterFields = cachedBy(
  (shape: ShapeCode): Field[] => Object.keys(shape.sample).map((letter) => letterField(shape, letter)),
  () => [],
);

/** The fields that size a shape. */
export const shapeFields = (shape: ShapeCode, entries: Entries): Field[] =>
  shape === FREE_SHAPE ? freeFields(entries) : letterFields(shape);

/** The shape that a mark has. Code 99 takes its path from what is typed. */
export function shapeOf({ texts, values }: Reading): ShapeCode {
  const shape = findShape(texts.code)!;
  if (shape !== FREE_SHAPE) return shape;
  const legs = FREE_LEGS.slice(0, Number(texts.legs));
  const turns = legs.slice(1).map((_, at) => ({
    degrees: (values[`turn${at + 1}`] ?? 90) * (texts[`hand${at + 1}`] === 'left' ? 1 : -1),
  }));
  return { ...shape, legs, turns, sample: Object.fromEntries(legs.map((leg, at) => [leg, 600 + 100 * at])) };
}
