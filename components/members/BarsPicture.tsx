import type { ReactElement } from 'react';
import type { Pictures } from '@/calculators/members/types';
import { Diagram } from '@/components/common/Diagram';
import { useAfterTyping } from '@/hooks/useAfterTyping';

const LABELS = { section: 'Section with its bars', face: 'Layout of its bars' };

interface Props {
  draw: () => Pictures;
  view: keyof Pictures;
  /** The key of the set being edited. */
  active?: string;
  height: number;
}

/** It is not even worked out until typing pauses. */
export function BarsPicture({ draw, view, active, height }: Props): ReactElement {
  const held = useAfterTyping(draw);
  return <Diagram drawing={held()[view]} label={LABELS[view]} active={active} height={height} />;
}
