import type { ReactElement, ReactNode } from 'react';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { addVoid, setMemberEntry, setShape } from '@/calculators/job/editMembers';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import type { Entry } from '@/types/measure';
import { SHAPE_KEYS } from '@/types/pour';
import { attempt } from './attempt';
import { MemberBars } from './MemberBars';
import { Casting, Layers, Misfits, Sizes, Voids } from './MemberParts';
import { sizeMember, useJobPart, useOpenJob } from './useJob';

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
  const { update } = useOpenJob();
  const { shape, hasVoids } = useJobPart((job, basis) => {
    const { member } = sizeMember(job, basis, id);
    return { shape: member.shape, hasVoids: member.voids.length > 0 };
  });
  const change = (key: string, entry: Entry): void => update((now) => setMemberEntry(now, id, key, entry));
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
        <Sizes memberId={id} prompts={prompts} onChange={change} onActive={onActive} />
        <Casting memberId={id} onChange={change} />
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
      {hasVoids && <Voids memberId={id} />}
      <Misfits memberId={id} />
      {shape && MEMBER_SHAPES[shape].footprint && <Layers memberId={id} onChange={change} />}
    </>
  );
}
