import { NO_CORRECTIONS, type Corrections } from './types';

type Correction = (corrections: Corrections) => Corrections;

/** Another table has other columns and rows, so it starts afresh. */
export const chooseTable =
  (table: number): Correction =>
  () => ({ ...NO_CORRECTIONS, table });

export const answer =
  (key: string, value: string): Correction =>
  (all) => ({ ...all, answers: { ...all.answers, [key]: value } });

/** A role belongs to one column, so the column that was given it before loses it. */
export const setRole =
  (column: number, role: string): Correction =>
  (all) => ({
    ...all,
    roles: {
      ...Object.fromEntries(Object.entries(all.roles).map(([at, had]) => [at, had === role ? '' : had])),
      [column]: role,
    },
  });

/** Takes a row in, with these cells typed over. */
export const takeRow =
  (at: number, texts: Record<string, string>): Correction =>
  (all) => {
    const leftOut = all.leftOut.filter((row) => row !== at);
    const putBack = leftOut.length < all.leftOut.length && Object.keys(texts).length === 0;
    return { ...all, leftOut, texts: putBack ? all.texts : { ...all.texts, [at]: { ...all.texts[at], ...texts } } };
  };

export const leaveOutRow =
  (at: number): Correction =>
  (all) => ({ ...all, leftOut: [...all.leftOut, at] });
