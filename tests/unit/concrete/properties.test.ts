import { expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { workingOf } from '@/calculators/concrete/working';
import { switchJob } from '@/calculators/job/switchJob';
import { BUYING_UNITS } from '@/data/concreteSupply';
import { SHAPE_KEYS } from '@/types/pour';
import { IMPERIAL, member, pour, run, stateOf, values } from '@/tests/support/pours';

const check = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 60 });
const close = (a, b, digits = 9) => expect(a / b).toBeCloseTo(1, digits);

const part = fc.integer({ min: 1, max: 40 }).map((quarters) => quarters / 4);
const mix = fc.tuple(part, part, part).map((parts) => parts.join(':'));
const options = fc.record({ mix, wastage: fc.nat(25).map(String) });

/** Sizes in whole inches, largest first, so that a sloped footing's top fits its base. */
const drafts = fc.array(
  fc.record({
    shape: fc.constantFrom(...SHAPE_KEYS),
    inches: fc
      .array(fc.integer({ min: 2, max: 300 }), { minLength: 6, maxLength: 6 })
      .map((all) => all.sort((a, b) => b - a)),
    count: fc.integer({ min: 2, max: 30 }),
    mix: fc.oneof(fc.constant(''), mix),
  }),
  { minLength: 1, maxLength: 6 },
);

const inMm = (inches) => ({ text: (inches * 25.4).toFixed(1), unit: 'mm' });
const inFeet = (inches) => ({ text: `${Math.floor(inches / 12)}' ${inches % 12}"`, unit: 'ft' });

function typed({ shape, inches, count, mix: own }, write = inMm) {
  // A thickened edge is deeper than its slab, and leaves room in the middle.
  if (shape === 'thickenedSlab')
    inches = [...inches.slice(0, 2).map((side) => 5 * side), inches[5], inches[4], inches[3] + 1];
  const sizes = MEMBER_SHAPES[shape].fields.map(({ kind }, at) =>
    kind === 'count' ? String(inches[at]) : write(inches[at]),
  );
  return member(shape, sizes, { count: String(count), mix: own });
}

function expectSameTotals(a, b) {
  const [first, second] = [values(a), values(b)];
  expect(Object.keys(second)).toEqual(Object.keys(first));
  for (const key of Object.keys(first)) close(first[key], second[key]);
}

it('agrees between metric and imperial entry', () =>
  check(drafts, options, (all, chosen) => {
    const metric = pour(
      all.map((one) => typed(one)),
      chosen,
    );
    const inImperial = all.map((one) => typed(one, inFeet));
    expectSameTotals(metric, pour(inImperial, chosen));
    const imperial = values(pour(inImperial, chosen, IMPERIAL));
    expect(imperial.bags).toBe(values(metric).bags);
    close(imperial.sand * 0.9144 ** 3, values(metric).sand);
  }));

it('keeps every size through a switch of units and back', () =>
  check(drafts, (all) => {
    const state = stateOf(all.map((one) => typed(one)));
    const there = switchJob(state, FRESH_BASIS, 'imperial');
    close(run(there).total.wetM3, run(state).total.wetM3);
    expectSameTotals(run(state), run(switchJob(there, IMPERIAL, 'metric')));
  }));

it.each(['site', 'readyMix', 'premix'])('changes no total when a member is split in two (%s)', (supply) =>
  check(drafts, options, fc.integer({ min: 1, max: 99 }), ([first, ...rest], chosen, cut) => {
    const others = rest.map((one) => typed(one));
    const bed = (mm) => member('slab', [`${mm}mm`, '3.7', '0.13']);
    const whole = pour([typed(first), bed(5000), ...others], { ...chosen, supply });
    const halves = [
      typed({ ...first, count: 1 }),
      bed(50 * cut),
      ...others,
      bed(5000 - 50 * cut),
      typed({ ...first, count: first.count - 1 }),
    ];
    expectSameTotals(whole, pour(halves, { ...chosen, supply }));
  }),
);

it('has parts that add up to the dry volume', () =>
  check(drafts, options, (all, chosen) => {
    const { wet, dry, cement, sand, gravel } = values(
      pour(
        all.map((one) => typed(one)),
        chosen,
      ),
    );
    close(cement + sand + gravel, dry);
    close(dry, wet * 1.54 * (1 + chosen.wastage / 100));
  }));

/** Works a printed sum as a checking engineer would, with its units struck out. */
function workedOut(sum) {
  const arithmetic = sum
    .replace(/ \([\d.,]+ yd³\)| (kg\/m³|[a-z]+[²³]?)|,/g, '')
    .replace(
      /[×÷−π√²%]/g,
      (sign) => ({ '×': '*', '÷': '/', '−': '-', π: 'Math.PI', '√': 'Math.sqrt', '²': '**2', '%': '/100' })[sign],
    );
  return new Function(`return ${arithmetic}`)();
}

it.each([
  ['metric', FRESH_BASIS],
  ['imperial', IMPERIAL],
])('prints %s working whose sums give their results', (_, basis) =>
  check(
    drafts,
    options,
    fc.constantFrom('site', 'site', 'readyMix', 'premix'),
    fc.constantFrom('0', '25'),
    fc.constantFrom(...BUYING_UNITS.map(({ value }) => value)),
    (all, chosen, supply, bulking, unit) => {
      const steps = workingOf(
        pour(
          all.map((one) => typed(one)),
          { ...chosen, supply, formwork: 'yes', bulking, [`buyingUnit:${basis.unitSystem}`]: unit },
          basis,
        ),
      ).flatMap((group) => group.steps);
      const sums = steps.filter(({ sum, label }) => sum && label !== 'Order');
      expect(sums.length).toBeGreaterThan(all.length + 2);
      for (const { sum, result } of sums) {
        const [left, right = result] = sum.split(' = ');
        close(workedOut(left), Number(right.split(' ')[0].replace(/,/g, '')), 3);
      }
    },
  ),
);
