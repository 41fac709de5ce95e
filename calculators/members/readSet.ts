import { shortText } from '@/calculators/fields/labels';
import { LIMITS } from '@/constants/limits';
import { formatMeasure, formatNumber } from '@/functions/measure/format';
import { parseBars, type Callout } from '@/functions/members/notation';
import { isUnder } from '@/functions/rebar/checks';
import { minimumGap } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Notation } from './types';

const NONE = /^(0|none|nil)?$/i;

const SAMPLES: Record<UnitSystem, Record<'count' | 'counts' | 'spacing' | 'size', string>> = {
  metric: { count: '2-12', counts: '3-16 or 2-20 + 1-16', spacing: '8@150', size: '10' },
  imperial: { count: '2-#4', counts: '3-#5 or 2-#6 + 1-#5', spacing: '#4@12"', size: '#3' },
};

function askForForm(notation: Notation, system: UnitSystem): string {
  const { count, counts, spacing, size } = SAMPLES[system];
  return {
    counts: `Give the number of bars and their size, as in ${counts}`,
    count: `Give the number of bars and one size, as in ${count}`,
    spacing: `Give one size and its spacing, as in ${spacing}`,
    layer: `Give one size with its spacing or its number, as in ${spacing} or ${count}`,
    size: `Give a bar size alone, as in ${size}`,
  }[notation];
}

function isOfForm({ count, spacing }: Callout, notation: Notation): boolean {
  if (count !== undefined) return notation !== 'spacing' && notation !== 'size';
  return spacing === undefined ? notation === 'size' : notation === 'spacing' || notation === 'layer';
}

/** The error of a spacing that leaves no room for concrete between its bars. */
export function checkPitch({ size, spacing }: Pick<Callout, 'size' | 'spacing'>, basis: Basis): string | undefined {
  const least = size.diameter + minimumGap(size.diameter);
  if (spacing === undefined || !isUnder(spacing, least)) return undefined;
  return `The bars do not fit at ${shortText(spacing, basis)}: they need at least ${shortText(least, basis)} from centre to centre.`;
}

function checkCallout(callout: Callout, basis: Basis): string | undefined {
  const { size, other, count = 1 } = callout;
  if (other && basis.unitSystem === 'metric')
    return `Is ${size.id} the ${other.id} bar, or the US ${size.label}? Type ${other.number}, or ${size.id} US.`;
  if (count < 1 || count > LIMITS.count)
    return `The number of bars must be from 1 to ${formatNumber(LIMITS.count, basis.decimalMark)}`;
  return checkPitch(callout, basis);
}

/** The bars of one field, which are none for "0". */
export function readSet(typed: string, notation: Notation, basis: Basis): Result<Callout[]> {
  const text = typed.trim();
  if (NONE.test(text)) return ok([]);
  const unread = fail(askForForm(notation, basis.unitSystem));
  // A number alone could be a count, a size or a spacing.
  if (notation !== 'size' && /^\d+$/.test(text)) return unread;
  const parsed = parseBars(text, basis);
  if (!parsed.ok) return parsed;
  const callouts = parsed.value;
  const terms = notation === 'counts' ? callouts.length > 0 : callouts.length === 1;
  if (!terms || !callouts.every((callout) => isOfForm(callout, notation))) return unread;
  const error = callouts.map((callout) => checkCallout(callout, basis)).find(Boolean);
  return error ? fail(error) : parsed;
}

/** A spacing in the unit that it is a round figure of, so that 6" does not come back as 152.4 mm. */
export function spacingText(spacing: number, { unitSystem, decimalMark }: Basis): string {
  const isWhole = (step: number): boolean => Math.abs(spacing / step - Math.round(spacing / step)) < 1e-6;
  const inInches = unitSystem === 'imperial' ? isWhole(0.0254 / 16) : isWhole(0.0254 / 4) && !isWhole(0.001);
  return formatMeasure(spacing, inInches ? 'in' : 'mm', decimalMark);
}

/** Bars in words: "2 × 20 mm + 1 × 16 mm", "8 mm at 150 mm". */
export const sayBars = (callouts: readonly Callout[], basis: Basis): string =>
  callouts
    .map(({ size, count, spacing }) =>
      spacing ? `${size.id} at ${spacingText(spacing, basis)}` : count ? `${count} × ${size.id}` : size.id,
    )
    .join(' + ') || 'none';
