import type { Drawing } from '@/types/drawing';
import { FRESH_BASIS } from './basis';
import { runForm } from './runForm';
import type { Calculator } from './types';

/** A calculator's drawing before anything is typed, without its dimensions. */
export function thumbnailOf(calculator: Calculator): Drawing | undefined {
  const drawing =
    calculator.screen === 'form'
      ? calculator.draw?.(runForm(calculator, { entries: {} }, FRESH_BASIS).reading, FRESH_BASIS)
      : calculator.thumbnail?.();
  return drawing && { outlines: drawing.outlines, dimensions: [] };
}
