import { findBarSize, type BarSize } from '@/data/barSizes';
import { fromBase } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import type { Display } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import type { Callout } from './notation';

export function writeSize({ id, number, system }: BarSize, jobSystem: UnitSystem): string {
  if (id.startsWith('D')) return id;
  if (system === 'metric') return jobSystem === 'metric' ? String(number) : `${number}mm`;
  return jobSystem === 'metric' && findBarSize(`${number} mm`) ? `${id} US` : id;
}

function writeSpacing(spacing: number, size: BarSize, { unitSystem, decimalMark }: Display): string {
  const [mm, inches] = [settle(fromBase(spacing, 'mm')), settle(fromBase(spacing, 'in'))];
  const inInches = Number.isInteger(settle(inches * 400)) && (unitSystem === 'imperial' || !Number.isInteger(mm));
  if (inInches) return `${typedText(inches, decimalMark)}"`;
  return typedText(mm, decimalMark) + (unitSystem === 'metric' && size.system === 'metric' ? '' : 'mm');
}

/** The shortest text that reads as exactly these bars in a job of this system. */
export const writeBars = (callouts: readonly Callout[], display: Display): string =>
  callouts
    .map(({ size, count, spacing }) => {
      const named = writeSize(size, display.unitSystem);
      if (spacing !== undefined) return `${named}@${writeSpacing(spacing, size, display)}`;
      return count === undefined ? named : `${count}-${named}`;
    })
    .join(' + ');
