import { sizeText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { findBarSize } from '@/data/barSizes';
import type { Basis } from '@/types/basis';
import type { DimensionLine, Point } from '@/types/drawing';

/** The dimension line of a field. It shows the field's name until a size is typed. */
export const dimension = (
  reading: Reading,
  { decimalMark }: Basis,
  key: string,
  from: Point,
  to: Point,
  side: DimensionLine['side'],
): DimensionLine => ({
  key,
  label: sizeText(reading, key, decimalMark) ?? key[0].toUpperCase() + key.slice(1),
  from,
  to,
  side,
});

/** A bar's diameter as it is drawn in a section of this size: true, unless it would vanish or fill the section. */
export const drawnDiameter = ({ texts }: Reading, key: string, section: number): number =>
  Math.min(Math.max(findBarSize(texts[key])?.diameter ?? 0, section / 30), section / 6);

export const drawnCover = ({ values }: Reading, section: number): number =>
  Math.min(Math.max(values.cover ?? 0, section / 12), section / 4);
