import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { Calculator } from '@/calculators/types';
import { calculatorOf, withFormulas } from '@/calculators/work/kinds';
import { NotFound } from '@/components/common/NotFound';
import { dismissToast, toast } from '@/components/common/toast';
import { JobScreen } from '@/components/job/JobScreen';
import { TapeScreen } from '@/components/tape/TapeScreen';
import { useSourcePart } from '@/hooks/useSource';
import { useWork, type Work, type WorkHandle } from '@/hooks/useWork';
import { useCustomCalcs } from '@/stores/customCalcs';
import { changeWork, readWork, type Opening } from '@/stores/work';
import { FormScreen } from './FormScreen';

const SCREENS = { form: FormScreen, job: JobScreen, tape: TapeScreen };

function Working({ handle }: { handle: WorkHandle }): ReactElement {
  const work = useWork(handle);
  const { calculatorKey } = handle;
  const kind = useSourcePart(work.typed, (state) => state.kind);
  const custom = useSourcePart(work.typed, (state) => (state.kind === 'form' ? state.custom : undefined));
  const calculator = calculatorOf({ calculatorKey, state: { kind, custom } });
  if (!calculator) return <NotFound what="calculator" />;
  // A calculator's `screen` and its state's `kind` are the same word, which the types cannot follow.
  const Own = SCREENS[kind] as ComponentType<{ calculator: Calculator; work: Work }>;
  return <Own calculator={calculator} work={work} />;
}

/** A calculator's screen, on the work that `id` names until the user starts anew or saves a copy. */
export function OpenCalculator({ id: first, calculatorKey, fresh, onTile }: Omit<Opening, 'onFailure'>): ReactElement {
  const [id, show] = useState(first);
  const customCalcs = useCustomCalcs((store) => store.customCalcs);
  // A toast's Undo belongs to the work that is open.
  useEffect(() => dismissToast, []);
  // A formula is corrected from its tile, and the work that is open there takes the correction.
  useEffect(() => {
    const opening = { id, calculatorKey, fresh, onTile, onFailure: toast.error };
    const { state } = readWork(opening);
    const corrected = withFormulas(state, customCalcs);
    if (onTile && corrected !== state) changeWork(opening, () => corrected);
  }, [id, calculatorKey, fresh, onTile, customCalcs]);
  return <Working key={id} handle={{ id, calculatorKey, fresh, onTile, onFailure: toast.error, show }} />;
}
