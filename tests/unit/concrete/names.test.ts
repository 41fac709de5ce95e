// The names of members that the user has not named.
import { expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS as BASIS } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import * as edit from '@/calculators/job/editMembers';
import { nameMembers } from '@/calculators/job/memberNames';
import { stateOf } from '@/tests/support/pours';

const edited = (job, ...changes) => changes.reduce((now, change) => editJob(now, BASIS, change), job);
const add =
  (id, shape = 'beam') =>
  (job) =>
    edit.addMember(job, shape, id).value;
const copy = (id, copyId) => (job) => edit.duplicateMember(job, id, copyId).value;
const move = (id, by) => (job) => edit.moveMember(job, id, by);
const remove = (id) => (job) => edit.removeMember(job, id);
const reshape = (id, shape) => (job) => edit.setShape(job, id, shape);

const BEAMS = edited(stateOf([]), add('a'), add('b'), add('c'));

it.each([
  ['a move', [move('b', -1)], ['Beam 2', 'Beam 1', 'Beam 3']],
  ['a removal and a new member', [remove('a'), add('d')], ['Beam 2', 'Beam 3', 'Beam 4']],
  ['a copy', [copy('a', 'd')], ['Beam 1', 'Beam 4', 'Beam 2', 'Beam 3']],
  ['a copy of one that has moved', [move('c', -2), copy('c', 'd')], ['Beam 3', 'Beam 4', 'Beam 1', 'Beam 2']],
  ['another shape', [move('b', -1), reshape('b', 'slab')], ['Slab 1', 'Beam 1', 'Beam 3']],
])('stay through %s', (_, changes, names) => expect(nameMembers(edited(BEAMS, ...changes).members)).toEqual(names));

it('leave the job as it was once a move or a removal is taken back', () => {
  expect(edited(BEAMS, move('a', 1), move('a', -1))).toEqual(BEAMS);
  expect(edited(BEAMS, remove('a'), (job) => edit.insertMember(job, BEAMS.members[0], 0).value)).toEqual(BEAMS);
});

it('never change or clash, whatever is done to the others', () => {
  const shapes = fc.constantFrom('beam', 'slab');
  const steps = fc.array(fc.tuple(fc.nat(4), fc.nat(20), shapes), { maxLength: 25 });
  const run = (moves) => {
    let job = BEAMS;
    for (const [step, [kind, at, shape]] of moves.entries()) {
      const id = job.members[at % job.members.length]?.id;
      const change = [add(`n${step}`, shape), copy(id, `n${step}`), move(id, -1), remove(id), reshape(id, shape)][kind];
      const before = new Map(nameMembers(job.members).map((name, place) => [job.members[place].id, name]));
      job = edited(job, change);
      const names = nameMembers(job.members);
      expect(new Set(names).size).toBe(names.length);
      for (const [place, member] of job.members.entries())
        if (before.has(member.id) && !(kind === 4 && member.id === id))
          expect(names[place]).toBe(before.get(member.id));
    }
  };
  fc.assert(fc.property(steps, run), { seed: 19 });
});
