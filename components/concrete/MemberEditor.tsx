import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { changeMember } from '@/calculators/concrete/edit';
import { nameOf } from '@/calculators/concrete/readMember';
import type { PourRun } from '@/calculators/concrete/runPour';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import { SHAPES } from '@/calculators/concrete/shapes';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Diagram } from '@/components/common/Diagram';
import { Notice } from '@/components/common/Notice';
import { FieldList } from '@/components/fields/FieldList';
import { AddReinforcement } from '@/components/members/AddReinforcement';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import { useSettings } from '@/stores/settings';
import type { Entry } from '@/types/measure';
import { SHAPE_KEYS, type PourState, type ShapeKey } from '@/types/pour';
import { MemberActions } from './MemberActions';

const SHAPE_OPTIONS = SHAPE_KEYS.map((value) => ({ value, label: SHAPES[value].title }));

/** On a short screen the drawing gives way to the fields, as far as its labels allow. */
const diagramHeight = (screenHeight: number, sizes: number): number =>
  Math.min(240, Math.max(sizes > 3 ? 168 : 104, Math.round((screenHeight - 400) * 0.38)));

interface Props {
  run: PourRun;
  index: number;
  work: Work<PourState>;
  onEdit: (id: string) => void;
}

export function MemberEditor({ run: { members, options, fault }, index, work, onEdit }: Props): ReactElement {
  const { member, shape, reading, sizeFields, detailFields, isVoid, problem } = members[index];
  const mark = options.basis.decimalMark;
  const [active, setActive] = useState<string>();
  const { height } = useWindowDimensions();
  const savedMixes = useSettings((store) => store.settings.savedMixes);
  const update = useStableCallback((change: (state: PourState) => PourState) => work.update(change));

  const change = (key: string, entry: Entry): void =>
    update((now) => changeMember(now, (own) => ({ ...own, entries: { ...own.entries, [key]: entry } })));
  const picker = useMemo(() => {
    const changeShape = (to: ShapeKey): void => update((now) => changeMember(now, (own) => ({ ...own, shape: to })));
    return <Chips label="Shape" options={SHAPE_OPTIONS} value={member.shape} onChange={changeShape} />;
  }, [member.shape, update]);

  // A member left alone keeps its details in sight while it has any, since they still count.
  const detailed = members.length > 1 || detailFields.some(({ key }) => member.entries[key]);
  const fields = detailed ? [...sizeFields, ...withSavedMixes(detailFields, savedMixes, mark)] : sizeFields;
  const elsewhere = fault?.index !== undefined && fault.index !== index ? fault.index : undefined;
  return (
    <>
      {picker}
      <Diagram
        drawing={shape.draw(reading, mark)}
        label={`${shape.title} diagram`}
        active={active}
        height={diagramHeight(height, shape.fields.length)}
      />
      <Card>
        <FieldList bare fields={fields} reading={reading} onChange={change} onActive={setActive} />
        {fault?.index === index && !problem && <Notice tone="error" text={fault.message} />}
        {elsewhere !== undefined && (
          <Button
            kind="danger"
            icon="alert-circle"
            label={`Go to ${nameOf(members[elsewhere], elsewhere)}`}
            onPress={() => onEdit(members[elsewhere].member.id)}
          />
        )}
      </Card>
      <MemberActions removable={members.length > 1} update={update} />
      {!isVoid && <AddReinforcement shape={member.shape} name={reading.texts.name} reading={reading} />}
    </>
  );
}
