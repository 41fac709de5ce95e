import { roundUp } from '@/functions/measure/rounding';

/** Spacing is a maximum, so a span takes as many whole spaces as keep within it. */
export const spacesInSpan = (span: number, spacing: number): number => roundUp(span / spacing);

/** Bars across a span, with one at each end. */
export const barsInSpan = (span: number, spacing: number): number => spacesInSpan(span, spacing) + 1;
