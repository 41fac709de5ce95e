import { useState, type ReactElement } from 'react';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { readJob } from '@/calculators/job/readJob';
import { switchJob } from '@/calculators/job/switchJob';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { Screen } from '@/components/common/Screen';
import { ConcreteView } from '@/components/concrete/ConcreteView';
import { CuttingView, SteelView } from '@/components/deferred';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { counted } from '@/functions/measure/format';
import type { WorkHandle } from '@/hooks/useWork';
import { JobBanner } from './JobBanner';
import { LoneMember } from './LoneMember';
import { MemberList } from './MemberList';
import { useJob } from './useJob';
import { ViewTabs } from './ViewTabs';

const Steel = (): ReactElement => <SteelView {...useJob()} />;
const Cutting = (): ReactElement => <CuttingView {...useJob()} />;

const VIEWS = { Members: MemberList, Concrete: ConcreteView, Steel, Cutting };
type ViewName = keyof typeof VIEWS;

const WITH_CONCRETE: readonly ViewName[] = ['Members', 'Concrete', 'Steel', 'Cutting'];
const STEEL_ONLY: readonly ViewName[] = ['Steel', 'Members', 'Cutting'];

/** One member without steel is a single form. The views come with the second member or the first bar. */
export function JobViews({ handle }: { handle: WorkHandle }): ReactElement {
  const { job, basis, update } = useJob();
  const { steel, problem } = readJob(job, basis);
  const names = job.steelOnly ? STEEL_ONLY : WITH_CONCRETE;
  const [chosen, setChosen] = useState(names[0]);
  const lone = !job.steelOnly && job.members.length === 1 ? job.members[0] : undefined;
  const bare = job.steelOnly && job.members.length === 0;
  const tabbed = chosen !== names[0] || !(bare || (lone?.shape && !steel));
  const Body = chosen === 'Members' && lone?.shape ? LoneMember : VIEWS[chosen];
  const named = lone?.shape ? MEMBER_SHAPES[lone.shape].title : counted(job.members.length, 'member');
  return (
    <Screen
      header={
        <>
          <CalculatorHeader
            title={job.steelOnly ? SCHEDULE.title : named}
            handle={handle}
            system={basis.unitSystem}
            onSystem={(system) => update((now) => switchJob(now, basis, system))}
          />
          {tabbed && <ViewTabs names={names} chosen={chosen} onChoose={setChosen} />}
        </>
      }
      pinned={
        (chosen === 'Members' || chosen === 'Concrete') && (
          <JobBanner compact={tabbed} onShow={chosen === 'Members' ? lone?.id : undefined} />
        )
      }
      footer={<SaveFooter handle={handle} ready={!problem} />}
    >
      <Body />
    </Screen>
  );
}
