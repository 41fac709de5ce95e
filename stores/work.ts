import { createStore, type StoreApi } from 'zustand';
import type { Calculation, CalculatorState } from '@/types/calculation';
import { savedDraftId } from '@/types/stored';
import { dropDraft, keepDraft, loadDraft } from './drafts';

export interface WorkStore<S extends CalculatorState> {
  state: S;
  /** The record that this work was opened from, or last saved as. */
  saved?: Calculation;
  update: (change: (state: S) => S) => void;
  /** Call once `calculation` is stored. Work that is saved is no longer unfinished, so its draft goes. */
  markSaved: (calculation: Calculation) => void;
  /** Goes back to the reopened record, or to an empty calculator. The returned function undoes that. */
  reset: () => () => void;
}

export interface Opening<S extends CalculatorState> {
  draftKey: string;
  fresh: S;
  draft?: S;
  reopened?: Calculation;
  onDraftFailure: (message: string) => void;
}

/** Which member of a pour is open is no part of the work. */
export function sameWork(a: CalculatorState, b: CalculatorState): boolean {
  if (a.kind !== 'pour' || b.kind !== 'pour') return a === b;
  return a.members === b.members && a.entries === b.entries && a.system === b.system;
}

/** The inputs of one open calculator. Every change is also kept as a draft. */
export function openWork<S extends CalculatorState>({
  draftKey,
  fresh,
  draft,
  reopened,
  onDraftFailure,
}: Opening<S>): StoreApi<WorkStore<S>> {
  // Reopened work that is saved as new belongs to the new record from then on.
  const keyOf = (saved?: Calculation): string => (reopened && saved ? savedDraftId(saved.id) : draftKey);
  return createStore<WorkStore<S>>((set, get) => {
    const put = (state: S, saved?: Calculation): void => {
      const [before, key] = [keyOf(get().saved), keyOf(saved)];
      set({ state, saved });
      if (before !== key) void dropDraft(before);
      if (sameWork(state, saved?.state ?? fresh)) void dropDraft(key);
      else keepDraft(key, state, onDraftFailure);
    };
    return {
      state: draft ?? (reopened?.state as S | undefined) ?? fresh,
      saved: reopened,
      update: (change) => put(change(get().state), get().saved),
      markSaved: (calculation) => put(get().state, calculation),
      reset: () => {
        const { state, saved } = get();
        if (reopened && saved) put(saved.state as S, saved);
        else put(fresh);
        return () => put(state, saved);
      },
    };
  });
}

interface OnScreen {
  draftKey: string;
  store: { getState(): { state: CalculatorState; update(change: () => CalculatorState): void } };
}

const onScreen = new Set<OnScreen>();

/** Notes that a screen holds this work, until the returned function is called. */
export function holdWork(work: OnScreen): () => void {
  onScreen.add(work);
  return () => void onScreen.delete(work);
}

const holders = (key: string): OnScreen[] => [...onScreen].filter(({ draftKey }) => draftKey === key);

/** Another calculator's unfinished work, whether its screen is open in some tab or not. */
export const findWork = async (draftKey: string): Promise<CalculatorState | undefined> =>
  holders(draftKey).at(-1)?.store.getState().state ?? loadDraft(draftKey);

/** Changes that work. An open screen must take the change itself, or its next edit would write over it. */
export function replaceWork(draftKey: string, state: CalculatorState, onFailure: (message: string) => void): void {
  const open = holders(draftKey);
  if (open.length === 0) keepDraft(draftKey, state, onFailure);
  for (const { store } of open) store.getState().update(() => state);
}
