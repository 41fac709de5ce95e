// What a user can do. Each action works the app, and notes in the notebook what the user would now expect.
import { expect } from '@jest/globals';
import { takeoffOf } from '@/calculators/work/kinds';
import { removeItem } from '@/functions/billing/boq';
import { formatMoney } from '@/functions/billing/money';
import { setRate } from '@/functions/billing/rates';
import { quoteOf } from '@/functions/quote/quote';
import { nextLetter, withRevision } from '@/functions/quote/revisions';
import { addSection, placeCalculation } from '@/functions/quote/sections';
import { totalsOf } from '@/functions/quote/totals';
import { brandingOf } from '@/tests/support/reports';
import { handoverOf, must, restore } from '@/tests/unit/storage/phone';
import { editForm, JOB_EDITS } from './edits';
import { checkNumbers, needsOf, planOf, type Notebook } from './notebook';
import { CHOICES, choose, planMember, SHAPES } from './plans';

const savedIn = ({ works }: Notebook) => works.filter(({ saved }) => saved);

async function start(book: Notebook, pick) {
  const key = pick([...SHAPES, ...SHAPES, 'wall', 'barWeight']);
  const id = book.newId();
  const basis = structuredClone(book.user.read(book.user.tile(key, id)).basis);
  const typed = choose(CHOICES[key], pick, basis);
  const job = { members: [planMember('first', key, typed)], concrete: {}, steel: {}, numbers: {} };
  book.works.unshift({ id, key, basis, draft: SHAPES.includes(key) ? job : { typed } });
  book.user.type(book.user.tile(key, id), typed);
}

async function edit(book: Notebook, pick, name: string) {
  const work = book.pickWork(pick);
  const plan = structuredClone(planOf(work));
  const step = { work, plan, pick, basis: work.basis, id: book.newId(), member: plan.members && pick(plan.members) };
  const change = (plan.members ? JOB_EDITS[name] : editForm)(step);
  if (!change) return;
  const opening = await book.open(work, pick([true, false]));
  book.user.edit(opening, change);
  work.draft = plan;
  if (plan.members) checkNumbers(plan, book.user.read(opening).state);
}

async function store(book: Notebook, pick, intent: string) {
  const { user } = book;
  const work = book.pickWork(pick);
  const opening = await book.open(work, pick([true, false]));
  if (!takeoffOf(user.read(opening)).ok) return;
  const saving = await user.ask(opening, intent);
  if (intent === 'boq') saving.billingKey = pick(saving.takeoff.billings).key;
  const places = [...book.projects.map(({ id }) => ({ to: 'project', id })), { to: 'new', name: book.newId() }];
  const destination = work.saved && pick([1, 1, 1, 0]) ? { to: 'saved' } : pick(places);
  const preview = await user.app.previewSaving(saving, destination);
  const { id, projectId } = must(await user.app.saveWork(saving, destination));

  if (destination.to === 'new') book.projects.push({ id: projectId, currency: book.currency });
  const before = destination.to === 'saved' ? work.saved : {};
  const saved = { ...before, plan: planOf(work), projectId, billingKey: saving.billingKey };
  if (intent === 'boq') Object.assign(saved, { billed: true, deleted: [] });
  const kept = id === work.id ? work : { ...work, id };
  if (kept !== work) book.works.unshift(kept);
  for (const each of [work, kept]) Object.assign(each, { draft: undefined, removed: undefined });
  kept.saved = saved;

  const project = book.projects.find((one) => one.id === projectId);
  const usesCement = (await needsOf(kept)).some(({ kind }) => kind === 'cement');
  if (usesCement && book.cement?.currency === project.currency) project.cementRate ??= book.cement.rate;
  const { total } = totalsOf((await user.contents(projectId)).project);
  if (preview) expect(preview.split('→').at(-1)).toContain(formatMoney(total, project.currency, book.decimalMark));
}

const withSaved = (act) => async (book: Notebook, pick) => {
  if (savedIn(book).length === 0) return;
  const work = pick(savedIn(book));
  const { project, calculations } = await book.user.contents(work.saved.projectId);
  const calculation = calculations.find(({ id }) => id === work.id);
  const noted = book.projects.find(({ id }) => id === project.id);
  await act({ book, app: book.user.app, pick, work, project, calculations, calculation, noted });
};

