import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { changeMember } from '@/calculators/concrete/edit';
import type { PourRun } from '@/calculators/concrete/runPour';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import { SHAPES } from '@/calculators/concrete/shapes';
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
import { AddActions, MemberActions } from './MemberActions';

const SHAPE_OPTIONS = SHAPE_KEYS.map((value) => ({ value, label: SHAPES[value].title }));

/** On a short screen the drawing gives way to the fields, as far as its labels allow. */
const diagramHeight = (screenHeight: number, sizes: number): number =>
  Math.min(240, Math.max(sizes > 3 ? 168 : 104, Math.round((screenHeight - 400) * 0.38)));

interface Props {
  run: PourRun;
  index: number;
  work: Work<PourState>;
}

export function MemberEditor({ run: { members, options, fault }, index, work }: Props): ReactElement {
  const { member, shape, reading, baseFields, detailFields, isVoid, problem } = members[index];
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

  // A member left alone keeps its role and its own mix in sight while it has them, since they still count.
  const detailed = members.length > 1 || detailFields.some(({ key }) => member.entries[key]);
  const fields = detailed ? [...baseFields, ...withSavedMixes(detailFields, savedMixes, mark)] : baseFields;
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
        <View className="flex-row flex-wrap justify-between gap-2">
          <MemberActions removable={members.length > 1} update={update} />
          {!isVoid && <AddReinforcement shape={member.shape} name={reading.texts.name} reading={reading} />}
        </View>
      </Card>
      <AddActions update={update} />
    </>
  );
}
