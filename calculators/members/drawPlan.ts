import { arc, rectangle } from '@/functions/drawing/shapes';
import { lengthOf, otherWay } from '@/functions/members/bars';
import { line, spread } from '@/functions/rebar/sectionParts';
import type { Drawing, Ink, Outline, Point } from '@/types/drawing';
import { panelOf, plainPanel } from './panel';
import { sizeLine } from './sketching';
import type { Drawn, WordedBars } from './types';

/** The bars drawn across a whole side. More would hide the other sets. */
const ACROSS = [10, 6];

/** Bounds the drawing of a member with very many voids or bays. */
const MOST_LINES = 240;

const INKS: Record<string, Ink> = {
  topBars: 'thinBar',
  distribution: 'hidden',
  trimming: 'bar',
  edgeBars: 'bar',
  dowels: 'bar',
};

/** A panel's face with its voids, and a sample of each band of bars where it lies. A long strip is drawn wider than it is. */
export function drawPlan(
  drawn: Drawn,
  bars: readonly WordedBars[],
  more: (length: number, width: number) => Outline[] = () => [],
): Drawing {
  const read = panelOf(drawn);
  const { sides, round, openings } = read.ok ? read.value : plainPanel(drawn);
  const [length, width] = [sides[0], Math.min(Math.max(sides[1], sides[0] / 3), sides[0] * 1.2)];
  const at = (x: number, y: number): Point => [x, (y * width) / sides[1]];
  const lines = bars.flatMap(({ set, bands = [] }) =>
    bands.flatMap(({ way, along, across, count }) => {
      const cross = otherWay(way);
      const shown = Math.min(count, Math.ceil((ACROSS[cross] * lengthOf(across)) / sides[cross]) || 1);
      // Top steel stands between the bottom bars, so that both can be seen.
      const between = set.startsWith('top') && shown > 1 && !round;
      const margin = between ? lengthOf(across) / shown / 2 : 0;
      return spread(across[0] + margin, across[1] - margin, shown - Number(between)).map((offset) =>
        line(
          INKS[set] ?? (set.startsWith('top') ? 'thinBar' : 'fineBar'),
          set,
          ...along.map((end) => (way ? at(offset, end) : at(end, offset))),
        ),
      );
    }),
  );
  const holes = openings.map(({ sides: [along, across] }): Outline => ({
    ink: 'void',
    points: rectangle(along[0], 0, lengthOf(along), 0).map(([x], corner) => at(x, across[corner < 2 ? 0 : 1])),
  }));
  const face = round ? arc([length / 2, length / 2], length / 2) : rectangle(0, 0, length, width);
  return {
    outlines: [{ ink: 'top', points: face }, ...holes, ...lines.slice(0, MOST_LINES), ...more(length, width)],
    dimensions: [
      ...(round ? [] : [sizeLine(drawn, sides[0], [0, 0], [length, 0], 'right')]),
      sizeLine(drawn, sides[1], [length, 0], [length, width], 'right'),
    ].map((size) => ({ ...size, bare: true })),
  };
}
