import { useState, type ReactElement } from 'react';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { changeVoid, insertVoid, rectangularVoid, removeVoid } from '@/calculators/job/editMembers';
import { nameVoid } from '@/calculators/job/memberDoubts';
import type { Form } from '@/calculators/job/readForm';
import { COUNTED } from '@/calculators/job/sizeFields';
import type { MemberReading } from '@/calculators/job/sizeMembers';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chips, type Option } from '@/components/common/Chips';
import { toast } from '@/components/common/toast';
import { CastingFields, hasOwnGrade } from '@/components/concrete/CastingFields';
import { FieldList } from '@/components/fields/FieldList';
import type { DecimalMark, Entry } from '@/types/measure';
import { SHAPE_KEYS, type ShapeKey } from '@/types/pour';
import { attempt } from './attempt';
import type { JobProps } from './pages';

interface Props extends Pick<JobProps, 'update'> {
  sized: MemberReading;
  /** The void's place in its member. */
  at: number;
  /** Its own mix or grade, where the job's concrete is counted. */
  casting?: Form;
  mark: DecimalMark;
}

/** A hole is nearly always one of the first two. */
function voidShapes(memberShape: ShapeKey): Option<ShapeKey>[] {
  const rectangle = rectangularVoid(memberShape);
  const others = SHAPE_KEYS.filter((key) => key !== rectangle && key !== 'circularSlab');
  return [
    { value: rectangle, label: 'Rectangular' },
    { value: 'circularSlab', label: 'Round' },
    ...others.map((value) => ({ value, label: `${MEMBER_SHAPES[value].title} shape` })),
  ];
}

export function VoidCard({ sized, at, casting, mark, update }: Props): ReactElement {
  const { id: memberId, shape } = sized.member;
  const { opening, form } = sized.voids[at];
  const { id, entries } = opening;
  const title = sized.voids.length > 1 ? `Void ${at + 1}` : 'Void';
  const [autoFocus] = useState(Object.keys(entries).length === 0 ? form.fields[0].key : undefined);
  const [gradeAsked, setGradeAsked] = useState(false);
  const graded = gradeAsked || hasOwnGrade(entries);
  const ownGrade = casting?.fields[0];
  // With one member, "in each" and "in all" are the same.
  const fields = form.fields.filter((field) => field !== COUNTED || sized.count !== 1 || entries[COUNTED.key]);

  const change = (key: string, entry: Entry): void =>
    update((now) => changeVoid(now, memberId, id, (own) => ({ ...own, entries: { ...own.entries, [key]: entry } })));
  function remove(): void {
    update((now) => removeVoid(now, memberId, id));
    const undo = (): void => void attempt(update, (later) => insertVoid(later, memberId, opening, at));
    toast.done(`Removed ${nameVoid(sized, at)}`, { label: 'Undo', onPress: undo });
  }
  return (
    <Card
      title={title}
      action={
        <IconButton kind="danger" icon="trash-outline" label={`Remove ${title.toLowerCase()}`} onPress={remove} />
      }
    >
      <Chips
        label={`${title} shape`}
        options={voidShapes(shape!)}
        value={opening.shape}
        onChange={(to) => update((now) => changeVoid(now, memberId, id, (own) => ({ ...own, shape: to })))}
      />
      <FieldList bare fields={fields} reading={form.reading} autoFocus={autoFocus} onChange={change} />
      {casting && <CastingFields form={casting} graded={graded} mark={mark} onChange={change} />}
      {ownGrade && !graded && (
        <Button kind="plain" label={`Take it from another ${ownGrade.key}`} onPress={() => setGradeAsked(true)} />
      )}
    </Card>
  );
}
