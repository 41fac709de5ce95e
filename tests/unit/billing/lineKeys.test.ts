import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS, inSystem } from '@/calculators/basis';
import { catalogue, findCalculator } from '@/calculators/catalogue';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { finishCuttingPlan } from '@/calculators/cutting/turns';
import { switchSystem } from '@/calculators/fields/entries';
import { editJob } from '@/calculators/job/editJob';
import { emptyMember } from '@/calculators/job/freshJob';
import { switchJob } from '@/calculators/job/switchJob';
import { formFields } from '@/calculators/runForm';
import { addMark } from '@/calculators/schedule/editMarks';
import { freshState, ownBasis, takeoffOf } from '@/calculators/work/kinds';
import { goodsOfLine, rateKey } from '@/functions/billing/goods';
import { keyNow } from '@/services/format1/lineKeys';
import { entriesOf } from '@/tests/support/pours';
import { must } from '@/tests/unit/storage/phone';

const FENCE = {
  id: 'fence',
  name: 'Fence',
  variables: [{ name: 'run', unit: 'm' }],
  formulas: [{ label: 'Rails', expr: 'run * 2', unit: 'm' }],
};

const ROOM = { length: '5.5 m', width: '4 m', height: '3 m' };
const PIT = { length: '3.5 m', width: '2 m', depth: '0.5 m' };
const OWN_UNIT = { unit: 'other', unitLength: '12.5 in', unitWidth: '112.5 mm', unitHeight: '2 1/4 in' };

/** What is typed into each form that bills. 12.5 in is 317.5 mm, and may round either way. */
const FORMS = {
  barWeight: [{ length: '10.5 m' }],
  plaster: [ROOM],
  paint: [ROOM],
  flooring: [
    { ...ROOM, tileLength: '600', tileWidth: '297.5' },
    { ...ROOM, tileLength: '12.5 in', tileWidth: '2.5 in' },
  ],
  earthwork: [PIT, { ...PIT, work: 'fill' }],
  tank: [PIT],
  wall: [ROOM, { ...ROOM, ...OWN_UNIT, thickness: '112.5 mm' }],
  staircase: [{ steps: '10', rise: '180 mm', tread: '240 mm', width: '1.2 m', waist: '150 mm' }],
  padOrStrip: [PIT],
  gutter: [{ length: '25.5 m' }, { length: '25.5 m', height: '3 m' }],
  tube: [{ length: '2.5 m', diameter: '1000 mm', bore: '800 mm' }],
  houseCost: [{ area: '100.5', 'houseRate:standard:m2': '900', 'houseRate:standard:ft2': '90' }],
  'custom-fence': [{ 'variable:run': '20.5' }],
};
const NO_LINES = ['lapSpacing', 'shapes', 'room', 'converter', 'feetInches'];

const SIZES = {
  length: '6.5 m',
  width: '1.2 m',
  height: '3 m',
  diameter: '1.5 m',
  depth: '450 mm',
  thickness: '150 mm',
  steps: '10',
  rise: '180 mm',
  tread: '240 mm',
  waist: '150 mm',
  baseDepth: '200 mm',
  edgeDepth: '400 mm',
  topLength: '500 mm',
  topWidth: '500 mm',
  edgeWidth: '300 mm',
  slopeDepth: '200 mm',
};
const LAID = { base: 'yes', membrane: 'yes', mesh: 'yes', sheetWidth: '62.5 in', meshType: 'A142' };
const BARS = {
  metric: { bottom: '3-16', top: '2-10', stirrups: '8@150' },
  imperial: { bottom: '3-#6', top: '2-#4', stirrups: '#3@6' },
};
const SUPPLIES = [{ formwork: 'yes' }, { supply: 'readyMix', grade: 'M7.5' }, { supply: 'premix' }];

const typedIn = (texts, { decimalMark }) =>
  entriesOf(Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, text.replace('.', decimalMark)])));

function statesOf(calculator, basis) {
  const fresh = freshState(calculator, calculator.key === 'custom-fence' ? FENCE : undefined);
  if (fresh.kind === 'form')
    return FORMS[calculator.key].map((texts) => ({ ...fresh, entries: typedIn(texts, basis) }));
  const [first = emptyMember('first')] = fresh.members;
  const sizes = first.shape ? MEMBER_SHAPES[first.shape].fields.map(({ key }) => [key, SIZES[key] ?? '']) : [];
  const member = { ...first, entries: typedIn({ ...LAID, ...Object.fromEntries(sizes) }, basis) };
  if (first.shape === 'beam') member.reinforcement = entriesOf(BARS[basis.unitSystem]);
  const marks = ['12 mm', '#5'].map((size) => ({
    id: size,
    entries: typedIn({ size, A: '2.5 m', each: '10' }, basis),
  }));
  return SUPPLIES.map((supply) => {
    const job = { ...fresh, members: [member], concrete: typedIn(supply, basis), steel: entriesOf({ wastage: '3' }) };
    return editJob(job, basis, (now) => marks.reduce((held, mark) => addMark(held, member, mark), now));
  });
}

function switched({ calculatorKey, state, basis }) {
  const own = inSystem(basis, state.system);
  const system = own.unitSystem === 'metric' ? 'imperial' : 'metric';
  if (state.kind === 'job') return { calculatorKey, basis, state: switchJob(state, basis, system) };
  const fields = formFields(findCalculator(calculatorKey, [FENCE]), state, basis);
  return {
    calculatorKey,
    basis,
    state: { ...state, system, entries: switchSystem(fields, state.entries, own, system) },
  };
}

/** In each billing, the key of each line and of its rate. */
async function keysOf(work) {
  const plan = work.state.kind === 'job' ? must(await finishCuttingPlan(work.state, ownBasis(work))) : undefined;
  const { billings } = must(takeoffOf(work, plan));
  expect(billings.length).toBe(plan ? 3 : 1);
  return billings.map(({ key, lines }) => [key, lines.map((line) => [line.key, rateKey(goodsOfLine(line))])]);
}

describe.each(['metric', 'imperial'])('the keys of work begun in %s', (unitSystem) => {
  const billed = catalogue([FENCE]).filter(({ key }) => !NO_LINES.includes(key));

  it.each(billed.map((one) => [one.key, one]))('%s: outlast a unit switch and a decimal comma', async (key, one) => {
    const worksIn = (decimalMark) => {
      const basis = { ...FRESH_BASIS, unitSystem, decimalMark };
      return statesOf(one, basis).map((state) => ({ calculatorKey: key, state, basis }));
    };
    const withComma = worksIn(',');
    for (const [at, work] of worksIn('.').entries()) {
      const keys = await keysOf(work);
      for (const other of [switched(work), switched(switched(work)), withComma[at], switched(withComma[at])])
        expect(await keysOf(other)).toEqual(keys);
    }
  });
});

describe('a key of format 1', () => {
  it('finds masonry of the user’s own size', () => {
    expect(keyNow('units:0.19367499999999999x0.1x0.0635')).toBe('units:194x100x64');
    expect(keyNow('units:ukBlock')).toBe('units:ukBlock');
  });

  it('finds a tile whose side it rounded down, and no other tile', () => {
    expect(keyNow('tiles:317x300', [{ key: 'tiles:318x300' }])).toBe('tiles:318x300');
    expect(keyNow('tiles:300x300', [{ key: 'tiles:600x300' }])).toBe('tiles:300x300');
  });
});
