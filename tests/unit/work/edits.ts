// Each edit changes a plan in place, and gives the app's own edit for the same step. It gives none where it cannot apply.
import { expect } from '@jest/globals';
import { changeOption } from '@/calculators/concrete/changeOption';
import * as members from '@/calculators/job/editMembers';
import { switchJob } from '@/calculators/job/switchJob';
import { enterBars, removeBars } from '@/calculators/members/edit';
import { addMark, changeMark, removeMark } from '@/calculators/schedule/editMarks';
import { takeoffOf } from '@/calculators/work/kinds';
import { importSchedule } from '@/tests/support/imports';
import { must } from '@/tests/unit/storage/phone';
import { CHOICES, choose, chooseBars, planMember, SHAPES } from './plans';
import { entriesOf } from './user';

const typeInto = (id, texts) => (job) =>
  Object.entries(entriesOf(texts)).reduce((now, [key, entry]) => members.setMemberEntry(now, id, key, entry), job);

function oneOf(choices, pick, basis) {
  const key = pick(Object.keys(choices));
  return choose({ [key]: choices[key] }, pick, basis);
}

const placeOf = (job, { id }, at) => ({ memberId: id, markId: members.findMember(job, id).marks[at].id });

export const JOB_EDITS = {
  resize({ member, pick, basis }) {
    const texts = oneOf({ ...CHOICES[member.shape], ...CHOICES.member }, pick, basis);
    Object.assign(member.typed, texts);
    return typeInto(member.id, texts);
  },
  addMember({ plan, pick, basis, id }) {
    const shape = pick(SHAPES);
    const texts = choose(CHOICES[shape], pick, basis);
    plan.members.push(planMember(id, shape, texts));
    return (job) => typeInto(id, texts)(must(members.addMember(job, shape, id)));
  },
  duplicateMember({ plan, member, id }) {
    const copy = { ...structuredClone(member), id };
    if (copy.typed.name) copy.typed.name += ' copy';
    plan.members.splice(plan.members.indexOf(member) + 1, 0, copy);
    return (job) => members.duplicateMember(job, member.id, id);
  },
  moveMember({ plan, member }) {
    const at = plan.members.indexOf(member);
    if (at === 0) return undefined;
    plan.members.splice(at - 1, 2, member, plan.members[at - 1]);
    return (job) => members.moveMember(job, member.id, -1);
  },
  removeMember({ plan, member, work }) {
    const at = plan.members.indexOf(member);
    if (plan.members.length === 1) return undefined;
    plan.members.splice(at, 1);
    return (job) => {
      work.removed = { planned: member, member: members.findMember(job, member.id), at };
      return members.removeMember(job, member.id);
    };
  },
  undoRemove({ plan, work }) {
    const { planned, member, at } = work.removed ?? {};
    if (!planned) return undefined;
    work.removed = undefined;
    plan.members.splice(at, 0, planned);
    return (job) => members.insertMember(job, member, at);
  },
  followSlab({ plan, pick }) {
    const [under, slabs] = [/beam|column/, /slab/].map((kind) => plan.members.filter(({ shape }) => kind.test(shape)));
    if (!under.length || !slabs.length) return undefined;
    const [member, texts] = [pick(under), { slabFrom: pick(slabs).id }];
    Object.assign(member.typed, texts);
    return typeInto(member.id, texts);
  },
  addVoid({ member, pick, basis, id }) {
    if (member.shape !== 'slab' || member.voids.length > 1) return undefined;
    const typed = choose(CHOICES.void, pick, basis);
    member.voids.push({ id, typed });
    const fill = (opening) => ({ ...opening, entries: entriesOf(typed) });
    return (job) => members.changeVoid(must(members.addVoid(job, member.id, id)), member.id, id, fill);
  },
  removeVoid({ member }) {
    const gone = member.voids.shift();
    return gone && ((job) => members.removeVoid(job, member.id, gone.id));
  },
  reinforce({ member, pick, basis }) {
    if (!member.shape) return undefined;
    const bars = (member.bars = chooseBars(member.shape, pick, basis));
    return (job) => enterBars(job, member.id, entriesOf(bars));
  },
  removeBars({ member, plan, id }) {
    member.bars = undefined;
    // Bars that are added later are other marks, so these numbers are noted under keys that no mark has.
    const retired = ([key, number]) => [key.startsWith(`${member.id} set `) ? `${id} ${key}` : key, number];
    plan.numbers = Object.fromEntries(Object.entries(plan.numbers).map(retired));
    return (job) => removeBars(job, member.id);
  },
  addMark({ member, pick, basis, id }) {
    const texts = choose(CHOICES.mark, pick, basis);
    member.marks.push(texts);
    return (job) => addMark(job, members.findMember(job, member.id), { id, entries: entriesOf(texts) });
  },
  changeMark({ member, pick, basis }) {
    if (!member.marks.length) return undefined;
    const texts = oneOf(CHOICES.mark, pick, basis);
    Object.assign(member.marks[0], texts);
    return (job, own) => changeMark(job, own, placeOf(job, member, 0), (now) => ({ ...now, ...entriesOf(texts) }));
  },
  removeMark({ plan, member }) {
    const goesToo = !member.shape && member.marks.length === 1 && !Object.values(member.typed).some(Boolean);
    if (goesToo && plan.members.length === 1) return undefined;
    if (goesToo) plan.members.splice(plan.members.indexOf(member), 1);
    return member.marks.pop() && ((job) => removeMark(job, placeOf(job, member, member.marks.length)));
  },
  importSchedule({ plan, pick }) {
    const [name, each, mm] = [pick(['', '', 'Lintel']), pick(['3', '8']), pick(['1800', '15000'])];
    const file = `Member,Size,Qty,Shape code,Length (mm)\n${name},H12,${each},00,${mm}`;
    const joined = plan.members.find(({ shape, typed }) => (typed.name ?? '') === name && (name || !shape));
    const member = joined || planMember('', undefined, name ? { name, count: '1' } : { count: '1' });
    if (!joined) plan.members.push(member);
    member.marks.push({ size: '12 mm', A: `${mm} mm`, each, ...(Number(member.typed.count) > 1 && { members: '1' }) });
    return (job, basis) => {
      const imported = importSchedule(file, { job, basis }).job;
      member.id ||= imported.members.at(-1).id;
      return imported;
    };
  },
  /** There and back. Legs round to other steps in the other system, so only the concrete must be the same there. */
  switchUnits({ work, basis }) {
    const concreteOf = (state) => takeoffOf({ calculatorKey: work.key, state, basis }).value?.measures.concreteM3 ?? 0;
    return (job) => {
      const there = switchJob(job, basis, basis.unitSystem === 'metric' ? 'imperial' : 'metric');
      expect(concreteOf(there)).toBeCloseTo(concreteOf(job), 6);
      return switchJob(there, basis, basis.unitSystem);
    };
  },
  concreteOption({ plan, pick, basis }) {
    const [[key, text]] = Object.entries(oneOf(CHOICES.concrete, pick, basis));
    plan.concrete[key] = text;
    return (job, own) => changeOption(job, own, key, { text });
  },
  steelSetting({ plan, pick, basis }) {
    const texts = oneOf(CHOICES.steel, pick, basis);
    Object.assign(plan.steel, texts);
    return (job) => ({ ...job, steel: { ...job.steel, ...entriesOf(texts) } });
  },
};

export function editForm({ plan, work, pick, basis }) {
  const texts = oneOf(CHOICES[work.key], pick, basis);
  Object.assign(plan.typed, texts);
  return (state) => ({ ...state, entries: { ...state.entries, ...entriesOf(texts) } });
}
