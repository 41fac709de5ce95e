/** In any one unit, with y upwards. */
export type Point = readonly [x: number, y: number];

/** top, front and side are the lit, plain and shaded faces of a solid; `dot` is a bar seen end on. */
export type Ink =
  'top' | 'front' | 'side' | 'void' | 'water' | 'line' | 'hidden' | 'bar' | 'thinBar' | 'fineBar' | 'dot';

export interface Outline {
  ink: Ink;
  points: Point[];
  /** The field that this part shows; it is highlighted while that field is edited. */
  key?: string;
}

export interface DimensionLine {
  key: string;
  label: string;
  from: Point;
  to: Point;
  /** Where the line stands, seen along from → to. `on` draws it in place, as across a circle. */
  side: 'left' | 'right' | 'on';
  /** The label alone, beside the edge, as on a bar's sketch. */
  bare?: boolean;
}

/** One description serves the screen and the printed page. Outlines are painted in order. */
export interface Drawing {
  outlines: Outline[];
  dimensions: DimensionLine[];
  /**
   * For a small box. Labels stand close, and move clear of the lines and of each other. If one cannot, all give way to
   * their keys, and a key that has no room is left out.
   */
  compact?: boolean;
}
