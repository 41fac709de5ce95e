import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { freshPour } from '@/calculators/concrete/freshPour';
import { EMPTY_SCHEDULE } from '@/calculators/schedule/emptySchedule';
import type { Calculator } from '@/calculators/types';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { dismissToast, toast } from '@/components/common/toast';
import { PourScreen } from '@/components/concrete/PourScreen';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
import { TapeScreen } from '@/components/tape/TapeScreen';
import { useWork, type Work } from '@/hooks/useWork';
import { loadDraft } from '@/stores/drafts';
import type { Opening } from '@/stores/work';
import type { Calculation, CalculatorState } from '@/types/calculation';
import type { CustomCalc } from '@/types/customCalc';
import { savedDraftId } from '@/types/stored';
import { FormScreen } from './FormScreen';

interface Props {
  calculator: Calculator;
  custom?: CustomCalc;
  reopened?: Calculation;
}

const SCREENS = { form: FormScreen, pour: PourScreen, schedule: ScheduleScreen, tape: TapeScreen };

function freshState({ calculator, custom }: Props): CalculatorState {
  switch (calculator.screen) {
    case 'form':
      return { kind: 'form', entries: {}, custom };
    case 'pour':
      return freshPour(calculator.key);
    case 'schedule':
      return EMPTY_SCHEDULE;
    case 'tape':
      return { kind: 'tape', keys: [] };
  }
}

function Working({ calculator, opening }: { calculator: Calculator; opening: Opening<CalculatorState> }): ReactElement {
  const work = useWork(calculator.key, opening);
  // A calculator's `screen` and its state's `kind` are the same word, which the types cannot follow.
  const Own = SCREENS[calculator.screen] as ComponentType<{ calculator: Calculator; work: Work }>;
  return <Own calculator={calculator} work={work} />;
}

/** Finds a calculator's unfinished work, if any, and then shows its screen. */
export function OpenCalculator(props: Props): ReactElement {
  const { calculator, custom, reopened } = props;
  const draftKey = reopened ? savedDraftId(reopened.id) : calculator.key;
  const [found, setFound] = useState<{ draft?: CalculatorState }>();
  useEffect(() => {
    void loadDraft(draftKey).then((draft) => setFound({ draft }));
    // A toast's Undo belongs to the work that is open.
    return dismissToast;
  }, [draftKey]);

  if (!found) return <Screen header={<StackHeader title={calculator.title} />}>{null}</Screen>;
  const kept = found.draft?.kind === calculator.screen ? found.draft : undefined;
  const draft = kept?.kind === 'form' ? { ...kept, custom } : kept;
  return (
    <Working
      calculator={calculator}
      opening={{ draftKey, fresh: freshState(props), draft, reopened, onDraftFailure: toast.error }}
    />
  );
}
