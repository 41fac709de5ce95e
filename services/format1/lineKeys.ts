import { sidesKey } from '@/calculators/materialLines';
import { gradeKey } from '@/functions/concrete/grades';
import type { MaterialLine } from '@/types/takeoff';

const READY_MIX = 'readyMix:';

const sidesOf = (key: string, kind: string): number[] | undefined =>
  new RegExp(`^${kind}:(\\d.*)$`).exec(key)?.[1].split('x').map(Number);

/** Format 1 could round a side of exactly half a millimetre down, where today's key rounds it up. */
function isSameTile(old: number[], { key }: MaterialLine): boolean {
  return sidesOf(key, 'tiles')?.every((side, at) => side === old[at] || side === old[at] + 1) ?? false;
}

/** The key that a format 1 line has today. `lines` are those that its calculation now yields. */
export function keyNow(key: string, lines: readonly MaterialLine[] = []): string {
  if (key.startsWith(READY_MIX)) return READY_MIX + gradeKey(key.slice(READY_MIX.length));
  const [unitMetres, tileMm] = [sidesOf(key, 'units'), sidesOf(key, 'tiles')];
  if (unitMetres) return `units:${sidesKey(unitMetres)}`;
  return (tileMm && lines.find((line) => isSameTile(tileMm, line))?.key) ?? key;
}
