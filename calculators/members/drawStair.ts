import { barEnd, line, spread } from '@/functions/rebar/sectionParts';
import type { Outline, Point } from '@/types/drawing';
import { drawWaist } from './drawMat';
import { layerOf } from './drawn';
import type { Drawn, Pictures } from './types';

/** A long flight is drawn with fewer steps, and every flight flatter than it is. */
const MOST_STEPS = 8;

export function drawStair(drawn: Drawn): Pictures {
  const steps = Math.min(drawn.sizes.steps, MOST_STEPS);
  const [run, rise, waist, landing] = [100, 36, 15, 30];
  const treads = Array.from({ length: steps }, (_, at): Point[] => [
    [(run * at) / steps, (rise * (at + 1)) / steps],
    [(run * (at + 1)) / steps, (rise * (at + 1)) / steps],
  ]).flat();
  const profile: Point[] = [
    [-landing, 0],
    [0, 0],
    ...treads,
    [run + landing, rise],
    [run + landing, rise - waist],
    [run, rise - waist],
    [0, -waist],
    [-landing, -waist],
  ];
  const lap = drawn.texts.landings === 'lap' ? landing * 0.8 : 0;
  const onSlope = (share: number, under: number): Point => [run * share, rise * share - under];
  const [low, high] = [waist - 3, 3];
  const reach = (drawn.values.stairReach ?? 25) / 100;
  const parts: Outline[] = [
    line('bar', 'waistBars', [-lap, -low], onSlope(0, low), onSlope(1, low), [run + lap, rise - low]),
    line('bar', 'stairTop', [-lap, -high], onSlope(0, high), onSlope(reach, high)),
    line('bar', 'stairTop', onSlope(1 - reach, high), onSlope(1, high), [run + lap, rise - high]),
    ...spread(0.03, 0.97, 10).map((share) => barEnd(onSlope(share, low - 3.5), 1.4, 'stairCross')),
  ];
  const outlines: Outline[] = [{ ink: 'front', points: profile }, ...parts.filter(({ key }) => layerOf(drawn, key!))];
  return { section: drawWaist(drawn), face: { outlines, dimensions: [] } };
}
