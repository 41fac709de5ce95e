import type { BarSize } from '@/data/barSizes';
import type { ShapeCode } from '@/data/shapeCodes/notation';

// Lengths are in metres and turns in degrees, left being positive.

export type Method = 'site' | 'bs8666' | 'exact';

/** A shape's sizes by letter. A link's hook may be left out, which gives the standard one. */
export type Sizes = Readonly<Record<string, number>>;

export interface BarSpec {
  shape: ShapeCode;
  size: BarSize;
  sizes: Sizes;
  /** The hook at the start and at the end of an open shape: 90, 135, 180, or 0 for none. */
  hooks: readonly [number, number];
  /** The user's own allowance for each hook by the site rule, in diameters, or 0 for the standard one. */
  allowances: readonly [number, number];
  /** An open shape that takes a link's radius and hooks, as a cross tie does. */
  asLink?: boolean;
}

/** What a method takes the bar's diameter and inside bend radius to be. */
export interface Gauge {
  d: number;
  r: number;
}

/** Measured to the outside of its bends. */
export interface Leg {
  key: string;
  length: number;
}

export interface Bend {
  turn: number;
  radius: number;
  /** A loop or a large radius, which the site rule does not cover. */
  wide: boolean;
}

export interface Hook extends Bend {
  /** The straight length past the curve. */
  tail: number;
  /** The letter whose typed size gave the tail. A standard hook has none. */
  key?: string;
}

/** `bends[n]` lies between legs n and n + 1. */
export interface BarPath {
  legs: Leg[];
  bends: Bend[];
  hooks: readonly [Hook | undefined, Hook | undefined];
}

/** A cut length, with the terms that it is made of: legs − deductions + hooks, then rounded. */
export interface Cut {
  path: BarPath;
  gauge: Gauge;
  /** The plain sum of the legs, or a curve's length. */
  legs: number;
  /** One for each bend. A loop's is negative. */
  deductions: number[];
  /** For the start and the end; 0 where there is no hook. */
  allowances: number[];
  /** Where a formula gave the length: its text and its value, which stands in place of legs − deductions. */
  formula?: { text: string; length: number };
  unrounded: number;
  length: number;
}
