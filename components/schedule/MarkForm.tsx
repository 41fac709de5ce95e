import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Field } from '@/calculators/fields/types';
import { chosenShape, isLetter } from '@/calculators/schedule/markShape';
import { withShape } from '@/calculators/schedule/newMark';
import type { OpenMark } from '@/calculators/schedule/openMark';
import { Card, Disclosure } from '@/components/common/Card';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';
import { MemberPicker, MemberSheet } from './MemberPicker';
import { ShapePicker } from './ShapePicker';
import type { MarkEditing } from './useMarkEditing';

type ListProps = ComponentProps<typeof FieldList>;

interface Props extends Pick<JobProps, 'job' | 'basis'>, Pick<ListProps, 'onActive' | 'onSubmit' | 'showMissing'> {
  shown: OpenMark;
  editing: MarkEditing;
}

/** A mark's fields. Those that most marks leave alone are folded away, until one has an error. */
export function MarkForm({ job, basis, shown, editing, onSubmit, ...common }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { mark, sized } = shown;
  const { groups, reading } = mark.read;
  const list = (fields: Field[], more?: Pick<ListProps, 'autoFocus' | 'onSubmit'>): ReactElement => (
    <FieldList
      bare
      fields={fields}
      reading={reading}
      onChange={(key, entry) => editing.change((entries) => ({ ...entries, [key]: entry }))}
      {...common}
      {...more}
    />
  );
  const needLook = (fields: Field[]): boolean =>
    fields.some(({ key }) => reading.fields[key].error ?? reading.fields[key].doubt);
  const typed = groups.more.filter(({ kind, key }) => kind !== 'choice' && reading.fields[key].entry.text.trim());
  const members = { ...groups.members, placeholder: sized.count?.toString() };
  const firstLeg = groups.legs.find(({ key }) => isLetter(key))?.key;
  return (
    <>
      <Card>
        {mark.derived ? (
          list([groups.mark])
        ) : (
          <View className="flex-row gap-3">
            <View className="flex-[3]">
              <MemberPicker name={sized.name} onPress={() => setChoosing(true)} />
            </View>
            <View className="flex-[2]">{list([groups.mark])}</View>
          </View>
        )}
        <ShapePicker
          shape={chosenShape(mark.entries)}
          spec={mark.read.spec}
          onChange={(code) => editing.change((entries) => withShape(entries, code))}
        />
        {list([groups.size, ...groups.legs, ...groups.count], { onSubmit, autoFocus: editing.justAdded && firstLeg })}
        {list([groups.countBy, members])}
      </Card>
      {groups.hooks.length > 0 && <Card>{list(groups.hooks)}</Card>}
      <Disclosure
        title="Note, stated length, laps"
        summary={typed.map(({ key, label }) => `${label}: ${reading.fields[key].entry.text}`).join(' · ')}
        forceOpen={needLook(groups.more)}
      >
        {list(groups.more)}
      </Disclosure>
      {choosing && <MemberSheet job={job} basis={basis} onChoose={editing.moveTo} onClose={() => setChoosing(false)} />}
    </>
  );
}
