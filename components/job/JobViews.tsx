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
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { JobBanner } from './JobBanner';
import { LoneMember } from './LoneMember';
import { MemberList } from './MemberList';
import { useJob, useJobPart, useOpenJob } from './useJob';
import { ViewTabs } from './ViewTabs';

const Steel = (): ReactElement => <SteelView {...useJob()} />;
const Cutting = (): ReactElement => <CuttingView {...useJob()} />;

const VIEWS = { Members: MemberList, Concrete: ConcreteView, Steel, Cutting };
type ViewName = keyof typeof VIEWS;

const WITH_CONCRETE: readonly ViewName[] = ['Members', 'Concrete', 'Steel', 'Cutting'];
const STEEL_ONLY: readonly ViewName[] = ['Steel', 'Members', 'Cutting'];

interface Outline {
  title: string;
  steelOnly: boolean;
  /** Its only member, if that is typed in place. */
  loneId?: string;
  /** There is nothing yet for a second view to show. */
  simple: boolean;
  ready: boolean;
}

function outlineOf(job: JobState, basis: Basis): Outline {
  const { steel, problem } = readJob(job, basis);
  const { members, steelOnly = false } = job;
  const shape = !steelOnly && members.length === 1 ? members[0].shape : undefined;
  const named = shape ? MEMBER_SHAPES[shape].title : counted(members.length, 'member');
  return {
    title: steelOnly ? SCHEDULE.title : named,
    steelOnly,
    loneId: shape && members[0].id,
    simple: steelOnly ? members.length === 0 : shape !== undefined && !steel,
    ready: !problem,
  };
}

/** One member without steel is a single form. The views come with the second member or the first bar. */
export function JobViews({ handle }: { handle: WorkHandle }): ReactElement {
  const { basis, update } = useOpenJob();
  const { title, steelOnly, loneId, simple, ready } = useJobPart(outlineOf);
  const names = steelOnly ? STEEL_ONLY : WITH_CONCRETE;
  const [chosen, setChosen] = useState(names[0]);
  const tabbed = chosen !== names[0] || !simple;
  const Body = VIEWS[chosen];
  return (
    <Screen
      header={
        <>
          <CalculatorHeader
            title={title}
            handle={handle}
            system={basis.unitSystem}
            onSystem={(system) => update((now) => switchJob(now, basis, system))}
          />
          {tabbed && <ViewTabs names={names} chosen={chosen} onChoose={setChosen} />}
        </>
      }
      pinned={
        (chosen === 'Members' || chosen === 'Concrete') && (
          <JobBanner compact={tabbed} onShow={chosen === 'Members' ? loneId : undefined} />
        )
      }
      footer={<SaveFooter handle={handle} ready={ready} />}
    >
      {chosen === 'Members' && loneId ? <LoneMember memberId={loneId} /> : <Body />}
    </Screen>
  );
}
