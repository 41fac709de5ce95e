// Two phones with wrong clocks edit at random, and restore and hand over to each other. Each edit writes a word that no
// other has, and the test keeps its own account of the words that a phone must still show.
import { afterAll, expect, it, jest } from '@jest/globals';
import { billCalculation, followCalculation, isOutOfDate } from '@/functions/billing/follow';
import { Disk } from './disk';
import { backupOf, choose, contentsOf, handoverOf, launch, must, quiet } from './phone';
import { calculation, customCalc, draft, formState, keep, line, material, note, project, THEN } from './samples';

const RUNS = Number(process.env.PHONE_RUNS ?? 25);
const STEPS = 40;
const LIBRARY = { materials: [], currency: '$' };
const counts = { edits: 0, restores: 0, format1: 0, handovers: 0, replaced: 0, twice: 0 };

const wordsIn = (value) => new Set(JSON.stringify(value).match(/word\d+x/g));
const slab = (word: string, quantity: number) => ({
  state: formState(word),
  lines: [{ key: 'sand', kind: 'sand', description: 'Sand', quantity, unit: 'm³' }],
});

/** What release 1.1.0 would have written for the shared project with one more line, and for its own company name. */
function oldBackup(lineWord: string, nameWord: string, createdAt: string) {
  const { currency, ...old } = {
    ...project('shared'),
    items: [line('shared', 0, { description: lineWord })],
    updatedAt: createdAt,
  };
  const settings = {
    ...{ unitSystem: 'metric', currency, wastagePct: 0, lapMultiplier: 40, bagMass: 50, companyName: nameWord },
    ...{ contactLines: '', footer: '', paper: 'A4', savedMixes: [], remembered: {}, lastMaterials: {} },
  };
  const records = [
    { kind: 'settings', data: settings },
    { kind: 'project', data: old },
  ];
  return JSON.stringify({ format: 'construction-estimator-backup', version: 1, createdAt, records });
}

function editsOf(app, { projects, materials, customCalcs, drafts }, word: string, random) {
  const pick = (all) => all[random(all.length)];
  const { project: { id } = {}, calculations = [], notes = [] } = pick(projects) ?? {};
  const [saved, noted, unsaved] = [pick(calculations), pick(notes), pick(drafts)];
  const save = (one, bill) => app.saveCalculation(one, (before) => bill(before, one, LIBRARY));
  const fresh = `id${word.slice(4, -1)}`;
  const mix = { name: pick(['Lean', 'Rich']), ratio: word };
  return [
    () => app.createProject({ id: fresh, name: 'Shed', client: word }),
    () => app.updateSettings({ [pick(['companyName', 'footer'])]: word }),
    () =>
      app.updateSettings(({ savedMixes }) => ({
        savedMixes: [...savedMixes.filter(({ name }) => name !== mix.name), mix],
      })),
    () => app.updateSettings({ remembered: { stock: { text: fresh } } }),
    () =>
      app.saveMaterial({ ...pick([...materials.filter(({ isBuiltIn }) => !isBuiltIn), material(fresh)]), unit: word }),
    () => app.saveCustomCalc({ ...pick([...customCalcs, customCalc(fresh)]), name: word }),
    () => keep(app, draft(fresh, formState(word))),
    unsaved && (() => keep(app, { ...unsaved, state: formState(word) })),
    unsaved && (() => app.dropDraft(unsaved.id)),
    unsaved &&
      id &&
      (() => save(calculation(unsaved.projectId ?? id, unsaved.id, slab(word, 1 + random(90))), followCalculation)),
    id && (() => app.changeProject(id, (one) => ({ ...one, client: word }))),
    id &&
      (() =>
        app.changeProject(id, (one) => ({
          ...one,
          items: [...one.items, line(id, 0, { id: fresh, description: word })],
        }))),
    id && (() => app.saveNote(note(id, fresh, `<p>${word}</p>`))),
    id && (() => save(calculation(id, fresh, slab(word, 1 + random(90))), billCalculation)),
    id && !random(3) && (() => pick([app.deleteProject, app.duplicateProject])(id)),
    noted && (() => app.saveNote({ ...noted, title: word })),
    noted && (() => app.deleteNote(id, noted.id)),
    saved && (() => save({ ...saved, ...slab(word, 1 + random(90)) }, followCalculation)),
    saved && (() => keep(app, draft(saved.id, formState(word), { projectId: id }))),
    saved && (() => app.deleteCalculation(id, saved.id)),
  ].filter(Boolean);
}

