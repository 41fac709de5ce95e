import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { Diagram } from '@/components/common/Diagram';
import { useColumnWidth } from '@/components/common/Screen';
import { sizeMember, useJobAfterTyping, useOpenJob } from './useJob';

/** On a short screen the drawing gives way to the fields, as far as its labels allow. */
const heightFor = (screenHeight: number, sizes: number): number =>
  Math.min(240, Math.max(sizes > 3 ? 168 : 104, Math.round((screenHeight - 400) * 0.34)));

interface Props {
  memberId: string;
  /** The key of the field being edited. */
  active?: string;
}

export function MemberDiagram({ memberId, active }: Props): ReactElement | null {
  const { height } = useWindowDimensions();
  const width = useColumnWidth();
  const { basis } = useOpenJob();
  const { member, form } = sizeMember(useJobAfterTyping(), basis, memberId);
  if (!member.shape) return null;
  const { title, fields, draw } = MEMBER_SHAPES[member.shape];
  return (
    <Diagram
      drawing={draw(form.reading, basis.decimalMark)}
      label={`${title} diagram`}
      active={active}
      likelyWidth={width}
      height={heightFor(height, fields.length)}
    />
  );
}
