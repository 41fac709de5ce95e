import { expect, it } from '@jest/globals';
import { addMember, addVoid, changeMember, duplicateMember, removeMember } from '@/calculators/concrete/edit';
import { pourTakeoff } from '@/calculators/concrete/takeoff';
import { pourStateSchema } from '@/types/pour';
import { IMPERIAL, member, run, stateOf } from '@/tests/support/pours';

const slab = (more) => member('slab', ['4', '3', '0.15'], more);

it('refuses a 501st member, however it is added', () => {
  const full = addMember(stateOf(Array.from({ length: 499 }, () => slab()))).value;
  expect(full.members).toHaveLength(500);
  for (const add of [addMember, addVoid, duplicateMember]) expect(add(full).error).toMatch(/at most 500 members/);
});

it('starts a void in the mix and thickness of its member, right after it', () => {
  const { members, editing } = addVoid(stateOf([slab({ mix: 'M20', name: 'Roof', count: '2' }), slab()])).value;
  expect(members[1]).toEqual({
    id: editing,
    shape: 'slab',
    entries: { role: { text: 'void' }, thickness: { text: '0.15' }, mix: { text: 'M20' } },
  });
});

it('duplicates under another id and name', () => {
  const [first, copy] = duplicateMember(stateOf([slab({ name: 'Roof' })])).value.members;
  expect(copy.id).not.toBe(first.id);
  expect(copy.entries).toEqual({ ...first.entries, name: { text: 'Roof copy' } });
});

it('edits the member before the one removed, and never removes the last', () => {
  const members = [slab(), slab(), slab()];
  expect(removeMember({ ...stateOf(members), editing: members[2].id }, members[2].id).editing).toBe(members[1].id);
  const alone = stateOf([members[0]]);
  expect(removeMember(alone, members[0].id)).toBe(alone);
});

it('reads again only the member that changed, and all of them when the units do', () => {
  const before = stateOf([slab(), slab(), slab()]);
  const after = changeMember(before, (own) => ({ ...own, shape: 'landing' }));
  const same = (a, b) => a.members.map((one, at) => one === b.members[at]);
  expect(same(run(before), run(after))).toEqual([false, true, true]);
  expect(same(run(before), run(before, IMPERIAL))).toEqual([false, false, false]);
});

it('saves what was typed, with its inputs and outputs', () => {
  const state = stateOf([slab()], { wastage: '5' });
  expect(pourStateSchema.parse(JSON.parse(JSON.stringify(state)))).toEqual(state);
  expect(pourTakeoff(run(state))).toMatchObject({
    title: 'Slab 4 m × 3 m × 0.15 m',
    summary: 'Wet volume 1.80 m³ · Cement 12 bags',
    inputs: { thickness: { value: 0.15, unit: 'm' }, wastage: { value: 5, unit: '%' } },
    outputs: { bags: { value: 12, unit: 'bags' } },
  });
});

const typing = (state, texts) =>
  changeMember(state, (own) => ({
    ...own,
    entries: { ...own.entries, ...Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text }])) },
  }));

it('keeps a void in the mix and on the formwork that its member is given later', () => {
  const members = [slab(), member('footing', ['5', '2', '0.5'])];
  const opened = typing(addVoid(stateOf(members, { formwork: 'yes' })).value, { length: '2', width: '1' });
  const { total } = run(typing({ ...opened, editing: members[0].id }, { mix: 'M20', support: 'suspended' }));
  // 4 × 3 less 2 × 1 is 10 m² of slab, 0.15 m thick.
  expect(total.portions.map(({ wetM3 }) => wetM3)).toEqual([expect.closeTo(1.5), expect.closeTo(5)]);
  expect(total.formwork.soffitM2).toBeCloseTo(10);
});

it('leaves a void with a mix of its own, and the void of another member', () => {
  const members = [slab(), slab({ role: 'void', mix: 'M10' }), slab(), slab({ role: 'void' })];
  const mixes = typing(stateOf(members), { mix: 'M20' }).members.map(({ entries }) => entries.mix?.text);
  expect(mixes).toEqual(['M20', 'M10', undefined, undefined]);
});

it('leaves a void with its member when that is duplicated', () => {
  const copied = duplicateMember(stateOf([slab(), slab({ role: 'void' })])).value;
  const mixes = typing(copied, { mix: 'M20' }).members.map(({ entries }) => entries.mix?.text);
  expect(mixes).toEqual([undefined, undefined, 'M20']);
});
