import { length } from '@/calculators/fields/build';
import type { Field, Reading } from '@/calculators/fields/types';
import { areaFigure, lengthFigure } from '@/calculators/plain/measures';
import { doubtOpenings, openingFields, openingOutlines, openingsArea } from '@/calculators/plain/openings';
import { boxSketch } from '@/calculators/plain/sketch';
import { dimensioner } from '@/calculators/fields/labels';
import type { FormCalculator } from '@/calculators/types';
import { proportions } from '@/functions/drawing/shapes';
import { PLANE_SIZES } from '@/functions/geometry/planes';
import type { Basis } from '@/types/basis';
import type { Drawing } from '@/types/drawing';
import { ok, type Result } from '@/types/result';

export const FLOOR_FIELDS = [
  length('length', 'Length', { half: true, likely: [0.3, 200] }),
  length('width', 'Width', { half: true, likely: [0.3, 200] }),
];

export const roomFields = (chosen: (key: string) => string | undefined): Field[] => [
  ...FLOOR_FIELDS,
  length('height', 'Height', { likely: [0.3, 30] }),
  ...openingFields(chosen),
];

/** `walls` is net of the openings. */
export function measureRoom(
  values: Reading['values'],
): Result<{ floor: number; perimeter: number; openings: number; walls: number }> {
  const { length, width, height } = values;
  const { area: floor, perimeter } = PLANE_SIZES.rectangle(values);
  const openings = openingsArea(values, perimeter * height, Math.max(length, width), height);
  if (!openings.ok) return openings;
  return ok({ floor, perimeter, openings: openings.value, walls: perimeter * height - openings.value });
}

export const doubtRoom: FormCalculator['doubt'] = (reading, { decimalMark }) =>
  doubtOpenings(reading, PLANE_SIZES.rectangle(reading.values).perimeter, decimalMark);

export function drawRoom(reading: Reading, basis: Basis): Drawing {
  const { length, width, height } = proportions(reading.values, { length: 5, width: 4, height: 2.7 });
  const { outlines, dimensions } = boxSketch(length, width, height, 'height', dimensioner(reading, basis.decimalMark));
  return { outlines: [...outlines, ...openingOutlines(reading.values, length, height)], dimensions };
}

export const ROOM: FormCalculator = {
  screen: 'form',
  key: 'room',
  title: 'Room area',
  group: 'Area & Volume',
  icon: 'home-outline',
  keywords: 'wall floor ceiling door window openings drywall carpet area perimeter sqft sqm',
  resultLabel: 'Net wall area',
  billable: false,
  fields: roomFields,
  doubt: doubtRoom,
  compute: ({ values }, basis) => {
    const room = measureRoom(values);
    if (!room.ok) return room;
    const { floor, perimeter, openings, walls } = room.value;
    return ok({
      headline: areaFigure('walls', 'Net wall area', walls, basis),
      figures: [
        areaFigure('floor', 'Floor or ceiling', floor, basis),
        areaFigure('openings', 'Openings deducted', openings, basis),
        lengthFigure('perimeter', 'Perimeter', perimeter, basis),
      ],
      measures: { areaM2: walls },
    });
  },
  // Only Paint colours the walls.
  draw: (reading, basis) => {
    const { outlines, dimensions } = drawRoom(reading, basis);
    return {
      outlines: outlines.map((face) => (face.ink === 'front' || face.ink === 'side' ? { ...face, ink: 'top' } : face)),
      dimensions,
    };
  },
};