function expectWhole({ projects, drafts, unreadable }) {
  const homes = projects.flatMap(({ calculations }) => calculations.map(({ id, projectId }) => [id, projectId]));
  const home = new Map(homes);
  expect([home.size, unreadable]).toEqual([homes.length, []]);
  for (const { id, projectId } of drafts) expect(home.get(id)).toBe(projectId);
  for (const { project: bill, calculations } of projects) {
    for (const { calculationId } of bill.items) if (calculationId) expect(home.get(calculationId)).toBe(bill.id);
    for (const id in bill.billed) expect(home.get(id)).toBe(bill.id);
    expect(calculations.filter((one) => isOutOfDate(bill, one))).toEqual([]);
  }
}

async function run(seed: number) {
  let [state, words] = [seed * 7919, 0];
  const random = (below: number) => (state = (state * 48271) % 2147483647) % below;
  const newWord = () => `word${words++}x`;
  const phones = [await launch(new Disk('android')), await launch(new Disk('ios'))];
  await phones[0].repository.put([{ kind: 'project', data: project('shared') }]);
  await phones[0].loadStores();
  const files: string[] = [];
  /** The words that a user typed over or deleted, on either phone. */
  const overwritten = new Set();

  for (let step = 0; step < STEPS; step++) {
    const at = step === 0 ? 1 : random(2);
    jest.setSystemTime(Date.parse(THEN) + (random(2001) - 1000) * 86_400_000);
    if (!random(10)) phones[at] = await launch(phones[at].disk);
    const [app, other] = [phones[at], phones[1 - at]];
    const before = await contentsOf(app);
    const move = step === 0 ? 0 : random(20);
    if (move > 5) {
      const edits = editsOf(app, before, newWord(), random);
      must(await edits[random(edits.length)]());
      const after = await contentsOf(app);
      // A word with a second copy on the phone was overwritten too, in one of the two.
      const [was, now] = [before, after].map((contents) => JSON.stringify(contents));
      for (const word of wordsIn(before)) if (now.split(word).length < was.split(word).length) overwritten.add(word);
      counts.edits++;
      continue;
    }

    const { summaries } = other.useProjects.getState();
    const shares = move === 3 && summaries.length > 0;
    if (move === 5) files.push(oldBackup(newWord(), newWord(), new Date().toISOString()));
    else if (shares) files.push(await handoverOf(other, summaries[random(summaries.length)].id, random(2) === 0));
    else files.push(await backupOf(other));
    const file = move === 4 ? files[random(files.length)] : files.at(-1);
    const { backup, plan } = must(await choose(app, file));
    must(await app.restoreBackup(backup, quiet));
    counts[move === 5 ? 'format1' : shares ? 'handovers' : 'restores']++;
    for (const { fate } of plan.outcomes) if (fate in counts) counts[fate]++;

    const after = await contentsOf(app);
    const kept = wordsIn(after);
    const lost = [...wordsIn([before, file])].filter((word) => !kept.has(word) && !overwritten.has(word));
    const again = must(await choose(app, file)).plan.outcomes.filter(({ fate }) => fate !== 'kept');
    expect({ seed, step, lost, again }).toEqual({ seed, step, lost: [], again: [] });
    expectWhole(after);

    // A project that the sheet does not name as replaced is exactly as it was.
    const replaced = plan.outcomes.filter(({ kind, fate }) => kind === 'project' && fate === 'replaced');
    const standing = new Set(after.projects.map((one) => JSON.stringify(one)));
    const changed = before.projects.filter((one) => !standing.has(JSON.stringify(one)));
    expect(changed.length).toBeLessThanOrEqual(replaced.length);
  }
}

afterAll(() => process.env.COUNTS && console.log(counts));

it('no restore or handover loses an edit that no one overwrote, and every bill agrees with its calculations', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  for (let seed = 1; seed <= RUNS; seed++) await run(seed);
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(5);
});
