import { useMemo } from 'react';
import { costOf, type PourCost } from '@/calculators/concrete/cost';
import { pourOptions, runPour, type PourRun, type SolvedPour } from '@/calculators/concrete/runPour';
import { useMaterials } from '@/stores/materials';
import { useSettings } from '@/stores/settings';
import type { Basis } from '@/types/basis';
import type { PourState } from '@/types/pour';

export interface Pour {
  run: PourRun;
  solved?: SolvedPour;
  cost?: PourCost;
}

/** A pour as it stands. Its options stay the same object while only members are edited. */
export function usePour({ entries, system, members, editing }: PourState, basis: Basis): Pour {
  const materials = useMaterials((store) => store.materials);
  const settings = useSettings((store) => store.settings);
  const options = useMemo(() => pourOptions({ entries, system }, basis), [entries, system, basis]);
  return useMemo(() => {
    const run = runPour({ members, editing }, options);
    const solved = run.total && { ...run, total: run.total };
    return { run, solved, cost: solved && costOf(solved, materials, settings) };
  }, [members, editing, options, materials, settings]);
}
