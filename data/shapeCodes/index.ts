import { shape, type ShapeCode } from './notation';

const link = true;
const LINK_SIDES = { A: 'width', B: 'depth' };

// prettier-ignore
export const COMMON_SHAPES: readonly ShapeCode[] = [
  shape('00', 'Straight', 'A', 'A', { A: 3000 }),
  shape('11', 'L bar', 'A +90 B', 'A + B − 0.5r − d', { A: 1500, B: 600 }),
  shape('21', 'U bar', 'A +90 B +90 C', 'A + B + C − r − 2d', { A: 600, B: 1400, C: 600 }, { level: 1 }),
  shape('26', 'Crank', 'A +D/B B -D/B C', 'A + B + C', { A: 800, B: 600, C: 800, D: 420 }),
  // The formula deducts nothing for the four bends, so past about 50° it runs over the centreline by more than 3d.
  shape('46', 'Double crank', 'A -D/B B +D/B C +D/B B -D/B E', 'A + 2B + C + E',
    { A: 600, B: 700, C: 1000, D: 500, E: 600 }),
  shape('52', 'Stirrup', 'C +135 B +90 A +90 B +90 A +135 C', '2A + 2B + 2C − 1.5r − 3d',
    { A: 600, B: 500, C: 200 }, { link, level: 2, meanings: LINK_SIDES }),
  shape('51', 'Closed link', 'C +90 B +90 A +90 B +90 A +90 C', '2A + 2B + 2C − 2.5r − 5d',
    { A: 600, B: 500, C: 200 }, { link, level: 2, inside: 'C', spread: [0, 0, 0, 1, 1, 0], meanings: LINK_SIDES }),
  shape('75', 'Ring', '', 'π(A − d) + B + 25', { A: 700, B: 400 },
    { form: 'ring', link, meanings: { A: 'outside diameter', B: 'lap' } }),
  shape('77', 'Helix', '', 'Cπ(A − d)', { A: 600, B: 110, C: 4 },
    { form: 'helix', meanings: { A: 'outside diameter', B: 'pitch', C: 'turns' } }),
  // A chair's feet stand out of its plane, which changes no length.
  shape('98', 'Chair', 'C +90 B -90 A -90 B +90 D', 'A + 2B + C + D − 2r − 4d', { A: 600, B: 450, C: 400, D: 400 },
    { meanings: { A: 'top', B: 'height', C: 'foot', D: 'foot' } }),
];

/** Its legs and turns are the user's own; this path is only its picture. */
export const FREE_SHAPE = shape('99', 'Any shape', 'A +60 B -100 C +70 D', '', { A: 600, B: 500, C: 700, D: 500 });

