import { expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { readFields } from '@/calculators/fields/read';
import { layOut } from '@/functions/drawing/layout';
import { SHAPE_KEYS } from '@/types/pour';

const FONT = 12;

/** The room that a diagram has on a small phone and on a large one. A shape of more than three sizes gets more. */
const boxesFor = (sizes: number) => [
  { width: 316, height: sizes > 3 ? 160 : 96, fontSize: FONT },
  { width: 386, height: 172, fontSize: FONT },
];

/** Digits and capitals stand about 0.72 of the font's size, and are about 0.55 of it wide. */
const inkOf = ({ text, x, y }) => ({
  left: x - text.length * FONT * 0.275,
  right: x + text.length * FONT * 0.275,
  top: y - FONT * 0.72,
  bottom: y,
});

/** A point for about each pixel of a path. */
function pointsOn({ d }) {
  return d
    .split('M')
    .filter(Boolean)
    .flatMap((part) => {
      const corners = part.split(/[LZ]/).flatMap((pair) => (pair ? [pair.split(' ').map(Number)] : []));
      if (part.endsWith('Z')) corners.push(corners[0]);
      return corners.slice(1).flatMap(([x, y], at) => {
        const [fromX, fromY] = corners[at];
        const steps = Math.ceil(Math.hypot(x - fromX, y - fromY)) || 1;
        const along = (from, to, step) => from + ((to - from) * step) / steps;
        return Array.from({ length: steps + 1 }, (_, step) => [along(fromX, x, step), along(fromY, y, step)]);
      });
    });
}

const GAP = 1.5;

const touches = ({ left, right, top, bottom }, [x, y]) =>
  x > left - GAP && x < right + GAP && y > top - GAP && y < bottom + GAP;

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The labels that touch a line or another label. */
function crowded(shape, sizes: string[]): string[] {
  const { fields, draw } = MEMBER_SHAPES[shape];
  const entries = Object.fromEntries(sizes.map((text, at) => [fields[at].key, { text }]));
  const drawing = draw(readFields(fields, entries, FRESH_BASIS), '.');
  return boxesFor(fields.length).flatMap((box) => {
    const { strokes, captions } = layOut(drawing, box);
    const [points, inks] = [strokes.flatMap(pointsOn), captions.map(inkOf)];
    const isCrowded = (ink) =>
      points.some((point) => touches(ink, point)) || inks.some((other) => other !== ink && overlap(ink, other));
    return captions.filter((_, at) => isCrowded(inks[at])).map(({ text }) => text);
  });
}

it.each(SHAPE_KEYS)('keeps each label of an empty %s clear of the lines', (shape) =>
  expect(crowded(shape, [])).toEqual([]),
);

it.each([
  ['thickenedSlab', ['6', '5', '0.1', '0.3', '0.4']],
  ['thickenedSlab', ['12', '3', '0.125', '0.45', '0.6']],
  ['thickenedSlab', ['3', '12', '0.15', '0.3', '0.45']],
  ['slopedFooting', ['1.5', '1.5', '0.45', '0.45', '0.2', '0.3']],
  ['slopedFooting', ['2.4', '2.4', '0.6', '0.6', '0.3', '0.25']],
  ['slopedFooting', ['3', '1.8', '0.9', '0.45', '0.2', '0.5']],
])('keeps each label of a %s of %j clear of the lines', (shape, sizes) => expect(crowded(shape, sizes)).toEqual([]));
