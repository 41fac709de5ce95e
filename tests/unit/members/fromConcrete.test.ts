import { expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { COUNT } from '@/calculators/concrete/memberFields';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { readFields } from '@/calculators/fields/read';
import { prefillOf, readPrefill } from '@/calculators/members/fromConcrete';
import { runTemplate } from '@/calculators/members/runTemplate';
import { TEMPLATES } from '@/calculators/members/templates';
import { scheduleRules } from '@/calculators/schedule/rules';
import { IMPERIAL, typed } from './support';

function carried(shape, texts, basis = FRESH_BASIS) {
  const reading = readFields([...MEMBER_SHAPES[shape].fields, COUNT], typed(texts), basis);
  const { templates, entries, system } = readPrefill(JSON.stringify(prefillOf(shape, 'M7', reading)));
  const run = runTemplate(TEMPLATES[templates[0]], entries, scheduleRules({ entries: {} }, FRESH_BASIS), 'Unnamed');
  return { template: templates[0], system, name: run.member.name, ends: run.reading.texts.ends, ...run.reading.values };
}

const metres = (sizes) => Object.fromEntries(Object.entries(sizes).map(([key, size]) => [key, `${size} m`]));

it.each([
  ['slab', 'slab', { length: 4, width: 3, thickness: 0.15 }],
  ['landing', 'slab', { length: 2, width: 1, thickness: 0.15 }],
  ['beam', 'beam', { length: 4, width: 0.23, depth: 0.45 }],
  ['column', 'column', { width: 0.3, depth: 0.4, height: 3 }],
  ['roundColumn', 'roundColumn', { diameter: 0.4, height: 3 }],
  ['footing', 'footing', { length: 2, width: 1.5, depth: 0.4 }],
  ['footing', 'stripFooting', { length: 10, width: 0.6, depth: 0.3 }],
])('a concrete %s opens as a %s of the same sizes', (shape, template, sizes) => {
  expect(carried(shape, { ...metres(sizes), count: 3 })).toMatchObject({ template, name: 'M7', count: 3, ...sizes });
});

it('a sloped footing is as deep as its base', () => {
  const sizes = metres({ length: 2, width: 2, topLength: 0.5, topWidth: 0.5, baseDepth: 0.25, slopeDepth: 0.3 });
  expect(carried('slopedFooting', sizes)).toMatchObject({ template: 'footing', depth: 0.25 });
});

// A 12 mm bar needs an end leg of 125 mm. Covers of 50 and the lower layer take 112 mm of the depth.
it.each([
  [0.15, 'straight'],
  [0.23, 'straight'],
  [0.24, 'bent'],
])('a footing %s m deep starts with %s ends', (depth, ends) => {
  expect(carried('footing', metres({ length: 2, width: 2, depth })).ends).toBe(ends);
});

it('bare digits keep the unit of their own field', () => {
  const slab = carried('slab', { length: 10, width: 10, thickness: 4 }, IMPERIAL);
  expect(slab).toMatchObject({ system: 'imperial', length: expect.closeTo(3.048), thickness: expect.closeTo(0.1016) });
});

it.each([undefined, '{', '[]', '{"templates":["roof"],"entries":{},"system":"metric"}'])(
  'a link with %s fills nothing in',
  (json) => {
    expect(readPrefill(json)).toBeUndefined();
  },
);
