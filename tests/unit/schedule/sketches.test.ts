import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { steelPrint } from '@/calculators/schedule/print';
import { findShape, FREE_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import { bundleTagsReport, scheduleReport } from '@/reports/steel';
import { pageOf } from '../../support/reports';
import { IMPERIAL, markOf, scheduleOf } from './typing';

const BASES = { metric: FRESH_BASIS, imperial: IMPERIAL };
const REPORTS = { schedule: scheduleReport, tags: bundleTagsReport };

/** Helvetica's and Arial's advances, in ems. A figure is 0.556, and no capital of a sketch is wider than M. */
const ADVANCES = { ' ': 0.278, ',': 0.278, '.': 0.278, '/': 0.278, "'": 0.191, '"': 0.355, t: 0.278, r: 0.333 };
const CAPITALS = { I: 0.278, J: 0.5, L: 0.556, F: 0.611, G: 0.778, O: 0.778, M: 0.833 };
const advanceOf = (letter) => ADVANCES[letter] ?? CAPITALS[letter] ?? (/[A-Z]/.test(letter) ? 0.722 : 0.556);

/** A point for each half pixel of a path. */
const pointsOn = (d) =>
  d
    .split('M')
    .slice(1)
    .flatMap((part) => {
      const corners = part.split('L').map((pair) => pair.split(' ').map(Number));
      return corners.slice(1).flatMap(([x, y], at) => {
        const [fromX, fromY] = corners[at];
        const steps = Math.ceil(2 * Math.hypot(x - fromX, y - fromY)) || 1;
        const along = (from, to, step) => from + ((to - from) * step) / steps;
        return Array.from({ length: steps + 1 }, (_, step) => [along(fromX, x, step), along(fromY, y, step)]);
      });
    });

/** Each sketch as the page has it: its lines, of which the first is the bar, and the ink of its labels. */
function sketchesOf(marks, basis = FRESH_BASIS, report = scheduleReport) {
  const { html } = pageOf(report(steelPrint(scheduleOf(marks), basis, { title: 'Bars' })));
  return [...html.matchAll(/<svg width="(.+?)" height="(.+?)" font-size="(.+?)"(.*?)<\/svg>/g)].map((svg) => {
    const [width, height, font] = svg.slice(1, 4).map(Number);
    const lines = [...svg[4].matchAll(/ d="(.+?)".*?stroke-width="(.+?)"/g)].map(([, d, thickness]) => ({
      points: pointsOn(d),
      thickness: Number(thickness),
    }));
    const labels = [...svg[4].matchAll(/<text x="(.+?)" y="(.+?)".*?>(.*?)</g)].map(([, x, y, escaped]) => {
      const text = escaped.replace(/&quot;/g, '"').replace(/&#39;/g, "'");
      const half = ([...text].reduce((sum, letter) => sum + advanceOf(letter), 0) * font) / 2;
      return { text, left: +x - half, right: +x + half, top: y - 0.72 * font, bottom: +y };
    });
    return { width, height, font, lines, labels };
  });
}

function faultsOf({ width, height, font, lines, labels }) {
  return labels.flatMap((label, at) => {
    const { text, left, right, top, bottom } = label;
    const struck = lines.some(({ points, thickness }) => {
      const gap = thickness / 2 + 0.75;
      return points.some(([x, y]) => x > left - gap && x < right + gap && y > top - gap && y < bottom + gap);
    });
    // Labels that stand less than half an em apart read as one.
    const meets = (other) =>
      left < other.right + font / 2 &&
      other.left < right + font / 2 &&
      top < other.bottom + 1 &&
      other.top < bottom + 1;
    return [
      struck && `${text} touches a line`,
      labels.slice(at + 1).some(meets) && `${text} touches a label`,
      (left < 0 || top < 0 || right > width || bottom > height) && `${text} is cut off`,
    ].filter(Boolean);
  });
}

function markWith(code, sizes, more = {}) {
  const texts = Object.entries(sizes).map(([key, mm]) => [key, code === '77' && key === 'C' ? mm : `${mm} mm`]);
  return { code, size: '8 mm', each: 1, ...Object.fromEntries(texts), ...more };
}

/** Marks of a shape with each size from a third of its sample to four times it, less those that cannot be bent. */
function randomMarks({ code, sample }) {
  const hook = fc.constantFrom(0, 0, 90, 135, 180);
  const free = Array.from({ length: 16 }, (_, at) => [
    ['ABCDEFGHIJKLMNOP'[at], fc.integer({ min: 200, max: 1500 }).map((mm) => `${mm} mm`)],
    [`turn${at + 1}`, fc.integer({ min: 20, max: 150 })],
    [`hand${at + 1}`, fc.constantFrom('left', 'right')],
  ]).flat();
  const more = code === FREE_SHAPE.code ? { legs: fc.integer({ min: 2, max: 16 }), ...Object.fromEntries(free) } : {};
  const sizes = Object.entries(sample).map(([key, mm]) => [key, fc.integer({ min: Math.ceil(mm / 3), max: 4 * mm })]);
  const marks = fc
    .tuple(fc.record(Object.fromEntries(sizes)), fc.record({ hookStart: hook, hookEnd: hook, ...more }))
    .map(([mm, rest]) => {
      const A = code === '56' ? Math.round(mm.C + Math.sqrt(Math.max(0, mm.D ** 2 - mm.B ** 2))) : mm.A;
      return markWith(code, { ...mm, A }, rest);
    })
    .filter((mark) => Boolean(markOf(mark).whole));
  return fc.sample(marks, { seed: 8666, numRuns: 20, unbiased: true });
}

const sampleOf = (code) => markWith(code, findShape(code).sample);
const textsOf = ({ labels }) => labels.map(({ text }) => text).sort();

function extentOf({ lines: [{ points }] }) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

describe.each(Object.keys(BASES))('printed in %s units', (system) => {
  it.each(SHAPE_CODES.map(({ code }) => code))('no label of code %s touches a line or another label', (code) => {
    const marks = [sampleOf(code), ...randomMarks(findShape(code))];
    for (const report of Object.values(REPORTS)) {
      const sketches = sketchesOf(marks, BASES[system], report);
      expect(sketches.length).toBeGreaterThanOrEqual(marks.length);
      expect(sketches.flatMap(faultsOf)).toEqual([]);
    }
  });

  it('each code’s sample labels every size but a link’s hook', () => {
    const coded = SHAPE_CODES.filter((shape) => shape !== FREE_SHAPE);
    const counts = coded.map(({ code }) => [code, sketchesOf([sampleOf(code)], BASES[system])[0].labels.length]);
    expect(counts).toEqual(
      coded.map(({ code, sample, link, form }) => [
        code,
        Object.keys(sample).length - (link && form === 'bent' ? 1 : 0),
      ]),
    );
  });
});

it.each([
  ['14', ['1,300', '560', '800']],
  ['36', ['1,000', '450', '480', '700', '700']],
  ['44', ['450', '450', '600', '600', '800']],
  ['77', ['110', '4 turns', '600']],
])('shows the sizes of code %s, which have room', (code, texts) =>
  expect(textsOf(sketchesOf([sampleOf(code)])[0])).toEqual(texts),
);

it('shows the letters where the sizes have no room', () =>
  expect(textsOf(sketchesOf([sampleOf('64')], IMPERIAL)[0])).toEqual(['A', 'B', 'C', 'D', 'E', 'F']));

it('puts no letter beyond another leg', () => {
  // The short leg D stands close to the right of the long leg B.
  const [sketch] = sketchesOf([markWith('44', { A: 150, B: 1500, C: 400, D: 250, E: 700 })]);
  const { top, bottom } = extentOf(sketch);
  const [legB] = sketch.lines[0].points.find(([, y]) => y > (top + bottom) / 2);
  expect(sketch.labels.filter(({ text, left }) => ['D', '250'].includes(text) && left < legB)).toEqual([]);
});

it('lists on a tag the sizes of a sketch that shows letters', () => {
  const print = steelPrint(scheduleOf([sampleOf('64')]), IMPERIAL, { title: 'Bars' });
  expect(pageOf(bundleTagsReport(print)).html).toMatch(/>A<\/text>.*A\s1&#39;\s3\s3\/4&quot;/);
});

it.each(Object.keys(REPORTS))('lays both pieces of a lapped U level across the %s', (name) => {
  const u = { code: '21', size: '16 mm', A: 400, B: 14000, C: 400, hookStart: 135, hookEnd: 135, each: 1 };
  const shares = sketchesOf([u], FRESH_BASIS, REPORTS[name]).map((sketch) => {
    const { left, right } = extentOf(sketch);
    return (right - left) / sketch.width > 0.75;
  });
  expect(shares).toEqual([true, true]);
});

it.each(['47', '48'])('leaves the mouth of a narrow link of code %s open', (code) => {
  const [sketch] = sketchesOf([markWith(code, { A: 400, B: 180 })]);
  const { left, right, top, bottom } = extentOf(sketch);
  const upper = sketch.lines[0].points.filter(([, y]) => y < (top + bottom) / 2);
  const mouth = 2 * Math.min(...upper.map(([x]) => Math.abs(x - (left + right) / 2)));
  expect(mouth).toBeGreaterThan(3 * sketch.lines[0].thickness);
});

it('draws the hooks of a deep stirrup longer than the bar is thick', () => {
  const [sketch] = sketchesOf([markWith('52', { A: 150, B: 1100 })]);
  const { left, top } = extentOf(sketch);
  const { points, thickness } = sketch.lines[0];
  for (const [x, y] of [points[0], points.at(-1)]) expect(Math.min(x - left, y - top)).toBeGreaterThan(2 * thickness);
});
