// Reading a member's sets, and saying things of their bars.
import { shortText } from '@/calculators/fields/labels';
import { formatNumber } from '@/functions/measure/format';
import type { Bars, Counted, Ends, Layer, Spaced } from '@/functions/members/types';
import { isUnder } from '@/functions/rebar/checks';
import { fail, ok, type Failure, type Result } from '@/types/result';
import type { Drawn, WordedBars, Wording } from './types';

export const countedOf = ({ sets }: Drawn, key: string): Counted[] =>
  (sets[key] ?? []).flatMap(({ size, count }) => (count ? { size, count } : []));

export function spacedOf({ sets }: Drawn, key: string): Spaced | undefined {
  const [first] = sets[key] ?? [];
  return first?.spacing ? { size: first.size, spacing: first.spacing } : undefined;
}

export const layerOf = (drawn: Drawn, key: string): Layer | undefined =>
  spacedOf(drawn, key) ?? countedOf(drawn, key).at(0);

export const spacingOf = (layer: Layer): number | undefined => ('spacing' in layer ? layer.spacing : undefined);

export const worded = (bars: Bars | readonly Bars[], wording: Wording): WordedBars[] =>
  [bars].flat().map((one) => ({ ...one, ...wording }));

export const shareText = ({ values, basis }: Drawn, key: string): string =>
  `${formatNumber(values[key], basis.decimalMark)}%`;

export const lapText = ({ lap, basis }: Drawn): string => `a lap of ${formatNumber(lap, basis.decimalMark)}d`;

export const ENDS_TEXT: Record<Ends, string> = {
  straight: '',
  hook90: ', with 90° hooks',
  hook180: ', with 180° hooks',
  bent: ', with bent ends',
};

/** How bars that are given by spacing were counted. */
export const countingText = (layer: Layer, over: string): string =>
  'spacing' in layer ? ` One to each space ${over}, and one more.` : '';

/** Refuses a size of the member that is less than its bars and their covers need. */
export function checkRoom(
  { basis }: Drawn,
  name: string,
  size: number,
  needed: number,
  field: string,
): Failure | undefined {
  if (!isUnder(size, needed)) return undefined;
  const [least, has] = [needed, size].map((length) => shortText(length, basis));
  return fail(
    `The bars do not fit: with their covers they need a ${name} of at least ${least}, and it is ${has}.`,
    field,
  );
}

/** All the bars of these parts, or the first part's refusal. */
export const joinBars = (parts: readonly Result<WordedBars[]>[]): Result<WordedBars[]> =>
  parts.find((part) => !part.ok) ?? ok(parts.flatMap((part) => (part.ok ? part.value : [])));
