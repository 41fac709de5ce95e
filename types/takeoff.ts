import type { Calculation } from './calculation';
import type { BbsBar } from './schedule';

export type MaterialKind =
  'cement' | 'sand' | 'gravel' | 'readyMix' | 'premix' | 'formwork' | 'steel' | 'masonry' | 'paint' | 'tile' | 'other';

/** One material that a calculation needs, before it is priced. */
export interface MaterialLine {
  /** Unique within its calculation, and the same after an edit: `cement`, `steel:16 mm`. */
  key: string;
  kind: MaterialKind;
  description: string;
  quantity: number;
  /** A unit's symbol (`m³`, `kg`), or a word for things that are counted (`bag`, `bar`, `nos`). */
  unit: string;
  /** The mass of one bag or bar, so that the line can be priced by weight. */
  kgEach?: number;
  /** The bulk density in kg/m³, so that the line can be priced by volume or by weight. */
  density?: number;
  /** A bar size (`16 mm`, `#5`), so that a material of that size prices it. */
  size?: string;
  /** A price per unit that the calculator itself was given. */
  rate?: number;
}

/** One way to bill a calculation. Where there are several, Add to BOQ offers them by label. */
export interface Billing {
  key: string;
  label: string;
  lines: MaterialLine[];
}

/** What a calculator with valid inputs hands over to be saved or billed. */
export interface Takeoff extends Pick<Calculation, 'title' | 'summary' | 'inputs' | 'outputs'> {
  bars?: Omit<BbsBar, 'calculationId'>[];
  billings: Billing[];
}
