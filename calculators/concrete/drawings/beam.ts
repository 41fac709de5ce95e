import { spanKeysOf, supportsOf } from '@/calculators/concrete/frameFields';
import { dimensioner } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { rectangle } from '@/functions/drawing/shapes';
import { sumOf } from '@/functions/measure/arithmetic';
import type { Drawing, Outline } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { drawBareBeam } from './boxes';

/** What belongs to another member is drawn dashed, and only this one's concrete is filled. */
export function dashedBox(x: number, y: number, width: number, height: number, key: string): Outline {
  const corners = rectangle(x, y, width, height);
  return { ink: 'hidden', points: [...corners, corners[0]], key };
}

/** As shares of the clear spans together. To scale, a beam is too slender to show its parts. */
const [DEPTH, SLAB, SUPPORT, STUB, GAP, WIDTH] = [0.2, 0.06, 0.07, 0.07, 0.16, 0.12];

/** More labels than this would run into each other. */
const LABELLED_SPANS = 3;

/** A beam between its supports and under its slab, with its section beside it. */
export function drawBeam(reading: Reading, mark: DecimalMark): Drawing {
  const { values } = reading;
  const keys = spanKeysOf(values);
  const supports = supportsOf(reading, keys.length);
  if (keys.length === 1 && !values.slab && !supports.some(Boolean)) return drawBareBeam(reading, mark);

  const dimension = dimensioner(reading, mark);
  const total = sumOf(keys, (key) => values[key] ?? 1);
  const counted = values.slab ? DEPTH - SLAB : DEPTH;
  const { outlines, dimensions }: Drawing = { outlines: [], dimensions: [] };
  let x = 0;
  supports.forEach((support, at) => {
    const across = support ? SUPPORT / Math.max(1, keys.length / LABELLED_SPANS) : 0;
    if (across) outlines.push(dashedBox(x, -STUB, across, counted + STUB, 'supportWidth'));
    x += across;
    const key = keys[at];
    if (!key) return;
    const clear = (values[key] ?? 1) / total;
    outlines.push({ ink: 'front', points: rectangle(x, 0, clear, counted), key });
    if (keys.length <= LABELLED_SPANS && clear > 0.2) dimensions.push(dimension(key, [x, -STUB], [x + clear, -STUB]));
    x += clear;
  });
  const left = x + GAP;
  outlines.push({ ink: 'side', points: rectangle(left, 0, WIDTH, counted) });
  if (values.slab)
    outlines.push(dashedBox(0, counted, x, SLAB, 'slab'), dashedBox(left - SLAB, counted, WIDTH + SLAB, SLAB, 'slab'));
  dimensions.push(
    dimension('width', [left, DEPTH], [left + WIDTH, DEPTH], 'left'),
    dimension('depth', [left + WIDTH, 0], [left + WIDTH, DEPTH]),
  );
  return { outlines, dimensions };
}
