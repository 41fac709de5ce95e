import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { holdWork, openWork, sameWork, type Opening, type WorkStore } from '@/stores/work';
import type { Basis } from '@/types/basis';
import type { CalculatorState } from '@/types/calculation';
import { useBasis } from './useBasis';

/** An open calculator: what is typed in it, what it is computed from, and where it is saved. */
export interface Work<S extends CalculatorState = CalculatorState> extends Omit<WorkStore<S>, 'update'> {
  calculatorKey: string;
  /** Declared as a method, so that any calculator's work can be handed to the parts that save it. */
  update(change: (state: S) => S): void;
  /** A reopened calculation's own; otherwise the current one. */
  basis: Basis;
  /** Opened from a project, and not from a tile. */
  reopened: boolean;
  /** Differs from what was saved or, if nothing was, from an empty calculator. */
  edited: boolean;
}

export function useWork<S extends CalculatorState>(calculatorKey: string, opening: Opening<S>): Work<S> {
  const [{ store, draftKey, fresh, reopened }] = useState(() => ({ ...opening, store: openWork(opening) }));
  useEffect(() => holdWork({ draftKey, store }), [draftKey, store]);
  const current = useBasis();
  const held = useStore(store);
  const basis = reopened?.basis ?? current;
  return useMemo(
    () => ({
      ...held,
      calculatorKey,
      basis,
      reopened: reopened !== undefined,
      edited: !sameWork(held.state, held.saved?.state ?? fresh),
    }),
    [held, calculatorKey, basis, reopened, fresh],
  );
}
