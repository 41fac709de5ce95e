import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readFields } from '@/calculators/fields/read';
import { COUNT, NAME } from '@/calculators/job/sizeFields';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { memberTitle } from '@/calculators/schedule/describe';
import { shapelessMember } from '@/calculators/schedule/editMarks';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { ShortList } from '@/components/common/ShortList';
import { Text } from '@/components/common/Text';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';
import type { Member } from '@/types/job';
import type { Entries } from '@/types/measure';

const NEW_MEMBER = [
  { ...NAME, label: 'New member', placeholder: 'Beam B1', optional: false, half: true },
  { ...COUNT, label: 'How many', half: true },
];

interface SheetProps extends Pick<JobProps, 'job' | 'basis'> {
  onChoose: (member: Member) => void;
  onClose: () => void;
}

export function MemberSheet({ job, basis, onChoose, onClose }: SheetProps): ReactElement {
  const [entries, setEntries] = useState<Entries>({});
  const reading = readFields(NEW_MEMBER, entries, basis);
  const members = sizeMembers(job, basis).map((sized) => ({ id: sized.member.id, sized }));
  const choose = (member: Member): void => {
    onClose();
    onChoose(member);
  };
  const add = (): void => void (reading.valid && choose({ ...shapelessMember(), entries }));
  return (
    <Sheet title="Member" subtitle="What these bars belong to" onClose={onClose}>
      <FieldList
        bare
        fields={NEW_MEMBER}
        reading={reading}
        onChange={(key, entry) => setEntries((now) => ({ ...now, [key]: entry }))}
        onSubmit={add}
      />
      <Button kind="brand" label="Add member" disabled={!reading.valid} onPress={add} />
      {members.length > 0 && (
        <ShortList items={members} searchLabel="Find a member" textOf={({ sized }) => memberTitle(sized.name)}>
          {({ sized: { name, count, member } }) => (
            <Row title={memberTitle(name)} value={count ? `× ${count}` : undefined} onPress={() => choose(member)} />
          )}
        </ShortList>
      )}
    </Sheet>
  );
}

/** The member that a mark is in, which opens the choice of another. */
export function MemberPicker({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label">Member</Text>
      <View className="min-h-[50px] flex-row items-center gap-1 rounded-md border-[1.5px] border-fieldLine px-3">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {memberTitle(name)}
        </Text>
        <Icon name="chevron-down" />
        <PressCover label="Member" hint={memberTitle(name)} onPress={onPress} />
      </View>
    </View>
  );
}
