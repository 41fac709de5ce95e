// Marks that are added to a saved job and removed again.
import { expect, it } from '@jest/globals';
import { duplicateMember, insertMember, removeMember } from '@/calculators/job/editMembers';
import { enterBars, removeBars } from '@/calculators/members/edit';
import { addMark, removeMark } from '@/calculators/schedule/editMarks';
import { entriesOf, User } from './user';

const MAT = entriesOf({ lengthwise: '10@150', crosswise: '8@200' });

const duplicate = (job) => duplicateMember(job, 'first', 'copy');
const removeCopy = (job) => removeMember(job, 'copy');

/** A saved slab whose two layers of bars are marks 01 and 02, and a second slab with no steel. */
async function savedSlabs() {
  const user = await User.start();
  const work = user.tile('slab');
  user.type(work, { length: '4', width: '3', thickness: '0.15' });
  user.edit(work, (job) => duplicateMember(job, 'first', 'bare'));
  user.edit(work, (job) => enterBars(job, 'first', MAT));
  const { projectId } = await user.save(work, 'boq', { to: 'new', name: 'Garage' });
  const edit = async (...changes) => {
    await user.contents(projectId);
    for (const change of changes) user.edit(work, change);
    await user.app.flushPending();
    await user.contents(projectId);
  };
  const member = (id) => user.read(work).state.members.find((one) => one.id === id);
  const numbers = (id) => Object.values(member(id).derived).map(({ mark }) => mark);
  return { user, work, projectId, edit, member, numbers, isEdited: () => user.app.findDraft(work.id) !== undefined };
}

it.each([
  ['a copy of a member', duplicate, removeCopy, ['05', '06']],
  ['a member’s bars', (job) => enterBars(job, 'bare', MAT), (job) => removeBars(job, 'bare'), ['05', '06']],
  [
    'a typed mark',
    (job) => addMark(job, job.members[0], { id: 'own', entries: entriesOf({ A: '900', each: '2' }) }),
    (job) => removeMark(job, { memberId: 'first', markId: 'own' }),
    ['04', '05'],
  ],
])('leave it saved, and their numbers are not given again: %s', async (_, add, remove, next) => {
  const { user, edit, numbers, isEdited } = await savedSlabs();
  await edit(add);
  expect(isEdited()).toBe(true);
  await edit(remove);
  expect(isEdited()).toBe(false);
  await user.restart();
  expect(isEdited()).toBe(false);
  await edit(duplicate);
  expect([numbers('first'), numbers('copy')]).toEqual([['01', '02'], next]);
});

it.each([false, true])('stay spoken for when the changes are discarded (project closed: %s)', async (closed) => {
  const { user, work, edit, member, numbers, isEdited } = await savedSlabs();
  await edit(duplicate);
  if (closed) await user.restart();
  user.app.discardWork(work);
  await edit();
  await user.restart();
  await edit();
  expect([isEdited(), member('copy')]).toEqual([false, undefined]);
  await edit(duplicate);
  expect(numbers('copy')).toEqual(['05', '06']);
});

it('come back with their numbers when a discard is undone', async () => {
  const { user, work, edit, numbers } = await savedSlabs();
  await edit(duplicate);
  const undo = user.app.discardWork(work);
  await edit();
  undo();
  await edit((job) => duplicateMember(job, 'first', 'third'));
  expect([...numbers('copy'), ...numbers('third')]).toEqual(['03', '04', '05', '06']);
});

it('are all that a discard writes: without any, the project is not touched', async () => {
  const { user, work, projectId, edit } = await savedSlabs();
  const before = await user.contents(projectId);
  user.type(work, { length: '5' });
  user.app.discardWork(work);
  await edit();
  await user.restart();
  expect(await user.contents(projectId)).toEqual(before);
});

it('leave any other change unsaved', async () => {
  const { edit, isEdited } = await savedSlabs();
  await edit(duplicate, (job) => ({ ...job, steel: entriesOf({ lap: '57' }) }), removeCopy);
  expect(isEdited()).toBe(true);
});

it('come back with their numbers when Undo is tapped before the write ends', async () => {
  const { edit, member, numbers, isEdited } = await savedSlabs();
  await edit(duplicate);
  const copy = member('copy');
  await edit(removeCopy, (job) => insertMember(job, copy));
  expect([isEdited(), numbers('copy')]).toEqual([true, ['03', '04']]);
});

it('stay spoken for when the write fails', async () => {
  const { user, edit, numbers, isEdited } = await savedSlabs();
  await edit(duplicate);
  user.app.disk.fault = { at: user.app.disk.steps, mode: 'fail' };
  await edit(removeCopy);
  expect(isEdited()).toBe(true);
  await edit(duplicate);
  expect(numbers('copy')).toEqual(['05', '06']);
});
