import { expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { describeMember } from '@/calculators/job/describeMember';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { scheduleRules } from '@/calculators/schedule/rules';
import { member, stateOf } from '../../support/pours';

it.each([
  ['slab', ['8', '6', '0.15'], {}, '8 × 6 × 0.15 m'],
  ['column', ['230', '450', '3'], {}, '230 × 450 mm × 3 m'],
  ['beam', ['3.4', '230', '450'], { span2: '3', span3: '3.7' }, '(3.4 + 3 + 3.7 m) × 230 × 450 mm'],
] as const)('lists a %s with each run of sizes under one unit', (shape, sizes, more, text) => {
  const job = stateOf([member(shape, [...sizes], more)]);
  const [sized] = sizeMembers(job, FRESH_BASIS);
  expect(describeMember(sized, undefined, scheduleRules(job, FRESH_BASIS)).sizes).toBe(text);
});
