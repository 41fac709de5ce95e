import type { ReactElement } from 'react';
import { showWeight } from '@/calculators/schedule/show';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { useBars } from './useBars';

/** The member's steel. An error is only named here, since its field gives the reason and there is half a row. */
export function BarsBanner({ memberId }: { memberId: string }): ReactElement {
  const { bars, steel, sized, basis } = useBars(memberId);
  const { count = 1 } = sized;
  const wrong = bars.fields.find(({ key }) => bars.reading.fields[key].error);
  const unmade = steel.marks.find(({ problem }) => problem);
  const problem = wrong ? `Correct “${wrong.label}”` : (steel.problem ?? (unmade && `Correct mark ${unmade.name}`));
  return (
    <ResultBanner
      narrow
      label="Steel"
      text={problem ? undefined : showWeight(steel.kg, basis)}
      note={count > 1 ? `in all ${count}` : undefined}
      caution={bars.doubts[0]?.caution}
      problem={problem}
      isError={bars.isError || unmade !== undefined}
    />
  );
}
