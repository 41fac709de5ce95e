/** A turn of `degrees`, to which a sloped leg adds `sign` × asin(rise ÷ leg). Left is positive. */
export interface Turn {
  degrees: number;
  slope?: { sign: number; rise: string; leg: string };
  /** The letter that gives a loop's outside width. */
  width?: string;
  /** The letter that gives a large inside radius. */
  radius?: string;
}

export interface ShapeCode {
  code: string;
  name: string;
  /** A `bent` bar is its legs and turns. A `bare` one is only a length. The others are one curve. */
  form: 'bent' | 'arc' | 'ring' | 'helix' | 'bare';
  legs: string[];
  /** `turns[n]` lies between legs n and n + 1. */
  turns: Turn[];
  /** The length by BS 8666:2020. */
  formula: string;
  /** An ordinary bar of this shape, in millimetres. Its letters are the shape's fields, in order. */
  sample: Record<string, number>;
  /** A link bends tighter in US sizes. A bent link's first and last legs are its hooks. */
  link?: boolean;
  /** The leg that the sketch lays level. */
  level?: number;
  /** By how many gaps the sketch lengthens each leg, so that legs which lie on each other show apart. */
  spread?: number[];
  /** The letters whose labels have no room outside the shape. */
  inside?: string;
  /** What a letter measures, where the path does not say. */
  meanings?: Record<string, string>;
}

const TURN = /^([+-]?\d+)?(?:([+-])([A-Z])\/([A-Z]))?(?:~([A-Z]))?(?:@([A-Z]))?$/;

function readTurn(token: string): Turn {
  const [, degrees = '0', sign, rise, leg, width, radius] = TURN.exec(token)!;
  return { degrees: Number(degrees), slope: sign ? { sign: Number(`${sign}1`), rise, leg } : undefined, width, radius };
}

/**
 * Reads a path: leg, turn, leg. A turn is `+90`; `+D/B`, the slope at which leg B rises by D; `180-D/B`, its
 * supplement; `+180~B`, a loop B wide; or `+90@R`, a bend of radius R.
 */
export function shape(
  code: string,
  name: string,
  path: string,
  formula: string,
  sample: ShapeCode['sample'],
  extras?: Partial<ShapeCode>,
): ShapeCode {
  const tokens = path ? path.split(' ') : [];
  const legs = tokens.filter((_, at) => at % 2 === 0);
  const turns = tokens.filter((_, at) => at % 2 === 1).map(readTurn);
  return { code, name, form: 'bent', legs, turns, formula, sample, ...extras };
}
