import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MemberRun } from '@/calculators/concrete/readMember';
import { Diagram } from '@/components/common/Diagram';
import type { DecimalMark } from '@/types/measure';

/** On a short screen the drawing gives way to the fields, as far as its labels allow. */
const heightFor = (screenHeight: number, sizes: number): number =>
  Math.min(240, Math.max(sizes > 3 ? 168 : 104, Math.round((screenHeight - 400) * 0.34)));

interface Props {
  run: MemberRun;
  mark: DecimalMark;
  /** The key of the field being edited. */
  active?: string;
}

export function MemberDiagram({ run: { shape, reading }, mark, active }: Props): ReactElement {
  const height = heightFor(useWindowDimensions().height, shape.fields.length);
  return (
    <Diagram drawing={shape.draw(reading, mark)} label={`${shape.title} diagram`} active={active} height={height} />
  );
}
