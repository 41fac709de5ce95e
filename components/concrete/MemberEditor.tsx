import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { changeMember } from '@/calculators/concrete/edit';
import type { PourRun } from '@/calculators/concrete/runPour';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import { SHAPES } from '@/calculators/concrete/shapes';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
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

interface Props {
  run: PourRun;
  index: number;
  work: Work<PourState>;
  /** Stands between the shape picker and the fields. */
  diagram?: ReactNode;
  onActive: (key: string | undefined) => void;
}

export function MemberEditor({
  run: { members, options, fault },
  index,
  work,
  diagram,
  onActive,
}: Props): ReactElement {
  const { member, reading, baseFields, detailFields, isVoid, problem } = members[index];
  const mark = options.basis.decimalMark;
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
      {diagram}
      <Card>
        <FieldList bare fields={fields} reading={reading} onChange={change} onActive={onActive} />
        {fault?.index === index && !problem && <Notice tone="error" text={fault.message} />}
        <View className="flex-row flex-wrap gap-2">
          <MemberActions removable={members.length > 1} update={update} />
          {!isVoid && (
            <View className="grow">
              <AddReinforcement shape={member.shape} name={reading.texts.name} reading={reading} />
            </View>
          )}
        </View>
      </Card>
      <AddActions update={update} />
    </>
  );
}
