import type { ReactElement } from 'react';
import { Columns, ScrollBody } from '@/components/common/Screen';
import { PourOptionsCard } from './PourOptionsCard';
import { PourResults } from './PourResults';

/** How a job's concrete is supplied, and what to order. */
export function ConcreteView(): ReactElement {
  return (
    <ScrollBody>
      <Columns inputs={<PourOptionsCard />} results={<PourResults />} />
    </ScrollBody>
  );
}
