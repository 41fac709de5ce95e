// What the user expects the app to hold, and the checks that it does.
import { expect } from '@jest/globals';
import { finishCuttingPlan } from '@/calculators/cutting/turns';
import { editJob } from '@/calculators/job/editJob';
import { takeoffOf } from '@/calculators/work/kinds';
import { totalsOf } from '@/functions/quote/totals';
import { typedFresh } from './plans';
import { region, type User } from './user';

export class Notebook {
  /** Each has its `basis`, and a `draft` plan, a `saved` one, or both. The latest comes first. */
  works = [];
  projects = [];
  currency: string;
  cement?: { rate: number; currency: string };
  private made = 0;

  constructor(public user: User) {
    this.currency = user.app.useSettings.getState().settings.currency;
  }

  newId = () => `id${this.made++}`;

  get decimalMark() {
    return region.decimalSeparator;
  }

  moveRegion() {
    region.decimalSeparator = this.decimalMark === '.' ? ',' : '.';
  }

  /** Most often the latest, so that one job meets many changes. */
  pickWork = (pick) => pick([this.works[0], this.works[0], pick(this.works)]);

  /** From the Calculators tab, or from its project. */
  async open({ id, key, saved }, onTile) {
    const reopened = saved && (await this.user.reopen(saved.projectId, id));
    return onTile || !saved ? this.user.tile(key, id) : reopened;
  }
}

export const planOf = ({ draft, saved }) => draft ?? saved.plan;

/** Each mark still has the first number that it was given, and no other mark has ever had it. */
export function checkNumbers({ numbers }, job) {
  for (const { id, derived, marks } of job.members) {
    const own = marks.map((mark) => [mark.id, { mark: mark.entries.mark.text }]);
    const sets = Object.entries(derived).map(([key, held]) => [`set ${key}`, held]);
    for (const [key, { mark }] of [...sets, ...own]) {
      numbers[`${id} ${key}`] ??= mark;
      expect(mark).toBe(numbers[`${id} ${key}`]);
    }
  }
  expect(new Set(Object.values(numbers)).size).toBe(Object.keys(numbers).length);
}

async function takeOffFresh({ key, basis: kept }, plan, withCutting: boolean) {
  const [basis, typed] = [structuredClone(kept), typedFresh(plan)];
  const state = plan.members ? editJob(typed, basis, (same) => same) : typed;
  const cutting = withCutting ? await finishCuttingPlan(state, basis) : undefined;
  return takeoffOf({ calculatorKey: key, state, basis }, cutting?.value);
}

/** An edit makes a new plan, so each is typed fresh only once. */
const takenOff = { plain: new WeakMap(), stock: new WeakMap() };

function freshTakeoff(work, plan, billingKey?: string) {
  const known = billingKey === 'stock' ? takenOff.stock : takenOff.plain;
  if (!known.has(plan)) known.set(plan, takeOffFresh(work, plan, billingKey === 'stock'));
  return known.get(plan);
}

async function freshLines(work) {
  const { plan, billingKey } = work.saved;
  const { billings } = (await freshTakeoff(work, plan, billingKey)).value;
  return (billings.find(({ key }) => key === billingKey) ?? billings[0]).lines;
}

/** The lines that a saved calculation should have in the bill. */
export const needsOf = async (work) =>
  work.saved.billed ? (await freshLines(work)).filter(({ key }) => !work.saved.deleted.includes(key)) : [];

const sorted = (rows) => rows.map((row) => JSON.stringify(row)).sort();

const toDigits = (value: number, digits: number) => Number(value.toPrecision(digits));

/**
 * A figure's last digits depend on the order of its sum, and on the units that its sizes have been in.
 * It is rounded twice, so that one that ends in a 5 goes the same way from either side.
 */
const toNineDigits = (data) =>
  JSON.parse(
    JSON.stringify(data, (_, value) => (typeof value === 'number' ? toDigits(toDigits(value, 12), 9) : value)),
  );

/** Mark numbers, and the order that they give, are left out, since a job that is typed fresh starts them at 1. */
const figuresOf = ({ summary, outputs, measures = {}, bars = [] }, lines) => ({
  summary,
  figures: toNineDigits([outputs, measures, lines]),
  bars: sorted(
    bars.map((bar) => [bar.shapeCode, bar.diameterMm ?? bar.barSize, bar.count, bar.segments, bar.cutLength]),
  ),
});

async function checkWork(book: Notebook, work) {
  const inputs = book.user.read(await book.open(work, false));
  const [now, fresh] = [takeoffOf(inputs), await freshTakeoff(work, planOf(work))];
  expect(now.ok).toBe(fresh.ok);
  if (now.ok) expect(figuresOf(now.value, now.value.billings)).toEqual(figuresOf(fresh.value, fresh.value.billings));
  if (planOf(work).members) checkNumbers(structuredClone(planOf(work)), inputs.state);
  if (!work.saved) return expect(inputs.saved).toBeUndefined();
  const saved = (await freshTakeoff(work, work.saved.plan)).value;
  expect(figuresOf(inputs.saved, inputs.saved.lines)).toEqual(figuresOf(saved, await freshLines(work)));
}

async function checkBill(book: Notebook, { id, currency, cementRate = 0, typedLines = [], issued = [] }) {
  const { project, calculations } = await book.user.contents(id);
  const works = book.works.filter(({ saved }) => saved?.projectId === id);
  expect(calculations.map((one) => one.id).sort()).toEqual(works.map((one) => one.id).sort());
  const lines = [...typedLines];
  for (const work of works) lines.push(...(await needsOf(work)).map((line) => ({ ...line, calculationId: work.id })));
  const rateOf = ({ kind }) => (kind === 'cement' ? cementRate : 0);
  const row = (line, rate) => [line.calculationId, line.description, line.quantity.toFixed(2), line.unit, rate];
  const rounded = (line) => ({ ...line, quantity: Math.round(line.quantity * 1000 + 1e-6) / 1000 });
  expect(sorted(project.items.map((item) => row(item, item.rate)))).toEqual(
    sorted(lines.map((line) => row(rounded(line), rateOf(line)))),
  );
  expect(project.revisions ?? []).toEqual(issued);
  const total = lines.reduce((sum, line) => sum + line.quantity * rateOf(line), 0);
  expect([project.currency, Number(totalsOf(project).total)]).toEqual([currency, total]);
}

/** The figures, marks and bills are those of the same final jobs typed fresh, and nothing else is there. */
export async function checkAll(book: Notebook) {
  const { useDrafts, useProjects } = book.user.app;
  const ids = (list) => list.map(({ id }) => id).sort();
  expect(ids(useProjects.getState().summaries)).toEqual(ids(book.projects));
  expect(ids(book.works.filter(({ draft }) => draft))).toEqual(
    expect.arrayContaining(ids(useDrafts.getState().drafts)),
  );
  for (const work of book.works) await checkWork(book, work);
  for (const project of book.projects) await checkBill(book, project);
}
