import { isChanged } from '@/calculators/work/changed';
import { openState } from '@/calculators/work/defaults';
import { useDrafts } from '@/stores/drafts';
import { useProjects } from '@/stores/projects';
import { changeWork, findSaved, type Opening } from '@/stores/work';
import type { Calculation, CalculatorState, Inputs } from '@/types/calculation';
import { useBasis } from './useBasis';

/** What stays the same while an open calculator is typed in. */
export interface WorkHandle extends Opening {
  /** Shows other work on the same screen. */
  show: (id: string) => void;
}

/** An open calculator: what is typed in it, what it is computed from, and where it is saved. */
export interface Work<S extends CalculatorState = CalculatorState> extends Inputs<S> {
  handle: WorkHandle;
  /** Declared as a method, so that any calculator's work can be handed to the parts that save it. */
  update(change: (state: S) => S): void;
  /** Its record, once it has been saved. */
  saved?: Calculation;
  /** Opened from its project, and not from a tile. */
  reopened: boolean;
}

export function useWork(handle: WorkHandle): Work {
  const { id, calculatorKey, fresh, onTile } = handle;
  const current = useBasis();
  const saved = useProjects(({ open }) => findSaved(open, id));
  const typed = useDrafts(({ drafts }) => {
    const draft = drafts.find((one) => one.id === id);
    return draft && openState(draft);
  });
  const own = useDrafts(({ drafts }) => drafts.find((one) => one.id === id)?.basis);
  const update: Work['update'] = (change) => changeWork(handle, change);
  const basis = own ?? saved?.basis ?? current;
  return {
    handle,
    calculatorKey,
    state: typed ?? (saved ? openState(saved) : fresh),
    basis: isChanged(basis, current) ? basis : current,
    update,
    saved,
    reopened: !onTile,
  };
}
