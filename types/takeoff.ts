import * as z from 'zod/mini';
import type { Calculation, CalculatorState } from './calculation';
import type { Doubt } from './doubt';
import type { BbsBar } from './schedule';

const size = z.optional(z.number().check(z.positive()));

/** One material that a calculation needs, before it is priced. */
export const materialLineSchema = z.object({
  /** Unique within its calculation, and made of nothing that a unit or a label changes: `cement`, `steel:16 mm`. */
  key: z.string(),
  /** The members that it is laid under. It stays the same line of a bill while it keeps one, whatever its key. */
  memberIds: z.optional(z.array(z.string())),
  kind: z.enum([
    'cement',
    'sand',
    'gravel',
    'readyMix',
    'premix',
    'formwork',
    'steel',
    'masonry',
    'paint',
    'tile',
    'fill',
    'base',
    'membrane',
    'mesh',
    'bindingWire',
    'other',
  ]),
  description: z.string(),
  quantity: z.number(),
  /** A unit's symbol (`m³`, `kg`), or a word for things that are counted (`bag`, `bar`, `nos`). */
  unit: z.string(),
  /** The mass of one bag or bar, so that the line can be priced by weight. */
  kgEach: size,
  /** The length of one bar, so that a bar of another length never prices it. */
  metresEach: size,
  /** The area of one roll or sheet, so that the line can be priced by area. */
  m2Each: size,
  /** The bulk density in kg/m³, so that the line can be priced by volume or by weight. */
  density: size,
  /** A bar size (`16 mm`, `#5`), so that a material of that size prices it. */
  size: z.optional(z.string()),
  /** The grade of ready-mix or of steel, as the user typed it. */
  grade: z.optional(z.string()),
  /** What one truck of ready-mix holds, in the line's unit. */
  truckLoad: size,
  /** The custom calculator that it is from, since two of them may give one label to different goods. */
  customId: z.optional(z.string()),
  /** A price per unit that the calculator itself was given. */
  rate: z.optional(z.number()),
});
export type MaterialLine = z.infer<typeof materialLineSchema>;
export type MaterialKind = MaterialLine['kind'];

/** One way to bill a calculation. Where there are several, Add to BOQ offers them by label. */
export interface Billing {
  key: string;
  label: string;
  lines: MaterialLine[];
}

/** The net sizes of a calculation that work is priced by. It has only those that apply to it. */
export const measuresSchema = z.partial(
  z.object({ concreteM3: z.number(), steelKg: z.number(), formworkM2: z.number(), areaM2: z.number() }),
);
export type Measures = z.infer<typeof measuresSchema>;

export const measureKeySchema = z.keyof(measuresSchema);
export type MeasureKey = keyof Measures;

/** What a calculator with valid inputs hands over to be saved or billed. */
export interface Takeoff<S extends CalculatorState = CalculatorState> extends Pick<
  Calculation,
  'title' | 'summary' | 'inputs' | 'outputs'
> {
  bars?: Omit<BbsBar, 'calculationId'>[];
  billings: Billing[];
  measures?: Measures;
  /** To be asked about before it is saved, billed or shared. */
  doubts?: Doubt<S>[];
  /** What its lines leave out, to be said before they are billed. */
  warning?: string;
}
