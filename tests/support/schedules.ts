import { FORMAT_VERSION } from '@/types/stored';

const typed = (texts) => Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text: String(text) }]));

/** Opens the web build on an unfinished schedule of these marks, numbered from 1. Legs are in millimetres. */
export async function openSchedule(app, marks, settings = {}) {
  const state = {
    kind: 'schedule',
    entries: typed(settings),
    marks: marks.map((mark, at) => ({ id: `mark${at}`, entries: typed({ mark: at + 1, ...mark }) })),
  };
  // Leaving a schedule writes its draft, which would go over this one.
  await app.open('/');
  const draft = JSON.stringify({ version: FORMAT_VERSION, data: { id: 'schedule', state } });
  await app.page.evaluate((text) => localStorage.setItem('estimator:draft:schedule', text), draft);
  await app.open('/calculator/schedule');
  await app.total().waitFor();
}
