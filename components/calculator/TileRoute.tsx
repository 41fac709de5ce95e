import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { findCalculator } from '@/calculators/catalogue';
import { customKey } from '@/calculators/custom';
import { freshState } from '@/calculators/work/kinds';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useCustomCalcs } from '@/stores/customCalcs';
import { findDraft } from '@/stores/drafts';
import { openProject } from '@/stores/projects';
import { workOnTile } from '@/stores/work';
import { OpenCalculator } from './OpenCalculator';

type Params = { calculatorKey: string; work?: string };

function OnTile({ calculatorKey, work = '' }: Params): ReactElement {
  const [id] = useState(() => (findDraft(work)?.calculatorKey === calculatorKey ? work : workOnTile(calculatorKey)));
  const [draft] = useState(() => findDraft(id));
  const projectId = draft?.projectId;
  const [loading, setLoading] = useState(projectId !== undefined);
  useEffect(() => void (projectId && openProject(projectId).then(() => setLoading(false))), [projectId]);

  const kept = draft?.state.kind === 'form' ? draft.state.custom : undefined;
  const custom =
    useCustomCalcs((store) => store.customCalcs.find((one) => customKey(one.id) === calculatorKey)) ?? kept;
  const calculator = findCalculator(calculatorKey, custom && [custom]);
  if (!calculator) return <NotFound what="calculator" />;
  if (loading) return <Screen header={<StackHeader title={calculator.title} />}>{null}</Screen>;
  return <OpenCalculator id={id} calculatorKey={calculatorKey} fresh={freshState(calculator, custom)} onTile />;
}

/** A calculator opened from the Calculators tab: by its tile, or on the unfinished `work` that the route names. */
export function TileRoute(): ReactElement {
  const { calculatorKey, work } = useLocalSearchParams<Params>();
  return <OnTile key={calculatorKey} calculatorKey={calculatorKey} work={work} />;
}
