import { isChanged } from '@/calculators/work/changed';
import { defaultsOf, openState } from '@/calculators/work/defaults';
import { calculatorOf, takeoffOf } from '@/calculators/work/kinds';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/functions/newId';
import { timestampAfter } from '@/functions/timestamp';
import type { Basis } from '@/types/basis';
import type { Calculation, CalculatorState, Inputs } from '@/types/calculation';
import type { Draft } from '@/types/work';
import { basisFor } from './basis';
import { dropDraft, findDraft, keepDraft, useDrafts } from './drafts';
import { useMaterials } from './materials';
import { useProjects, type OpenProject } from './projects';
import { useSettings } from './settings';
import { sourceOn, type Source } from './source';
import { discardDraft, saveUsedNumbers } from './usedNumbers';

/** Which work a screen shows. The work itself is its draft, or else its saved calculation, or else `fresh`. */
export interface Opening {
  id: string;
  calculatorKey: string;
  fresh: CalculatorState;
  /** Opened from the Calculators tab, and not from its project. */
  onTile: boolean;
  onFailure: (message: string) => void;
}

const currentBasis = (): Basis => basisFor(useSettings.getState().settings, useMaterials.getState().materials);

/** Among the projects that are open, as the project of any work on screen is. */
export function findSaved(open: Record<string, OpenProject>, id: string): Calculation | undefined {
  for (const { calculations } of Object.values(open)) {
    const saved = calculations.find((one) => one.id === id);
    if (saved) return saved;
  }
  return undefined;
}

/** The id of the work that a tile opens: what was left unfinished on it, or new work. */
export const workOnTile = (calculatorKey: string): string =>
  useDrafts.getState().drafts.find((draft) => draft.onTile && draft.calculatorKey === calculatorKey)?.id ?? newId();

function readState({ id, fresh }: Opening): CalculatorState {
  const held = findDraft(id) ?? findSaved(useProjects.getState().open, id);
  return held ? openState(held) : fresh;
}

export function readWork(opening: Opening): Inputs & { id: string; saved?: Calculation } {
  const { id, calculatorKey } = opening;
  const saved = findSaved(useProjects.getState().open, id);
  const basis = (findDraft(id) ?? saved)?.basis ?? currentBasis();
  return { id, calculatorKey, saved, state: readState(opening), basis };
}

/** What is typed in the work, for the parts of its screen to follow. */
export const watchWork = (opening: Opening): Source<CalculatorState> =>
  sourceOn([useDrafts, useProjects], () => readState(opening));

function complete(draft: Draft): Draft {
  const takeoff = draft.projectId === undefined ? takeoffOf(draft) : undefined;
  const title = takeoff?.ok ? takeoff.value.title.slice(0, LIMITS.description) : draft.title;
  return { ...draft, title, defaults: defaultsOf(draft) };
}

/** Work has a draft for just as long as it differs from what was saved or, if nothing was, from an empty calculator. */
export function changeWork(opening: Opening, change: (state: CalculatorState) => CalculatorState): void {
  const { id, calculatorKey, fresh, onTile, onFailure } = opening;
  const { saved, basis, state: before } = readWork(opening);
  const state = change(before);
  const draft = findDraft(id);
  if (!isChanged(state, saved ? openState(saved) : fresh)) return void (draft && dropDraft(id));
  const title = saved?.title ?? draft?.title ?? calculatorOf({ calculatorKey, state })?.title ?? '';
  const updatedAt = timestampAfter(useDrafts.getState().drafts[0]?.updatedAt);
  const projectId = saved?.projectId;
  keepDraft(
    { id, calculatorKey, projectId, state, basis, defaults: [], title, onTile, updatedAt },
    { complete, onFailure },
  );
  if (saved) void saveUsedNumbers(saved, state);
}

/** Frees the tile for new work. This work stays among the unfinished. */
export const setAside = (opening: Opening): void => changeWork({ ...opening, onTile: false }, (state) => state);

/** Throws away what is not saved. The returned function undoes that. */
export function discardWork({ id, onFailure }: Pick<Opening, 'id' | 'onFailure'>): () => void {
  const draft = findDraft(id);
  void discardDraft(id).then((dropped) => dropped.ok || onFailure(dropped.error));
  return () => draft && keepDraft({ ...draft, state: openState(draft), defaults: [] }, { complete, onFailure });
}
