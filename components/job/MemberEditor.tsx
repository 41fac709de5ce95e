import { useState, type ReactElement, type ReactNode } from 'react';
import { readMember } from '@/calculators/concrete/readMember';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { addVoid, setMemberEntry, setShape } from '@/calculators/job/editMembers';
import { describeMisfits } from '@/calculators/job/memberDoubts';
import { readJob } from '@/calculators/job/readJob';
import { withSlabChoice } from '@/calculators/job/slabChoice';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Notice } from '@/components/common/Notice';
import { CastingFields } from '@/components/concrete/CastingFields';
import { UnderSlab } from '@/components/concrete/UnderSlab';
import { FieldList } from '@/components/fields/FieldList';
import type { Entry } from '@/types/measure';
import { SHAPE_KEYS } from '@/types/pour';
import { attempt } from './attempt';
import { MemberBars } from './MemberBars';
import { OwnSupports } from './OwnSupports';
import { useJob, useMember } from './useJob';
import { VoidCard } from './VoidCard';

const SHAPE_OPTIONS = SHAPE_KEYS.map((value) => ({ value, label: MEMBER_SHAPES[value].title }));

interface Props {
  memberId: string;
  /** Stands between the shape picker and the fields. */
  diagram: ReactNode;
  /** Starts the typing where the first size is still empty. */
  prompts?: boolean;
  onActive: (key: string | undefined) => void;
}

/** All that a member owns: its sizes, its mix, its bars, its voids and what lies under it. */
export function MemberEditor({ memberId: id, diagram, prompts, onActive }: Props): ReactElement {
  const { job, basis, update } = useJob();
  const sized = useMember(id);
  const { member } = sized;
  const { shape } = member;
  const { pour } = readJob(job, basis);
  const cast = pour && shape ? readMember(sized, pour.options) : undefined;
  const form = withSlabChoice(sized, job, basis);
  const firstKey = form.fields[0].key;
  const [autoFocus] = useState(prompts && shape && !member.entries[firstKey] ? firstKey : undefined);
  const change = (key: string, entry: Entry): void => update((now) => setMemberEntry(now, id, key, entry));

  // A lone member has the pour's mix. It keeps one of its own in sight while it has it, since that still counts.
  const graded = job.members.length > 1 || ['mix', 'mixFor', 'grade'].some((key) => member.entries[key]);
  const shortfall = pour?.problem?.memberId === id && !cast?.problem ? pour.problem.problem : undefined;
  return (
    <>
      <Chips
        label="Shape"
        options={SHAPE_OPTIONS}
        value={shape}
        onChange={(to) => update((now) => setShape(now, id, to))}
      />
      {diagram}
      <Card>
        <FieldList
          bare
          fields={form.fields}
          reading={form.reading}
          autoFocus={autoFocus}
          onChange={change}
          onActive={onActive}
        />
        {shape === 'beam' && <OwnSupports member={member} onChange={change} />}
        {cast && <CastingFields form={cast.casting} graded={graded} mark={basis.decimalMark} onChange={change} />}
      </Card>
      <MemberBars memberId={id}>
        {shape && (
          <Button
            grow
            icon="scan-outline"
            label="Add void"
            onPress={() => attempt(update, (now) => addVoid(now, id))}
          />
        )}
      </MemberBars>
      {sized.voids.map((own, at) => (
        <VoidCard
          key={own.opening.id}
          sized={sized}
          at={at}
          casting={cast?.voidCastings[at]}
          mark={basis.decimalMark}
          update={update}
        />
      ))}
      {shortfall ? (
        <Notice tone="error" text={shortfall} />
      ) : (
        describeMisfits(sized).map((text, at) => <Notice key={at} tone="warning" text={text} />)
      )}
      {cast && MEMBER_SHAPES[shape!].footprint && (
        <UnderSlab
          memberId={id}
          layers={cast.layers.length ? cast.layers : undefined}
          update={update}
          onChange={change}
        />
      )}
    </>
  );
}
