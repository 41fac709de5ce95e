// Works the real stores with the calls that the screens make, and no screen.
import { readdirSync, readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { inSystem } from '@/calculators/basis';
import { findCalculator } from '@/calculators/catalogue';
import { editJob } from '@/calculators/job/editJob';
import { freshState, takeoffOf } from '@/calculators/work/kinds';
import { Disk } from '@/tests/unit/storage/disk';
import { backupOf, launch, must, restore } from '@/tests/unit/storage/phone';

// What the stores import from the pure layers holds no state, so a restart need not load it again.
const imported = ['stores', 'services', 'services/backup', 'services/storage'].flatMap((folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.ts'))
    .flatMap(
      (file) =>
        readFileSync(`${folder}/${file}`, 'utf8').match(
          /@\/(calculators|constants|data|functions|reports|types)\/[\w/]+/g,
        ) ?? [],
    ),
);
for (const name of new Set(imported)) {
  const exports = jest.requireActual(name);
  jest.doMock(name, () => exports);
}

export const region = { decimalSeparator: '.' };
jest.doMock('@/services/locale', () => ({
  phoneDecimalMark: () => region.decimalSeparator,
  phoneRegion: () => ({ code: '' }),
}));

export const entriesOf = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text: String(text) }]));

function onFailure(message) {
  throw new Error(message);
}

export class User {
  app;

  static async start(disk = new Disk('android')) {
    const user = new User();
    region.decimalSeparator = '.';
    await user.launch(disk);
    return user;
  }

  async launch(disk) {
    const app = await launch(disk);
    this.app = Object.assign(
      app,
      ...['work', 'saving', 'duplicate'].map((name) => jest.requireActual(`@/stores/${name}`)),
    );
  }

  async restart() {
    await this.app.flushPending();
    await this.launch(this.app.disk);
  }

  /** Backs up, and restores that on this phone or on a new one. */
  async restore(onNewPhone) {
    const backup = await backupOf(this.app);
    if (onNewPhone) await this.launch(new Disk('ios'));
    must(await restore(this.app, backup));
  }

  /** Taps a tile. With an `id`, it is that unfinished work, or new work after Start new. */
  tile(calculatorKey, id = this.app.workOnTile(calculatorKey)) {
    const { customCalcs } = this.app.useCustomCalcs.getState();
    const custom = customCalcs.find((one) => calculatorKey.endsWith(one.id));
    const fresh = freshState(findCalculator(calculatorKey, customCalcs), custom);
    return { id, calculatorKey, fresh, onTile: true, onFailure };
  }

  contents = async (projectId) => must(await this.app.openProject(projectId));

  /** Opens a calculation from its project. */
  async reopen(projectId, id) {
    const { calculatorKey, state } = (await this.contents(projectId)).calculations.find((one) => one.id === id);
    return { id, calculatorKey, fresh: state, onTile: false, onFailure };
  }

  read = (opening) => this.app.readWork(opening);

  takeoff = (opening) => must(takeoffOf(this.read(opening)));

  /** `change` is given the state and its basis, and may answer with a result. */
  edit(opening, change) {
    const { basis } = this.read(opening);
    this.app.changeWork(opening, (state) => {
      const own = inSystem(basis, state.system);
      const apply = (now) => ((made) => ('ok' in made ? must(made) : made))(change(now, own));
      return state.kind === 'job' ? editJob(state, own, apply) : apply(state);
    });
  }

  /** Types into a form, or into a job's member. */
  type(opening, texts, memberId = 'first') {
    const typed = (owner) => ({ ...owner, entries: { ...owner.entries, ...entriesOf(texts) } });
    this.edit(opening, (state) =>
      state.kind === 'job'
        ? { ...state, members: state.members.map((member) => (member.id === memberId ? typed(member) : member)) }
        : typed(state),
    );
  }

  /** Taps Save to project or Add to BOQ, and makes these choices in the sheet. */
  async ask(opening, intent, choices = {}) {
    return { ...must(await this.app.prepareSaving(this.read(opening), this.takeoff(opening), intent)), ...choices };
  }

  async save(opening, intent, destination = { to: 'saved' }, choices = {}) {
    return must(await this.app.saveWork(await this.ask(opening, intent, choices), destination));
  }
}
