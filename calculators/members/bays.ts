import { text } from '@/calculators/fields/build';
import type { Field } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { sum } from '@/functions/measure/arithmetic';
import { formatMeasure } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { fitBays, type Bays } from '@/functions/members/slab';
import type { Way } from '@/functions/members/types';
import type { Basis } from '@/types/basis';
import { fail, ok, type Result } from '@/types/result';
import type { Drawn, FormContext } from './types';

export const BAY_KEYS = ['baysAlong', 'baysAcross'] as const;

const unitOf = ({ unitSystem }: Basis): 'm' | 'ft' => (unitSystem === 'metric' ? 'm' : 'ft');

const show = (length: number, basis: Basis): string => formatMeasure(length, unitOf(basis), basis.decimalMark);

/** "3" is three equal bays, and "3.6 + 4.2" the length of each. */
function readBays(typed: string, basis: Basis): Result<Bays> {
  const terms = typed.split('+');
  const count = terms.length > 1 ? terms.length : Number(typed || 1);
  if (!Number.isInteger(count) || count < 1 || count > LIMITS.spans)
    return fail(`Give the number of equal bays, from 1 to ${LIMITS.spans}, or their lengths with + between them`);
  if (terms.length === 1) return ok(count);
  const lengths: number[] = [];
  for (const term of terms) {
    const length = parseLength(term, unitOf(basis), basis.decimalMark);
    if (!length.ok) return length;
    if (length.value <= 0) return fail('Each bay must be longer than 0');
    lengths.push(length.value);
  }
  return ok(lengths);
}

export const bayFields = ({ basis }: FormContext): Field[] =>
  ['Bays along', 'Bays across'].map((label, way) =>
    text(BAY_KEYS[way], label, LIMITS.description, {
      optional: true,
      half: true,
      placeholder: '1',
      keys: basis.unitSystem === 'metric' ? ['+'] : ['+', "'", '"', ' ', '/'],
      check: (typed) => {
        const bays = readBays(typed, basis);
        return bays.ok ? undefined : bays.error;
      },
      echo: (typed) => {
        const bays = readBays(typed, basis);
        return bays.ok && typeof bays.value !== 'number'
          ? bays.value.map((bay) => show(bay, basis)).join(' + ')
          : undefined;
      },
    }),
  );

export function baysOf({ texts, basis }: Drawn, way: Way, side: number): Result<Bays> {
  const bays = readBays(texts[BAY_KEYS[way]] ?? '', basis);
  if (!bays.ok || typeof bays.value === 'number') return bays;
  const fitted = fitBays(bays.value, side);
  if (fitted) return ok(fitted);
  return fail(`These add up to ${show(sum(bays.value), basis)}, and the slab is ${show(side, basis)}`, BAY_KEYS[way]);
}

/** Bays with their unit written out, so that they read the same in a job of the other system. */
export const baysWithUnits = (typed: string, basis: Basis): string =>
  typed.includes('+')
    ? typed
        .split('+')
        .map((term) =>
          term.trim().replace(/^(\d+)[ -](\d+(?: \d+\/\d+)?)$/, basis.unitSystem === 'metric' ? '$&' : `$1' $2"`),
        )
        .map((term) => (/^[\d.,/ ]+$/.test(term) ? term + unitOf(basis) : term))
        .join(' + ')
    : typed;
