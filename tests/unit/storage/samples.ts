import { FRESH_BASIS } from '@/calculators/basis';

export const THEN = '2026-03-02T09:00:00.000Z';

/** One white pixel, and one black. */
export const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';
export const OTHER_LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const line = (projectId: string, index: number, more = {}) => ({
  id: `${projectId}-line-${index}`,
  projectId,
  description: `Concrete M25 in footing F${index}`,
  quantity: index + 0.125,
  unit: 'm³',
  rate: 95.5,
  sortOrder: index,
  ...more,
});

export const project = (id: string, lines = 0) => ({
  id,
  name: `Site ${id}`,
  createdAt: THEN,
  updatedAt: THEN,
  currency: '$',
  taxPct: 18,
  items: times(lines, (index) => line(id, index)),
});

export const adding =
  (...items) =>
  (before) => ({ ...before, items: [...before.items, ...items] });

export const formState = (length = '4') => ({ kind: 'form', entries: { length: { text: length, unit: 'm' } } });

export const calculation = (projectId: string, id: string, more = {}) => ({
  id,
  projectId,
  calculatorKey: 'rectangle',
  title: `Area ${id}`,
  summary: '12 m²',
  inputs: { length: { value: 4, unit: 'm' } },
  outputs: { area: { value: 12, unit: 'm²' } },
  state: formState(),
  basis: FRESH_BASIS,
  defaults: [],
  lines: [],
  measures: {},
  createdAt: THEN,
  updatedAt: THEN,
  ...more,
});

export const draft = (id: string, state = formState(), more = {}) => ({
  id,
  calculatorKey: 'rectangle',
  state,
  basis: FRESH_BASIS,
  defaults: [],
  title: `Draft ${id}`,
  onTile: false,
  updatedAt: THEN,
  ...more,
});

/** Types a draft, and pauses until it is written. */
export const keep = (app, typed) =>
  new Promise((done) => {
    app.keepDraft(typed, { complete: (same) => same, onFailure: (error) => done({ ok: false, error }) });
    void app.flushPending().then(() => done({ ok: true }));
  });

/** A schedule whose marks each have eight typed fields, all holding `text`. */
export function schedule(projectId: string, id: string, marks: number, text = '1250') {
  const keys = ['note', 'mark', 'size', 'code', 'A', 'B', 'members', 'each'];
  const entries = () => Object.fromEntries(keys.map((key) => [key, { text, unit: 'mm' }]));
  const bar = { calculationId: id, mark: text, shapeCode: '21', diameterMm: 16, count: 4, bendDeduction: 64 };
  const members = times(Math.ceil(marks / 10), (at) => ({
    ...{ id: `member${at}`, entries: {}, voids: [], derived: {} },
    marks: times(Math.min(10, marks - 10 * at), (index) => ({ id: `m${10 * at + index}`, entries: entries() })),
  }));
  return calculation(projectId, id, {
    calculatorKey: 'schedule',
    state: { kind: 'job', steelOnly: true, members, concrete: {}, steel: {}, lastMark: marks },
    measures: { steelKg: marks * 11.25 },
    bars: times(marks, (index) => ({ ...bar, id: `m${index}`, segments: [300, 1250, 300], cutLength: 1786 })),
  });
}

export const note = (projectId: string, id: string, contentHtml = '<p>Pour on Monday</p>') => ({
  id,
  projectId,
  title: `Note ${id}`,
  contentHtml,
  updatedAt: THEN,
});

export const material = (id: string, unitPrice = 9.5) => ({
  id,
  name: `Material ${id}`,
  category: 'cement',
  unit: 'bag',
  unitPrice,
  isBuiltIn: false,
});

export const customCalc = (id: string) => ({
  id,
  name: `Calc ${id}`,
  variables: [{ name: 'a', unit: 'm' }],
  formulas: [{ label: 'Square', expr: 'a^2', unit: 'm²' }],
  updatedAt: THEN,
});

/** Through the stores: two projects, and one of everything else. */
export async function fill(app) {
  await app.updateSettings({ companyName: 'निर्माण & Sons 🏗', logoPath: await app.storeLogo(LOGO) });
  await app.saveMaterial(material('opc'));
  await app.saveCustomCalc(customCalc('square'));
  for (const id of ['garage', 'house']) {
    await app.createProject({ id, name: `The ${id}` });
    await app.saveCalculation(calculation(id, `${id}-area`), adding(line(id, 0, { calculationId: `${id}-area` })));
    await app.saveCalculation(schedule(id, `${id}-bars`, 3));
    await app.saveNote(note(id, `${id}-note`));
  }
  await keep(app, draft('rectangle', formState('7'), { onTile: true }));
  await keep(app, draft('garage-area', formState('8'), { projectId: 'garage' }));
  return app;
}
