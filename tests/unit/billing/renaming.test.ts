import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { customCalculator } from '@/calculators/custom';
import { customForm, customOf, draftOf } from '@/calculators/custom/editing';
import { runForm } from '@/calculators/runForm';
import { add, edit, EMPTY, entries, rows } from './goods';

const FENCE = {
  id: 'fence',
  name: 'Fence',
  variables: [{ name: 'run', unit: 'm' }],
  formulas: [
    { label: 'Rails', expr: 'run * 2', unit: 'm' },
    { label: 'Wire', expr: 'run * 3', unit: 'm' },
  ],
};

/** Saves the calculator from its editor. `change` is given the formulas' rows, and answers with rows and texts. */
function revise(custom, change) {
  const first = draftOf(custom);
  const { formulas = first.formulas, ...texts } = change(first.formulas);
  const draft = { ...first, formulas, entries: { ...first.entries, ...entries(texts) } };
  return customOf(custom.id, draft, customForm(draft, FRESH_BASIS).reading);
}

/** For a run of 10 m. */
const bill = (project, custom) =>
  add(
    project,
    runForm(customCalculator(custom), { entries: entries({ 'variable:run': '10' }) }, FRESH_BASIS).outcome.lines,
  );

describe('a custom result’s line', () => {
  const edited = edit(bill(EMPTY, FENCE), 0, { description: 'Oak rails', quantity: '25', rate: '4' });
  const billed = edit(edited, 1, { rate: '1' });
  const [RAILS, WIRE] = [
    ['Oak rails', 25, 'm', 4],
    ['Wire', 30, 'm', 1],
  ];
  const after = (...changes) => rows(bill(billed, changes.reduce(revise, FENCE)));

  it('keeps its rate and edits through any number of new labels', () =>
    expect(
      after(
        ([rails]) => ({ [`${rails}:label`]: 'Rail' }),
        ([rails, wire]) => ({ [`${rails}:label`]: 'Top rail', [`${wire}:label`]: 'Strand' }),
      ),
    ).toEqual([RAILS, ['Strand', 30, 'm', 1]]));

  it('stays with its formula when labels are swapped', () =>
    expect(after(([rails, wire]) => ({ [`${rails}:label`]: 'Wire', [`${wire}:label`]: 'Rails' }))).toEqual([
      RAILS,
      ['Rails', 30, 'm', 1],
    ]));

  it('stays with its formula when they are reordered', () =>
    expect(after(([rails, wire]) => ({ formulas: [wire, rails] }))).toEqual([RAILS, WIRE]));

  it('goes with its formula, and not to a new one in its place and under its label', () => {
    const added = { 'new:label': 'Rails', 'new:expr': 'run', 'new:unit': 'm' };
    expect(after(([, wire]) => ({ formulas: ['new', wire], ...added }))).toEqual([WIRE, ['Rails', 10, 'm', 0]]);
  });

  it('keeps its rate when it goes by the calculator’s name, and that changes', () => {
    const unnamed = { ...FENCE, formulas: [{ label: 'Result', expr: 'run', unit: 'm' }] };
    const priced = edit(bill(EMPTY, unnamed), 0, { rate: '4' });
    expect(rows(bill(priced, { ...unnamed, name: 'Hedge' }))).toEqual([['Hedge', 10, 'm', 4]]);
  });
});

it('stores a calculator as it was when nothing in it is changed', () =>
  expect(revise(FENCE, () => ({}))).toEqual(FENCE));
