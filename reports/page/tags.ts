import { mapPausing, type Pausing } from '@/functions/steps';
import { markup } from '@/reports/html';
import type { Tags } from '@/reports/types';
import { SPACE } from './styles';
import type { Box } from './text';

/** A tag's padding and its cutting line, on both sides. */
const TRIM = 2 * SPACE.panel + 2;

/** A strip for each row of tags. */
export function* tagStrips({ tags, across, down }: Tags, pageWidth: number, room: number): Pausing<Box[]> {
  const [width, height] = [Math.floor(pageWidth / across), Math.floor(room / down)];
  const cells = yield* mapPausing(
    tags,
    ({ paint }) =>
      markup`<div class="tag" style="width:${width}px;height:${height}px">${paint(width - TRIM, height - TRIM)}</div>`,
  );
  return Array.from({ length: Math.ceil(cells.length / across) }, (_, at) => ({
    html: markup`<div class="tags">${cells.slice(at * across, (at + 1) * across)}</div>`,
    height,
  }));
}
