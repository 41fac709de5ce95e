import { batchOf } from '@/functions/concrete/siteMix';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import { UNITS, type UnitId } from '@/data/units';
import { mixingOf } from './mixFields';
import type { SolvedPour } from './runPour';
import { writerFor } from './writer';

/** What the person at the mixer puts in with one bag, as text. */
interface Batch {
  mix: string;
  /** The size of a gauge box, which is that of a bag. */
  box: string;
  parts: { label: string; text: string; note?: string }[];
}

/** One for each site mix. Other supplies have none. */
export function batchesOf({ total, options: { reading, basis } }: SolvedPour): Batch[] {
  const { units } = writerFor(basis);
  const mark = basis.decimalMark;
  const rough = (m3: number, unit: UnitId): string =>
    `${formatNumber(fromBase(m3, unit), mark, unit === 'ft3' ? 2 : 1)} ${UNITS[unit].symbol}`;
  return total.portions.flatMap(({ name, mix }) => {
    if (!mix) return [];
    const { cementM3, bulkedSandM3, gravelM3, waterM3 } = batchOf(mix, mixingOf(reading, basis));
    const gauged = (label: string, m3: number): Batch['parts'][number] => {
      const boxes = formatNumber(m3 / cementM3, mark);
      return { label, text: `${boxes} ${boxes === '1' ? 'box' : 'boxes'}`, note: rough(m3, units.box) };
    };
    const water = { label: 'Water', text: rough(waterM3, units.water) };
    return [
      {
        mix: name,
        box: rough(cementM3, units.box),
        parts: [gauged('Sand', bulkedSandM3), gauged('Gravel', gravelM3), water],
      },
    ];
  });
}
