import { choice, shortLength } from '@/calculators/fields/build';
import { sizeTexts, dimensioner } from '@/calculators/fields/labels';
import { measureFigure } from '@/calculators/figures';
import { areaFigure, lengthFigure, volumeFigure } from '@/calculators/plain/measures';
import type { Figure, FormCalculator } from '@/calculators/types';
import type { BodySize } from '@/functions/geometry/bodies';
import type { PlaneSize } from '@/functions/geometry/planes';
import type { Basis } from '@/types/basis';
import { ok } from '@/types/result';
import { ANNULUS, CIRCLE, ELLIPSE, SECTOR } from './round';
import type { GeometricShape } from './shape';
import { BOX, CONE, CYLINDER, SPHERE } from './solids';
import { L_SHAPE, PARALLELOGRAM, POLYGON, RECTANGLE, RHOMBUS, SQUARE, TRAPEZOID, TRIANGLE } from './straight';

const SOLIDS = [BOX, CYLINDER, CONE, SPHERE];
const SOLIDS_AND_PLANES = [
  ...[RECTANGLE, SQUARE, CIRCLE, TRIANGLE, TRAPEZOID, PARALLELOGRAM],
  ...[ELLIPSE, SECTOR, ANNULUS, RHOMBUS, POLYGON, L_SHAPE],
  ...SOLIDS,
];

const SHAPE = choice(
  'shape',
  'Shape',
  SOLIDS_AND_PLANES.map(({ key, label }) => ({ value: key, label })),
);
const DEPTH = shortLength('depth', 'Depth', {
  optional: true,
  half: true,
  likely: [0.002, 100],
  help: 'Add one to get the volume too',
});

const shapeOf = (key: string | undefined): GeometricShape =>
  SOLIDS_AND_PLANES.find((shape) => shape.key === key) ?? RECTANGLE;

function volumeFigures(volume: number, basis: Basis): Figure[] {
  const [label, unit] =
    basis.unitSystem === 'metric' ? (['In litres', 'L'] as const) : (['In cubic yards', 'yd3'] as const);
  return [volumeFigure('volume', 'Volume', volume, basis), measureFigure(unit, label, volume, unit, basis.decimalMark)];
}

function figuresOf(size: PlaneSize | BodySize, depth: number, basis: Basis): Figure[] {
  if ('volume' in size)
    return [...volumeFigures(size.volume, basis), areaFigure('surface', 'Surface area', size.surface, basis)];
  const { area, perimeter } = size;
  return [
    areaFigure('area', 'Area', area, basis),
    ...(perimeter ? [lengthFigure('perimeter', 'Perimeter', perimeter, basis)] : []),
    ...(depth ? volumeFigures(area * depth, basis) : []),
  ];
}

export const SHAPES_CALCULATOR: FormCalculator = {
  screen: 'form',
  key: 'shapes',
  title: 'Shapes',
  group: 'Area & Volume',
  icon: 'shapes-outline',
  keywords: `area volume perimeter surface geometry plot ring oval hexagon octagon trapezium sqft sqm cft ${SOLIDS_AND_PLANES.map(({ label }) => label).join(' ')}`,
  resultLabel: 'Area or volume',
  billable: false,
  fields: (chosen) => {
    const shape = shapeOf(chosen('shape'));
    return [SHAPE, ...shape.fields, ...(SOLIDS.includes(shape) ? [] : [DEPTH])];
  },
  compute: (reading, basis) => {
    const shape = shapeOf(reading.texts.shape);
    const failure = shape.check?.(reading.values);
    if (failure) return failure;
    const size = shape.measure(reading.values);
    const [headline, ...figures] = figuresOf(size, reading.values.depth, basis);
    const sizes = sizeTexts(shape.fields, reading, basis.decimalMark);
    return ok({
      title: `${shape.label} ${sizes.slice(0, 3).join(' × ')}`,
      headline,
      figures,
      measures: { areaM2: 'area' in size ? size.area : size.surface },
    });
  },
  draw: (reading, basis) => shapeOf(reading.texts.shape).draw(reading.values, dimensioner(reading, basis.decimalMark)),
};
