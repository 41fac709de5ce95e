import type { Reading } from '@/calculators/fields/types';
import { findBarSize } from '@/data/barSizes';

/** A bar's diameter as it is drawn in a section of this size: true, unless it would vanish or fill the section. */
export const drawnDiameter = ({ texts }: Reading, key: string, section: number): number =>
  Math.min(Math.max(findBarSize(texts[key])?.diameter ?? 0, section / 30), section / 6);

export const drawnCover = ({ values }: Reading, section: number): number =>
  Math.min(Math.max(values.cover ?? 0, section / 12), section / 4);
