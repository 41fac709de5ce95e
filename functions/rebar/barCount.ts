import { roundTo, roundUp } from '@/functions/measure/rounding';

/** Spacing is a maximum, so a span takes as many whole spaces as keep within it. */
export const spacesInSpan = (span: number, spacing: number): number => roundUp(span / spacing);

/** Bars across a span, with one at each end. */
export const barsInSpan = (span: number, spacing: number): number => spacesInSpan(span, spacing) + 1;

/** Links along a span that may have a closer zone at each end. A link on a zone's boundary is counted once. */
export function linksInZones(span: number, spacing: number, endZone?: { length: number; spacing: number }): number {
  if (!endZone) return barsInSpan(span, spacing);
  const middle = roundTo(span - 2 * endZone.length, 9);
  if (middle <= 0) return barsInSpan(span, endZone.spacing);
  return 2 * spacesInSpan(endZone.length, endZone.spacing) + barsInSpan(middle, spacing);
}
