import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Reinforcement } from '@/calculators/members/reinforce';
import type { MemberSteel } from '@/calculators/schedule/readSteel';
import { showWeight } from '@/calculators/schedule/show';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import type { Display } from '@/types/basis';

interface Props {
  bars: Reinforcement;
  steel: MemberSteel;
  count?: number;
  basis: Display;
  /** Stands beside it. */
  children: ReactNode;
}

/** The member's steel. An error is only named here, since its field gives the reason and there is half a row. */
export function BarsBanner({ bars, steel, count = 1, basis, children }: Props): ReactElement {
  const wrong = bars.fields.find(({ key }) => bars.reading.fields[key].error);
  const unmade = steel.marks.find(({ problem }) => problem);
  const problem = wrong ? `Correct “${wrong.label}”` : (steel.problem ?? (unmade && `Correct mark ${unmade.name}`));
  return (
    <View className="flex-row gap-2">
      <View className="flex-[3]">
        <ResultBanner
          narrow
          label="Steel"
          text={problem ? undefined : showWeight(steel.kg, basis)}
          note={count > 1 ? `in all ${count}` : undefined}
          caution={bars.doubts[0]?.caution}
          problem={problem}
          isError={bars.isError || unmade !== undefined}
        />
      </View>
      {children ? <View className="flex-[2]">{children}</View> : null}
    </View>
  );
}
