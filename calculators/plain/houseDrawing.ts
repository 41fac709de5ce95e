import { sizeText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { prism, rectangle } from '@/functions/drawing/shapes';
import { counted } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { Drawing, Outline } from '@/types/drawing';

const MOST_FLOORS_DRAWN = 6;
const [FRONT, STOREY, DEPTH] = [8, 3, 7];

export function drawHouse(reading: Reading, { decimalMark }: Basis): Drawing {
  const { floors = 1 } = reading.values;
  const storeys = Math.min(floors, MOST_FLOORS_DRAWN);
  const eaves = storeys * STOREY;
  const openings = Array.from({ length: storeys * 3 }, (_, at): Outline => {
    const [left, floor] = [0.9 + (at % 3) * 2.4, Math.floor(at / 3) * STOREY];
    return { ink: 'top', points: at === 1 ? rectangle(left, 0, 1.4, 2.3) : rectangle(left, floor + 1, 1.4, 1.3) };
  });
  const area = sizeText(reading, 'area', decimalMark) ?? 'Area';
  return {
    outlines: [
      ...prism(
        [
          [0, 0],
          [FRONT, 0],
          [FRONT, eaves],
          [FRONT / 2, eaves + 2],
          [0, eaves],
        ],
        DEPTH,
      ),
      ...openings,
    ],
    dimensions: [
      { key: 'area', label: `${area} per floor`, from: [0, 0], to: [FRONT, 0], side: 'right', bare: true },
      { key: 'floors', label: counted(floors, 'floor', decimalMark), from: [0, eaves], to: [0, 0], side: 'right' },
    ],
  };
}
