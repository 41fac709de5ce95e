import { layOut, type Box } from '@/functions/drawing/layout';
import type { Drawing } from '@/types/drawing';
import { markup, type Html } from './html';

/** Paints a drawing as the screen does, for a printed page. */
export function drawingSvg(drawing: Drawing, box: Box): Html {
  const { strokes, captions } = layOut(drawing, box);
  const paths = strokes.map(
    ({ d, fill, stroke, width, dash }) =>
      markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dash ?? 'none'}"/>`,
  );
  const labels = captions.map(
    ({ text, x, y, color }) => markup`<text x="${x}" y="${y}" fill="${color}">${text}</text>`,
  );
  return markup`<svg width="${box.width}" height="${box.height}" font-size="${box.fontSize}" text-anchor="middle" stroke-linejoin="round" stroke-linecap="round">${paths}${labels}</svg>`;
}