const ON_SAVED = {
  async rename({ book, app, work, calculation }) {
    work.saved.title = book.newId();
    must(await app.renameCalculation(calculation, work.saved.title));
  },
  async duplicate({ book, app, work, calculation }) {
    const title = book.newId();
    const { id } = must(await app.duplicateCalculation(calculation, title));
    book.works.unshift({
      ...work,
      id,
      draft: undefined,
      removed: undefined,
      saved: { ...work.saved, title, billed: false },
    });
  },
  async deleteCalculation({ book, app, work, project, noted }) {
    noted.typedLines = [...(noted.typedLines ?? []), ...(await needsOf(work))];
    must(await app.deleteCalculation(project.id, work.id));
    book.works.splice(book.works.indexOf(work), 1);
  },
  async deleteLine({ app, pick, work, project }) {
    const own = project.items.filter(({ calculationId }) => calculationId === work.id);
    if (own.length < 2) return;
    const { id, source } = pick(own);
    work.saved.deleted = [...work.saved.deleted, source.key];
    must(await app.changeProject(project.id, (now) => removeItem(now, id)));
  },
  async priceCement({ app, pick, project, noted }) {
    const rate = (noted.cementRate = pick([7, 8.25, 0]));
    must(await app.changeProject(project.id, (now) => setRate(now, { kind: 'cement' }, { rate, unit: 'bag' })));
  },
  async placeInSection({ book, app, work, project }) {
    const id = book.newId();
    must(
      await app.changeProject(project.id, (now) => placeCalculation(addSection(now, { id, name: id }), work.id, id)),
    );
  },
  async issue({ book, app, project, calculations, noted }) {
    const quote = quoteOf(project, calculations, book.decimalMark);
    const revision = { letter: nextLetter(project), day: '2027-01-04', letterhead: brandingOf('Acme'), quote };
    noted.issued = [...(noted.issued ?? []), JSON.parse(JSON.stringify(revision))];
    must(await app.changeProject(project.id, (now) => withRevision(now, revision)));
  },
  async takeBackShared({ app, project }) {
    must(await restore(app, await handoverOf(app, project.id), 'projects'));
  },
  async duplicateProject({ book, app, project, calculations, noted }) {
    const { id: projectId } = must(await app.duplicateProject(project.id));
    book.projects.push({ ...noted, id: projectId, issued: [] });
    for (const { id, createdAt } of (await book.user.contents(projectId)).calculations) {
      const first = calculations.find((one) => one.createdAt === createdAt);
      const work = book.works.find((one) => one.id === first.id);
      book.works.push({ ...work, id, removed: undefined, saved: { ...work.saved, projectId } });
    }
  },
};

async function discard(book: Notebook, pick) {
  const work = book.pickWork(pick);
  const undo = book.user.app.discardWork(await book.open(work, true));
  if (pick([true, false])) return undo();
  Object.assign(work, { draft: undefined, removed: undefined });
  if (!work.saved) book.works.splice(book.works.indexOf(work), 1);
}

const SETTINGS = [
  { unitSystem: 'imperial' },
  { unitSystem: 'metric' },
  { wastagePct: 7 },
  { lapMultiplier: 50 },
  { currency: '₹' },
  { currency: '$' },
];

export const ACTIONS = {
  start,
  ...Object.fromEntries(Object.keys(JOB_EDITS).map((name) => [name, (book, pick) => edit(book, pick, name)])),
  ...Object.fromEntries(Object.entries(ON_SAVED).map(([name, act]) => [name, withSaved(act)])),
  save: (book, pick) => store(book, pick, 'save'),
  bill: (book, pick) => store(book, pick, 'boq'),
  discard,
  restart: (book) => book.user.restart(),
  restore: (book, pick) => book.user.restore(pick([true, false])),
  async settings(book: Notebook, pick) {
    book.currency = must(await book.user.app.updateSettings(pick(SETTINGS))).currency;
  },
  async library(book: Notebook, pick) {
    const cement = book.user.app.useMaterials.getState().materials.find(({ id }) => id === 'cement');
    const { rate, currency } = (book.cement = { rate: pick([9.5, 11]), currency: book.currency });
    must(await book.user.app.saveMaterial({ ...cement, unitPrice: rate, currency, density: pick([1440, 1600]) }));
  },
  region: (book: Notebook) => book.moveRegion(),
};
