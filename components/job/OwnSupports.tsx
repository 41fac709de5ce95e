import type { ReactElement } from 'react';
import { FIRST_SUPPORT, SUPPORT_WIDTH } from '@/calculators/concrete/frameFields';
import { Button } from '@/components/common/Button';
import type { Member } from '@/types/job';
import type { Entry } from '@/types/measure';

interface Props {
  member: Member;
  onChange: (key: string, entry: Entry) => void;
}

/** Offers a beam that has supports a width for each of them. */
export function OwnSupports({ member: { entries }, onChange }: Props): ReactElement | null {
  if (entries[FIRST_SUPPORT] || !entries[SUPPORT_WIDTH.key]?.text) return null;
  return <Button kind="plain" label="The supports differ" onPress={() => onChange(FIRST_SUPPORT, { text: '' })} />;
}