// prettier-ignore
export const OTHER_SHAPES: readonly ShapeCode[] = [
  shape('12', 'Wide-radius L', 'A +90@R B', 'A + B − 0.43R − 1.2d', { A: 1400, B: 800, R: 450 }),
  shape('13', 'Hairpin', 'A +180~B C', 'A + 0.57B + C − 1.6d', { A: 1200, B: 450, C: 900 }),
  shape('14', 'Sharp bend', 'A 180-B/A C', 'A + C', { A: 800, B: 560, C: 1300 }, { level: 1 }),
  shape('15', 'Open bend', 'A +B/A C', 'A + C', { A: 700, B: 480, C: 1100 }, { level: 1, inside: 'A' }),
  shape('22', 'L with loop', 'A +90 B +180~C D', 'A + B + 0.57C + D − 0.5r − 2.6d',
    { A: 700, B: 1400, C: 400, D: 600 }, { level: 1 }),
  shape('23', 'Z bar', 'A +90 B -90 C', 'A + B + C − r − 2d', { A: 700, B: 600, C: 700 }),
  shape('24', 'Splayed corner', 'A +D/B B 90-D/B C', 'A + B + C', { A: 900, B: 600, C: 500, D: 420 }),
  shape('25', 'Trough', 'A +C/A E +D/B B', 'A + B + E', { A: 700, B: 700, C: 520, D: 520, E: 900 }, { level: 1, inside: 'AB' }),
  shape('27', 'Slope and leg up', 'A +D/A B +90 C', 'A + B + C − 0.5r − d',
    { A: 700, B: 1000, C: 500, D: 480 }, { level: 1, inside: 'A' }),
  shape('28', 'Slope and leg down', 'A +D/A B -90 C', 'A + B + C − 0.5r − d',
    { A: 700, B: 1000, C: 450, D: 480 }, { level: 1, inside: 'A' }),
  shape('29', 'Raked U', 'A 180-D/B B +D/B C', 'A + B + C', { A: 1400, B: 750, C: 700, D: 560 }),
  shape('31', 'U with return', 'A +90 B +90 C +90 D', 'A + B + C + D − 1.5r − 3d',
    { A: 500, B: 1300, C: 700, D: 500 }, { level: 1 }),
  shape('32', 'U with lip', 'A +90 B +90 C -90 D', 'A + B + C + D − 1.5r − 3d',
    { A: 500, B: 1000, C: 700, D: 500 }, { level: 1 }),
  shape('33', 'Oval link', 'C +180~B A +180~B A +180~B C', '2A + 1.7B + 2C − 4d', { A: 1100, B: 400, C: 450 },
    { link, level: 1, spread: [0, 0, 1, 0] }),
  shape('34', 'Crank, leg down', 'A +D/B B -D/B C -90 E', 'A + B + C + E − 0.5r − d',
    { A: 600, B: 650, C: 700, D: 460, E: 450 }),
  shape('35', 'Crank, leg up', 'A +D/B B -D/B C +90 E', 'A + B + C + E − 0.5r − d',
    { A: 600, B: 650, C: 700, D: 460, E: 450 }),
  shape('36', 'Slope and return', 'A +E/A B +90 C +90 D', 'A + B + C + D − r − 2d',
    { A: 700, B: 1000, C: 700, D: 450, E: 480 }, { level: 1, inside: 'A' }),
  shape('41', 'Open box', 'A +90 B +90 C +90 D +90 E', 'A + B + C + D + E − 2r − 4d',
    { A: 400, B: 650, C: 1300, D: 650, E: 400 }, { level: 2 }),
  shape('44', 'Top hat', 'A -90 B +90 C +90 D -90 E', 'A + B + C + D + E − 2r − 4d',
    { A: 450, B: 600, C: 800, D: 600, E: 450 }),
  // The tabled hook width q is rounded up, so the formula can run over the centreline by 3d and twice that rounding.
  shape('47', 'U link, 180° hooks', 'C +180 A +90 B +90 A +180 C', '2A + B + 2C + 2q − 3r − 6d',
    { A: 550, B: 750, C: 200 }, { link, level: 2 }),
  shape('48', 'U link, 135° hooks', 'C +135 A +90 B +90 A +135 C', '2A + B + 2C − r − 2d',
    { A: 550, B: 750, C: 200 }, { link, level: 2 }),
  shape('56', 'Tapered link', 'E +90 A 180-B/D D +B/D C +90 B +90 E', 'A + B + C + D + 2E − 1.5r − 3d',
    { A: 1050, B: 600, C: 600, D: 750, E: 250 }, { link, level: 1, inside: 'E', spread: [0, 0, 0, 1.5, 2, 0] }),
  shape('63', 'Torsion link', 'C +90 B +90 A +90 B +90 A +90 B +90 C', '2A + 3B + 2C − 3r − 6d',
    { A: 650, B: 500, C: 200 }, { link, level: 2, inside: 'C', spread: [0, 0, 0, 1, 1, 2, 0], meanings: LINK_SIDES }),
  shape('64', 'Box with tail', 'A +90 B +90 C +90 D +90 E +90 D +90 F', 'A + B + C + 2D + E + F − 3r − 6d',
    { A: 400, B: 650, C: 1600, D: 800, E: 750, F: 400 }, { level: 2, inside: 'F', spread: [0, 0, 0, 0, 0, -1, 0] }),
  shape('67', 'Arc', '', 'A', { A: 2400, R: 1400 },
    { form: 'arc', meanings: { A: 'length along the curve', R: 'inside radius' } }),
  FREE_SHAPE,
];

export const SHAPE_CODES: readonly ShapeCode[] = [...COMMON_SHAPES, ...OTHER_SHAPES];

/** A bar whose cut length is known and whose shape is not. It is never taken for a straight one. */
export const NO_SHAPE = shape('none', 'No shape', '', '', { A: 3000 }, { form: 'bare' });

const BY_CODE = new Map([...SHAPE_CODES, NO_SHAPE].map((one) => [one.code, one]));

export const findShape = (code: string): ShapeCode | undefined => BY_CODE.get(code);
