import type { BarSize } from '@/data/barSizes';

// Lengths are in metres.

/** `3-16` */
export interface Counted {
  size: BarSize;
  count: number;
}

/** `8@150` */
export interface Spaced {
  size: BarSize;
  spacing: number;
}

/** Parallel bars, which a drawing gives by their number or by their spacing. */
export type Layer = Counted | Spaced;

/** A stretch of a member, measured from its start. */
export type Run = readonly [from: number, to: number];

/** 0 is along a member's first size, and 1 along its second. */
export type Way = 0 | 1;

export type Ends = 'straight' | 'hook90' | 'hook180' | 'bent';

/** How a bar ends. `leg` is the length of a bent end. */
export interface Ending {
  ends: Ends;
  leg?: number;
}

export interface BarShape {
  code: string;
  /** By the code's letters. */
  legs: Record<string, number>;
  /** The angle of a standard hook at the start and at the end, or 0. */
  hooks?: readonly [number, number];
  /** An open shape that takes a link's bends and hooks. */
  link?: boolean;
  /** Code 99's turns in degrees, all of one hand. */
  turns?: number[];
  /** A helix's number of turns. */
  coils?: number;
}

/** Where parallel bars lie in a plan: each runs `along`, and they are spread evenly `across`. */
export interface Band {
  way: Way;
  along: Run;
  across: Run;
  count: number;
}

/** Like bars in one member. */
export interface Bars {
  /** Tells them from the other bars of their set by where they are, so that it outlives a change of size. */
  place: string;
  size: BarSize;
  each: number;
  shape: BarShape;
  /** Where they lie along a beam. */
  run?: Run;
  /** Where they lie in a slab, a footing or a wall. */
  bands?: Band[];
  /** Set where they stop at an opening: which side of it they lie on, along their way. */
  stopped?: 'before' | 'after' | 'between';
}

export interface Opening {
  id: string;
  sides: readonly [Run, Run];
}

/** A slab, a footing or a wall, seen on its face. */
export interface Panel {
  sides: readonly [number, number];
  /** A disc, whose sides are its diameter. */
  round?: boolean;
  /** The cover at its edges and round its openings. */
  edge: number;
  openings: readonly Opening[];
}

/** The shares of a span that top bars reach into it, beside an inner support and at an end one. */
export interface Reach {
  inner: number;
  end: number;
}
