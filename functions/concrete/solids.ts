import type { ShapeKey } from '@/types/pour';

/** A shape's sizes by name, lengths in metres. */
export type Sizes = Record<string, number>;

/** An area or a volume, with the formula that the working prints. `{name}` stands for a size. */
export interface Rule {
  of: (sizes: Sizes) => number;
  formula: string;
}

export interface Solid {
  volume: Rule;
  /** The upright formwork. */
  sides: Rule;
  /** The formwork underneath. */
  soffit?: Rule;
  /** The ground that it covers, where it may be cast on the ground. */
  footprint?: Rule;
  /** The size that a drawing gives through the slab above. */
  underSlab?: 'depth' | 'height';
}

const RECTANGLE: Rule = { of: (s) => s.length * s.width, formula: '{length} × {width}' };
const CIRCLE: Rule = { of: (s) => Math.PI * (s.diameter / 2) ** 2, formula: 'π × ({diameter} ÷ 2)²' };
const PERIMETER: Rule = { of: (s) => 2 * (s.length + s.width), formula: '2 × ({length} + {width})' };
const CIRCUMFERENCE: Rule = { of: (s) => Math.PI * s.diameter, formula: 'π × {diameter}' };

const times = ({ of, formula }: Rule, size: string): Rule => ({
  of: (s) => of(s) * s[size],
  formula: `${formula} × {${size}}`,
});

/** One step seen from the side: its length of waist, which is measured square to the slope, and its triangle. */
const stepArea = (s: Sizes): number => s.waist * Math.hypot(s.rise, s.tread) + (s.rise * s.tread) / 2;
const STEP_AREA = '({waist} × √({rise}² + {tread}²) + {rise} × {tread} ÷ 2)';

const stackArea = (s: Sizes): number => (s.tread * s.rise * s.steps * (s.steps + 1)) / 2;
const STACK_AREA = '{tread} × {rise} × {steps} × ({steps} + 1) ÷ 2';

const DROP = '({edgeDepth} − {thickness})';

/** The rim under a slab: a straight outer face, and a 45° haunch inside. Its four corners are counted once. */
function rimVolume(s: Sizes): number {
  const [b, h] = [s.edgeWidth, s.edgeDepth - s.thickness];
  return h * (PERIMETER.of(s) * (b + h / 2) - 4 * (b * b + b * h + (h * h) / 3));
}

const PLATE: Solid = { volume: times(RECTANGLE, 'thickness'), sides: times(PERIMETER, 'thickness'), soffit: RECTANGLE };

export const SOLIDS: Record<ShapeKey, Solid> = {
  slab: { ...PLATE, footprint: RECTANGLE },
  landing: PLATE,
  circularSlab: {
    volume: times(CIRCLE, 'thickness'),
    sides: times(CIRCUMFERENCE, 'thickness'),
    soffit: CIRCLE,
    footprint: CIRCLE,
  },
  thickenedSlab: {
    volume: {
      of: (s) => PLATE.volume.of(s) + rimVolume(s),
      formula: `${PLATE.volume.formula} + ${DROP} × (${PERIMETER.formula} × ({edgeWidth} + ${DROP} ÷ 2) − 4 × ({edgeWidth}² + {edgeWidth} × ${DROP} + ${DROP}² ÷ 3))`,
    },
    sides: times(PERIMETER, 'edgeDepth'),
    footprint: RECTANGLE,
  },
  footing: { volume: times(RECTANGLE, 'depth'), sides: times(PERIMETER, 'depth') },
  slopedFooting: {
    // The prismoidal rule: the average of the two end areas would be up to a quarter too much.
    volume: {
      of: (s) =>
        s.length * s.width * s.baseDepth +
        (s.slopeDepth / 6) *
          (s.length * s.width + s.topLength * s.topWidth + (s.length + s.topLength) * (s.width + s.topWidth)),
      formula:
        '{length} × {width} × {baseDepth} + {slopeDepth} ÷ 6 × ({length} × {width} + {topLength} × {topWidth} + ({length} + {topLength}) × ({width} + {topWidth}))',
    },
    sides: times(PERIMETER, 'baseDepth'),
  },
  column: {
    volume: { of: (s) => s.width * s.depth * s.height, formula: '{width} × {depth} × {height}' },
    sides: { of: (s) => 2 * (s.width + s.depth) * s.height, formula: '2 × ({width} + {depth}) × {height}' },
    underSlab: 'height',
  },
  roundColumn: { volume: times(CIRCLE, 'height'), sides: times(CIRCUMFERENCE, 'height'), underSlab: 'height' },
  beam: {
    volume: times(RECTANGLE, 'depth'),
    sides: { of: (s) => 2 * s.depth * s.length, formula: '2 × {depth} × {length}' },
    soffit: { of: RECTANGLE.of, formula: '{width} × {length}' },
    underSlab: 'depth',
  },
  wall: {
    volume: { of: (s) => s.length * s.height * s.thickness, formula: '{length} × {height} × {thickness}' },
    sides: { of: (s) => 2 * (s.length + s.thickness) * s.height, formula: '2 × ({length} + {thickness}) × {height}' },
  },
  stair: {
    volume: { of: (s) => s.steps * s.width * stepArea(s), formula: `{steps} × {width} × ${STEP_AREA}` },
    sides: {
      of: (s) => s.steps * (s.rise * s.width + 2 * stepArea(s)),
      formula: `{steps} × ({rise} × {width} + 2 × ${STEP_AREA})`,
    },
    soffit: {
      of: (s) => s.steps * s.width * Math.hypot(s.rise, s.tread),
      formula: '{steps} × {width} × √({rise}² + {tread}²)',
    },
  },
  solidSteps: {
    volume: { of: (s) => s.width * stackArea(s), formula: `{width} × ${STACK_AREA}` },
    sides: {
      of: (s) => s.steps * s.rise * s.width + 2 * stackArea(s),
      formula: `{steps} × {rise} × {width} + 2 × ${STACK_AREA}`,
    },
  },
};

/** An opening through a wall is boxed out on all four sides, and the wall's forms run past it. */
const REVEALS: Rule = {
  of: (s) => 2 * (s.length + s.height) * s.thickness,
  formula: '2 × ({length} + {height}) × {thickness}',
};

export const voidSolid = (shape: ShapeKey): Solid =>
  shape === 'wall' ? { ...SOLIDS.wall, sides: REVEALS } : SOLIDS[shape];

export interface Amounts {
  m3: number;
  sidesM2: number;
  soffitM2: number;
}

/** The concrete and formwork of `count` solids as they are drawn. What lies in the `slab` above is the slab's. */
export function measureSolid({ volume, sides, soffit, underSlab }: Solid, drawn: Sizes, count: number): Amounts {
  const sizes = underSlab && drawn.slab ? { ...drawn, [underSlab]: drawn[underSlab] - drawn.slab } : drawn;
  return { m3: count * volume.of(sizes), sidesM2: count * sides.of(sizes), soffitM2: count * (soffit?.of(sizes) ?? 0) };
}
