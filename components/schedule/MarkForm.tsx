import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Field } from '@/calculators/fields/types';
import { barTitle } from '@/calculators/schedule/describe';
import type { MarkFields } from '@/calculators/schedule/markFields';
import { chosenShape, isLetter } from '@/calculators/schedule/markShape';
import { withShape } from '@/calculators/schedule/newMark';
import { Card, Disclosure } from '@/components/common/Card';
import { FieldList } from '@/components/fields/FieldList';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { useMarkOnPage } from './markOnPage';
import { MemberPicker, MemberSheet } from './MemberPicker';
import { ShapePicker } from './ShapePicker';

const PARTS = {
  name: ({ mark }) => [mark],
  sizes: ({ size, legs, count }) => [size, ...legs, ...count],
  counting: ({ countBy, members }, count) => [countBy, { ...members, placeholder: count?.toString() }],
  hooks: ({ hooks }) => hooks,
  more: ({ more }) => more,
} satisfies Record<string, (groups: MarkFields, memberCount?: number) => Field[]>;

function Fields({ part }: { part: keyof typeof PARTS }): ReactElement {
  const { shown, editing, onActive } = useMarkOnPage();
  const { groups, reading } = shown.mark.read;
  const { fresh, justAdded, tried, change, addAndNext } = editing;
  return (
    <FieldList
      bare
      fields={PARTS[part](groups, shown.sized.count)}
      reading={reading}
      onChange={(key, entry) => change((entries) => ({ ...entries, [key]: entry }))}
      onActive={onActive}
      onSubmit={fresh && part === 'sizes' ? addAndNext : undefined}
      autoFocus={justAdded && groups.legs.find(({ key }) => isLetter(key))?.key}
      showMissing={tried}
    />
  );
}

interface MainProps {
  /** The name of its member, where it can be moved to another. */
  member?: string;
  shape: ShapeCode;
  title: string;
  onMember: () => void;
  onShape: (code: string) => void;
}

function MainCard({ member, shape, title, onMember, onShape }: MainProps): ReactElement {
  return (
    <Card>
      <View className="flex-row gap-3">
        {member !== undefined && (
          <View className="flex-[3]">
            <MemberPicker name={member} onPress={onMember} />
          </View>
        )}
        <View className="flex-[2]">
          <Fields part="name" />
        </View>
      </View>
      <ShapePicker shape={shape} title={title} onChange={onShape} />
      <Fields part="sizes" />
      <Fields part="counting" />
    </Card>
  );
}

function MoreCard({ summary, forceOpen }: { summary: string; forceOpen: boolean }): ReactElement {
  return (
    <Disclosure title="Note, stated length, laps" summary={summary} forceOpen={forceOpen}>
      <Fields part="more" />
    </Disclosure>
  );
}

/** A mark's fields. Those that most marks leave alone are folded away, until one has an error. */
export function MarkForm(): ReactElement {
  const { props, shown, editing } = useMarkOnPage();
  const [choosing, setChoosing] = useState(false);
  const { change, moveTo } = editing;
  const { groups, reading, spec } = shown.mark.read;
  const isOwn = !shown.mark.derived;
  const member = shown.sized.name;
  const takesHooks = groups.hooks.length > 0;
  const folded = groups.more.map((field) => ({ field, ...reading.fields[field.key] }));
  const typed = folded.filter(({ field, entry }) => field.kind !== 'choice' && entry.text.trim());
  return (
    <>
      <MainCard
        member={isOwn ? member : undefined}
        shape={chosenShape(shown.mark.entries)}
        title={barTitle(spec)}
        onMember={() => setChoosing(true)}
        onShape={(code) => change((entries) => withShape(entries, code))}
      />
      {takesHooks && (
        <Card>
          <Fields part="hooks" />
        </Card>
      )}
      <MoreCard
        summary={typed.map(({ field, entry }) => `${field.label}: ${entry.text}`).join(' · ')}
        forceOpen={folded.some(({ error, doubt }) => error ?? doubt)}
      />
      {choosing && (
        <MemberSheet job={props.job} basis={props.basis} onChoose={moveTo} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
