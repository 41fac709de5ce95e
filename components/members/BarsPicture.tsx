import type { ReactElement } from 'react';
import type { Pictures } from '@/calculators/members/types';
import { Diagram } from '@/components/common/Diagram';
import { useBarsAfterTyping } from './useBars';

const LABELS = { section: 'Section with its bars', face: 'Layout of its bars' };

interface Props {
  memberId: string;
  view: keyof Pictures;
  /** The key of the set being edited. */
  active?: string;
  height: number;
}

/** It is not even worked out until typing pauses. */
export function BarsPicture({ memberId, view, active, height }: Props): ReactElement | undefined {
  const { draw } = useBarsAfterTyping(memberId).bars;
  return draw && <Diagram drawing={draw()[view]} label={LABELS[view]} active={active} height={height} />;
}
