import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { memberTitle } from '@/calculators/schedule/describe';
import type { MemberSteel } from '@/calculators/schedule/readSteel';
import { showWeight } from '@/calculators/schedule/show';
import { Disclosure } from '@/components/common/Card';
import { SearchBox } from '@/components/common/SearchBox';
import { Text } from '@/components/common/Text';
import { search } from '@/functions/search';
import type { Display } from '@/types/basis';
import { CheckRow } from './CheckRow';

/** A sheet mounts every row that it is given. */
const MOST_SHOWN = 20;

interface Props {
  members: readonly MemberSteel[];
  chosen: readonly string[];
  display: Display;
  onChange: (memberIds: string[]) => void;
}

/** Which members are sent. */
export function MemberChoice({ members, chosen, display, onChange }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = search(members, query, ({ name }) => memberTitle(name));
  const choose = (some: readonly MemberSteel[], wanted: boolean): void =>
    onChange(members.filter((one) => (some.includes(one) ? wanted : chosen.includes(one.id))).map(({ id }) => id));
  return (
    <Disclosure
      title="Members to send"
      summary={chosen.length === members.length ? `All ${members.length}` : `${chosen.length} of ${members.length}`}
    >
      {members.length > MOST_SHOWN && <SearchBox label="Find a member" value={query} onChange={setQuery} />}
      <View className="-mx-3">
        <CheckRow
          label={query ? 'All that are found' : 'All members'}
          checked={found.every(({ id }) => chosen.includes(id))}
          onChange={(wanted) => choose(found, wanted)}
        />
        {found.slice(0, MOST_SHOWN).map((member) => (
          <CheckRow
            key={member.id}
            label={memberTitle(member.name)}
            note={showWeight(member.kg, display)}
            checked={chosen.includes(member.id)}
            onChange={(wanted) => choose([member], wanted)}
          />
        ))}
      </View>
      {found.length > MOST_SHOWN && <Text variant="caption">Search to find {found.length - MOST_SHOWN} more.</Text>}
    </Disclosure>
  );
}
