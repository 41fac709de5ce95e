import { useState, type ReactElement, type ReactNode } from 'react';

import { changeMember } from '@/calculators/concrete/edit';
import { nameOf } from '@/calculators/concrete/readMember';
import type { PourRun } from '@/calculators/concrete/runPour';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Notice } from '@/components/common/Notice';
import { FieldList } from '@/components/fields/FieldList';
import { AddReinforcement } from '@/components/members/AddReinforcement';
import type { Work } from '@/hooks/useWork';
import { useSettings } from '@/stores/settings';
import type { Entry } from '@/types/measure';
import { SHAPE_KEYS, type PourState, type ShapeKey } from '@/types/pour';
import { AddActions, MemberActions } from './MemberActions';

const SHAPE_OPTIONS = SHAPE_KEYS.map((value) => ({ value, label: MEMBER_SHAPES[value].title }));

interface Props {
  run: PourRun;
  index: number;
  work: Work<PourState>;
  /** Stands between the shape picker and the fields. */
  diagram?: ReactNode;
  onActive: (key: string | undefined) => void;
  /** The Done key of the member's last field. */
  onDone: () => void;
}

export function MemberEditor({
  run: { members, options, fault, total },
  index,
  work: { update },
  diagram,
  onActive,
  onDone,
}: Props): ReactElement {
  const { member, shape, reading, baseFields, detailFields, isVoid, grade, problem } = members[index];
  const mark = options.basis.decimalMark;
  const savedMixes = useSettings((store) => store.settings.savedMixes);

  const isNew = members.length > 1 && !member.entries[shape.fields[0].key];
  // A new member shows every shape, and the tap on one starts the typing. A void has its shape already.
  const [choosing, setChoosing] = useState(isNew && !isVoid);
  const [prompted, setPrompted] = useState(isNew && isVoid);
  const activate = (key: string | undefined): void => {
    setChoosing(false);
    onActive(key);
  };

  const change = (key: string, entry: Entry): void =>
    update((now) => changeMember(now, (own) => ({ ...own, entries: { ...own.entries, [key]: entry } })));
  const changeShape = (to: ShapeKey): void => {
    update((now) => changeMember(now, (own) => ({ ...own, shape: to })));
    setPrompted(prompted || choosing);
    setChoosing(false);
  };

  // A member left alone keeps its role and its own mix in sight while it has them, since they still count.
  const detailed = members.length > 1 || grade !== undefined || detailFields.some(({ key }) => member.entries[key]);
  return (
    <>
      <Chips wrap={choosing} label="Shape" options={SHAPE_OPTIONS} value={member.shape} onChange={changeShape} />
      {!choosing && diagram}
      <Card>
        <FieldList
          key={String(prompted)}
          bare
          fields={baseFields}
          reading={reading}
          autoFocus={prompted ? shape.fields[0].key : undefined}
          onChange={change}
          onActive={activate}
          onSubmit={onDone}
        />
        {detailed && (
          <FieldList
            bare
            fields={withSavedMixes(detailFields, savedMixes, mark)}
            reading={reading}
            onChange={change}
            onSubmit={onDone}
          />
        )}
        {fault?.index === index && !problem && <Notice tone="error" text={fault.message} />}
        {total?.oversize.includes(index) && (
          <Notice
            tone="warning"
            text="The voids are larger than the member above them. The rest comes out of other members."
          />
        )}
        <MemberActions removable={members.length > 1} onUpdate={update}>
          {!isVoid && <AddReinforcement shape={member.shape} name={nameOf(members[index], index)} reading={reading} />}
        </MemberActions>
      </Card>
      <AddActions onUpdate={update} />
    </>
  );
}
