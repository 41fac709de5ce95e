import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { catalogue, findCalculator } from '@/calculators/catalogue';
import { customCalculator } from '@/calculators/custom';
import { switchSystem } from '@/calculators/fields/entries';
import { figureText } from '@/calculators/figures';
import { formDoubts, formFields, formTakeoff, runForm } from '@/calculators/runForm';
import { quantityWithUnit } from '@/functions/measure/format';
import { run } from './running';

function takeoff(key, typed) {
  const done = run(key, typed);
  return formTakeoff(findCalculator(key), done, done.outcome);
}

describe('doubts', () => {
  it.each([
    ['earthwork', { length: 10, width: 600, depth: 1 }, 'Check width', '600 mm'],
    ['shapes', { length: 4, width: 3, depth: 0.15 }, 'Check depth', '0.15 m'],
    ['plaster', { length: 4, height: 3, thickness: 0.012 }, 'Check thickness', '0.012 m'],
    ['barWeight', { length: 6000 }, 'Check length', '6,000 mm'],
    ['wall', { length: 3, height: 2.7, doors: 4 }, 'Check doors', undefined],
    ['room', { length: 2, width: 2, height: 2.7, doors: 1, windows: 7 }, 'Check windows', undefined],
    ['staircase', { rise: 180, tread: 240, width: '1 m', waist: 150, steps: 150 }, 'Check steps', undefined],
    ['tube', { diameter: 300, length: 2, mix: '1:15:3' }, 'Check mix ratio', '1:1.5:3'],
  ])('%s asks about %j', (key, typed, caution, cure) => {
    const { doubts } = takeoff(key, typed);
    expect(doubts.map((doubt) => [doubt.caution, doubt.cure?.label])).toEqual([[caution, cure]]);
  });

  it('a cure changes the result, and ends the doubt', () => {
    const calculator = findCalculator('earthwork');
    const state = { entries: { length: { text: '10' }, width: { text: '600' }, depth: { text: '1' } } };
    const [{ cure }] = formDoubts(runForm(calculator, state, FRESH_BASIS));
    const cured = runForm(calculator, cure.apply(state), FRESH_BASIS);
    expect([cured.outcome.headline.value, formDoubts(cured)]).toEqual([6, []]);
  });

  it('every size of every form, under each choice, has a likely range', () => {
    const forms = catalogue().filter(({ screen }) => screen === 'form');
    const unguarded = forms.flatMap((form) => {
      const fieldsAt = (entries) => formFields(form, { entries: { doors: { text: '1' }, ...entries } }, FRESH_BASIS);
      const choices = fieldsAt({}).flatMap(({ key, options = [] }) =>
        options.map(({ value }) => ({ [key]: { text: value } })),
      );
      const fields = [{}, ...choices].flatMap(fieldsAt);
      return fields.filter(({ kind, likely }) => kind === 'measure' && !likely).map(({ key }) => `${form.key} ${key}`);
    });
    expect(unguarded).toEqual([]);
  });
});

it('no two calculators share the key that saved work finds them by', () => {
  const keys = catalogue().map(({ key }) => key);
  expect(keys).toEqual([...new Set(keys)]);
});

it('a stored choice that no longer exists is an error on its field', () => {
  const { outcome, reading } = run('wall', { length: 5, height: 2, mortar: 9 });
  expect([outcome, reading.fields.mortar.error]).toEqual([undefined, '“9” is not offered. Choose again.']);
});

it('a switch of units reaches the sizes of a shape that is not on show', () => {
  const shapes = findCalculator('shapes');
  const circle = { shape: { text: 'circle' }, length: { text: '3.048', unit: 'm' }, width: { text: '4+', unit: 'm' } };
  const switched = switchSystem(formFields(shapes, { entries: circle }, FRESH_BASIS), circle, FRESH_BASIS, 'imperial');
  const entries = { ...switched, shape: { text: 'rectangle' } };
  const { length, width } = runForm(shapes, { entries, system: 'imperial' }, FRESH_BASIS).reading.fields;
  expect(length).toMatchObject({ entry: { text: '10', unit: 'ft' }, units: ['ft', 'in'] });
  expect(width.entry).toEqual({ text: '4+', unit: 'ft' });
});

describe('wording', () => {
  it.each([
    ['wall', { length: 5, height: 2 }, 'Wall 5 m × 2 m', 'Masonry 500 bricks'],
    ['flooring', { length: 3, width: 3, tileLength: 600, tileWidth: 600 }, 'Flooring 3 m × 3 m', 'Flooring 25 tiles'],
    ['gutter', { length: 25 }, 'Gutter 25 m', 'Downspouts 3'],
    ['converter', { category: 'mass', value: 50, to: 'bag' }, '50 kg in bags', 'Result 1 bag'],
  ])('of %s', (key, typed, title, summary) => expect(takeoff(key, typed)).toMatchObject({ title, summary }));

  it.each([
    [12, 'bag', '12 bags'],
    [1, 'bag', '1 bag'],
    [40, '25kg Bags', '40 × 25kg Bags'],
    [0.792, 'm³', '0.792 m³'],
    [12, 'nos', '12 nos'],
  ])('of %d %s', (quantity, unit, text) => expect(quantityWithUnit(quantity, unit, '.')).toBe(text));

  it('never gives a negative gap', () =>
    expect(run('lapSpacing', { width: 100, cover: 40, count: 6 }).problem).toMatch(
      /they leave no gap, and the minimum/,
    ));
});

describe('a custom calculator', () => {
  const formulas = [
    { label: 'Share', expr: 'a/(b-4)', unit: 'm' },
    { label: 'Offcut', expr: 'a-b', unit: 'm' },
  ];
  const calculator = customCalculator({
    id: 'c',
    name: 'Cuts',
    variables: [
      { name: 'a', unit: '' },
      { name: 'b', unit: '' },
    ],
    formulas,
  });
  const at = (a, b) =>
    runForm(calculator, { entries: { 'variable:a': { text: a }, 'variable:b': { text: b } } }, FRESH_BASIS);

  it('shows its other results while one is undefined', () => {
    const { problem, figures, outcome } = at('9', '4');
    expect([problem, outcome]).toEqual(['Result undefined', undefined]);
    expect(figures.map(figureText)).toEqual(['Result undefined', '5 m']);
  });

  it('says that a negative result has no line', () => {
    const done = at('2', '5');
    expect(formTakeoff(calculator, done, done.outcome)).toMatchObject({
      warning: 'Offcut is negative, so it has no line in a BOQ.',
      billings: [{ lines: [{ description: 'Share', quantity: 2 }] }],
    });
  });
});
