import { useDrafts } from '@/stores/drafts';
import { useProjects } from '@/stores/projects';
import type { Source } from '@/stores/source';
import { changeWork, findSaved, watchWork, type Opening } from '@/stores/work';
import type { Basis } from '@/types/basis';
import type { Calculation, CalculatorState } from '@/types/calculation';
import { useBasis } from './useBasis';

/** What stays the same while an open calculator is typed in. */
export interface WorkHandle extends Opening {
  /** Shows other work on the same screen. */
  show: (id: string) => void;
}

/** An open calculator: what is typed in it, what it is computed from, and where it is saved. A key changes none of these objects. */
export interface Work<S extends CalculatorState = CalculatorState> {
  handle: WorkHandle;
  typed: Source<S>;
  basis: Basis;
  /** Declared as a method, so that any calculator's work can be handed to the parts that save it. */
  update(change: (state: S) => S): void;
  /** Its record, once it has been saved. */
  saved?: Calculation;
  /** Opened from its project, and not from a tile. */
  reopened: boolean;
}

export function useWork(handle: WorkHandle): Work {
  const { id, onTile } = handle;
  const current = useBasis();
  const saved = useProjects(({ open }) => findSaved(open, id));
  const own = useDrafts(({ drafts }) => drafts.find((one) => one.id === id)?.basis);
  const update: Work['update'] = (change) => changeWork(handle, change);
  return {
    handle,
    typed: watchWork(handle),
    basis: own ?? saved?.basis ?? current,
    update,
    saved,
    reopened: !onTile,
  };
}
