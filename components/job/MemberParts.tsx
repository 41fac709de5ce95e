// The parts of a member's form. Each follows only what it shows, so a key draws few of them.
import { useState, type ReactElement, type ReactNode } from 'react';
import { readMember, type MemberRun } from '@/calculators/concrete/readMember';
import { describeMisfits } from '@/calculators/job/memberDoubts';
import { readJob } from '@/calculators/job/readJob';
import { withSlabChoice } from '@/calculators/job/slabChoice';
import { Notice } from '@/components/common/Notice';
import { castingFields, CastingFields, hasOwnGrade } from '@/components/concrete/CastingFields';
import { UnderSlab } from '@/components/concrete/UnderSlab';
import { FieldList } from '@/components/fields/FieldList';
import { useSource } from '@/hooks/useSource';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { Entry } from '@/types/measure';
import { OwnSupports } from './OwnSupports';
import { sizeMember, useJobPart, useMember, useOpenJob } from './useJob';
import { VoidCard } from './VoidCard';

/** The member as concrete, where the job counts that. */
function castMember(job: JobState, basis: Basis, memberId: string): MemberRun | undefined {
  const sized = sizeMember(job, basis, memberId);
  const { pour } = readJob(job, basis);
  return pour && sized.member.shape ? readMember(sized, pour.options) : undefined;
}

interface PartProps {
  memberId: string;
  onChange: (key: string, entry: Entry) => void;
}

interface SizesProps extends PartProps {
  prompts?: boolean;
  onActive: (key: string | undefined) => void;
}

export function Sizes({ memberId, prompts, onChange, onActive }: SizesProps): ReactElement {
  const { typed, basis } = useOpenJob();
  const job = useSource(typed);
  const sized = sizeMember(job, basis, memberId);
  const { member } = sized;
  const { fields, reading } = withSlabChoice(sized, job, basis);
  const firstKey = fields[0].key;
  const [autoFocus] = useState(prompts && member.shape && !member.entries[firstKey] ? firstKey : undefined);
  return (
    <>
      <FieldList bare fields={fields} reading={reading} autoFocus={autoFocus} onChange={onChange} onActive={onActive} />
      {member.shape === 'beam' && <OwnSupports member={member} onChange={onChange} />}
    </>
  );
}

export function Casting({ memberId, onChange }: PartProps): ReactNode {
  const { decimalMark } = useOpenJob().basis;
  // A lone member has the pour's mix. It keeps one of its own in sight while it has it, since that still counts.
  const graded = useJobPart(({ members }) => members.length > 1 || hasOwnGrade(members[0].entries));
  const form = useJobPart((job, basis) => {
    const casting = castMember(job, basis, memberId)?.casting;
    return casting && castingFields(casting, graded).length > 0 ? casting : undefined;
  });
  return form && <CastingFields form={form} graded={graded} mark={decimalMark} onChange={onChange} />;
}

export function Voids({ memberId }: Pick<PartProps, 'memberId'>): ReactNode {
  const { basis, update } = useOpenJob();
  const sized = useMember(memberId);
  const castings = useJobPart((job) => castMember(job, basis, memberId)?.voidCastings);
  return sized.voids.map(({ opening }, at) => (
    <VoidCard
      key={opening.id}
      sized={sized}
      at={at}
      casting={castings?.[at]}
      mark={basis.decimalMark}
      update={update}
    />
  ));
}

/** Why its voids do not fit it. */
export function Misfits({ memberId }: Pick<PartProps, 'memberId'>): ReactNode {
  const shortfall = useJobPart((job, basis) => {
    const problem = readJob(job, basis).pour?.problem;
    return problem?.memberId === memberId && !castMember(job, basis, memberId)?.problem ? problem.problem : undefined;
  });
  const misfits = useJobPart((job, basis) => describeMisfits(sizeMember(job, basis, memberId)));
  if (shortfall) return <Notice tone="error" text={shortfall} />;
  return misfits.map((text, at) => <Notice key={at} tone="warning" text={text} />);
}

export function Layers({ memberId, onChange }: PartProps): ReactNode {
  const { update } = useOpenJob();
  const layers = useJobPart((job, basis) => castMember(job, basis, memberId)?.layers);
  return layers && <UnderSlab memberId={memberId} layers={layers} update={update} onChange={onChange} />;
}
