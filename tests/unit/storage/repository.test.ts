import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { PART_LENGTH } from '@/services/storage/parts';
import { Repository } from '@/services/storage/repository';
import { Disk, SYSTEMS } from './disk';
import { memoryStore } from './memoryStore';
import { load } from './phone';
import { calculation, customCalc, draft, material, note, project, schedule, times } from './samples';

/** Each gives a way to open one and the same store again and again. */
const STORES = [
  [
    'the in-memory stand-in',
    (store = memoryStore()) =>
      () =>
        new Repository(store),
  ],
  ...SYSTEMS.map((system) => [
    `async-storage on ${system}`,
    (disk = new Disk(system)) =>
      () =>
        load(disk).repository,
  ]),
];

const EVERY_KIND = [
  ['settings', [], DEFAULT_SETTINGS],
  ['material', ['m'], material('m')],
  ['customCalc', ['c'], customCalc('c')],
  ['calculation', ['p', 'c'], schedule('p', 'c', 2)],
  ['note', ['p', 'n'], note('p', 'n')],
  ['draft', ['slab'], draft('slab')],
];

describe.each(STORES)('the repository over %s', (_, make) => {
  it.each(EVERY_KIND)('puts, gets, lists and deletes a %s', async (kind, path, data) => {
    const open = make();
    expect(await open().get(kind, ...path)).toBeUndefined();
    await open().put([{ kind, data }]);
    expect(await open().get(kind, ...path)).toEqual(data);
    expect(await open().getAll(kind)).toEqual([data]);
    await open().delete(kind, path);
    expect(await open().getAll(kind)).toEqual([]);
  });

  it('deletes a project with its BOQ, calculations, bars, drafts and notes, and no other', async () => {
    const open = make();
    for (const id of ['p', 'p2']) {
      await open().put([
        { kind: 'project', data: project(id, 3) },
        { kind: 'calculation', data: schedule(id, `${id}c`, 2) },
        { kind: 'draft', data: draft(`${id}c`) },
        { kind: 'note', data: note(id, 'n') },
      ]);
    }
    await open().deleteProject('p');
    const after = open();
    expect(await after.getAll('project')).toEqual([project('p2', 3)]);
    expect(await after.getAll('calculation')).toEqual([schedule('p2', 'p2c', 2)]);
    expect(await after.getAll('note')).toEqual([note('p2', 'n')]);
    expect((await after.getAll('draft')).map(({ id }) => id)).toEqual(['p2c']);
    expect((await after.listProjects()).map(({ name }) => name)).toEqual(['Site p2']);
  });

  it('writes none of several records if one could not be read back', async () => {
    const open = make();
    const bad = project('p', 40);
    bad.items[39].rate = NaN;
    const both = [
      { kind: 'calculation', data: calculation('p', 'c') },
      { kind: 'project', data: bad },
    ];
    await expect(open().put(both)).rejects.toThrow();
    expect(await open().keys()).toEqual([]);
  });

  it('keeps emoji and spaces that fall on the edge of a part', async () => {
    const repository = make()();
    for (const text of times(4, (shift) => 'x'.repeat(shift) + '🏗  '.repeat(PART_LENGTH / 4 + 50))) {
      await repository.put([{ kind: 'note', data: note('p', 'n', text) }]);
      await repository.put([{ kind: 'note', data: note('p', 'other') }]);
      expect((await repository.get('note', 'p', 'n')).contentHtml === text).toBe(true);
    }
  });

  it('matches a plain map after any run of puts and deletes, whatever the ids', async () => {
    const id = fc.constantFrom('a', 'a:b', 'a+', 'b', '%003a', 'नींव', '\ud83d', '__proto__');
    const step = fc.tuple(id, id, fc.option(fc.string({ unit: 'binary' })));
    const matches = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
      const open = make();
      const [repository, expected] = [open(), new Map()];
      for (const [projectId, noteId, text] of steps) {
        const key = JSON.stringify([projectId, noteId]);
        if (text === null) expected.delete(key);
        else expected.set(key, note(projectId, noteId, text));
        if (text === null) await repository.delete('note', [projectId, noteId]);
        else await repository.put([{ kind: 'note', data: expected.get(key) }]);
      }
      const reopened = open();
      expect(new Set(await reopened.getAll('note'))).toEqual(new Set(expected.values()));
      const ofA = [...expected.values()].filter(({ projectId }) => projectId === 'a');
      expect(new Set(await reopened.getAll('note', 'a'))).toEqual(new Set(ofA));
    });
    await fc.assert(matches, { seed: 7, numRuns: 20 });
  });
});
