import type { ReactElement } from 'react';
import { readOptions } from '@/calculators/concrete/options';
import { Columns, ScrollBody } from '@/components/common/Screen';
import type { JobProps } from '@/components/job/pages';
import { PourOptionsCard } from './PourOptionsCard';
import { PourResults } from './PourResults';

/** How a job's concrete is supplied, and what to order. */
export function ConcreteView(props: JobProps): ReactElement {
  const { job, basis, update } = props;
  return (
    <ScrollBody>
      <Columns
        inputs={<PourOptionsCard options={readOptions(job, basis)} update={update} />}
        results={<PourResults {...props} />}
      />
    </ScrollBody>
  );
}
