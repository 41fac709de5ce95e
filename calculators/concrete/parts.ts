import { sizeText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import type { Amounts, Sizes, Solid } from '@/functions/concrete/solids';
import { sumOf } from '@/functions/measure/arithmetic';
import { counted } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import { spanKeysOf } from './frameFields';
import type { ConcreteShape } from './shapes/types';
import type { Grade } from './supplies/types';

/** A member, or one of its voids, once all of it can be read. */
export interface Part {
  memberId: string;
  name: string;
  isVoid: boolean;
  shape: ConcreteShape;
  solid: Solid;
  /** Of its sizes. */
  reading: Reading;
  sizes: Sizes;
  /** In the whole job. */
  count: number;
  /** Set where it, or its member, has a mix or grade of its own. */
  grade?: Grade;
  /** For its whole count. All are positive, also for a void. */
  amounts: Amounts;
}

export const netVolume = (parts: readonly Part[]): number =>
  sumOf(parts, ({ amounts, isVoid }) => (isVoid ? -amounts.m3 : amounts.m3));

/** "4 m × 3 m × 0.15 m", from the sizes that can be read. A beam's spans are added in brackets. */
export function describeSizes({ fields }: ConcreteShape, reading: Reading, mark: DecimalMark): string {
  const sizes = fields.flatMap(({ kind, key }) => {
    if (kind !== 'measure') return [];
    const texts = (key === 'length' ? spanKeysOf(reading.values) : [key]).flatMap(
      (one) => sizeText(reading, one, mark) ?? [],
    );
    return texts.length > 1 ? `(${texts.join(' + ')})` : texts;
  });
  const { steps } = reading.values;
  return [sizes.join(' × '), steps && counted(steps, 'step', mark)].filter(Boolean).join(', ');
}
