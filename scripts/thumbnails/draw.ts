import { FRESH_BASIS } from '@/calculators/basis';
import { catalogue } from '@/calculators/catalogue';
import { runForm } from '@/calculators/runForm';
import type { Calculator } from '@/calculators/types';
import { THUMBNAIL } from '@/constants/theme';
import { layOut, type Stroke } from '@/functions/drawing/layout';
import type { Drawing } from '@/types/drawing';

const emptyDrawing = (calculator: Calculator): Drawing | undefined =>
  calculator.screen === 'form'
    ? calculator.draw?.(runForm(calculator, { entries: {} }, FRESH_BASIS).reading, FRESH_BASIS)
    : calculator.thumbnail?.();

/** By key, each calculator's drawing before anything is typed, without its dimensions. */
export function drawThumbnails(): Record<string, Stroke[]> {
  const thumbnails: Record<string, Stroke[]> = {};
  for (const calculator of catalogue()) {
    const outlines = emptyDrawing(calculator)?.outlines;
    const box = { ...THUMBNAIL, fontSize: 0, weight: 0.8 };
    if (outlines) thumbnails[calculator.key] = layOut({ outlines, dimensions: [] }, box).strokes;
  }
  return thumbnails;
}
