import type { ReactElement } from 'react';
import { View } from 'react-native';
import { withFormulas } from '@/calculators/work/kinds';
import { describeCorrection } from '@/calculators/work/record';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { WorkHandle } from '@/hooks/useWork';
import { useCustomCalcs } from '@/stores/customCalcs';
import { changeWork } from '@/stores/work';
import type { Calculation } from '@/types/calculation';

/** Says where a rule, or the user's own formula, has been corrected since this was saved. */
export function SavedNotice({ saved, handle }: { saved: Calculation; handle: WorkHandle }): ReactElement | null {
  const customCalcs = useCustomCalcs((store) => store.customCalcs);
  const correction = describeCorrection(saved);
  const outdated = withFormulas(saved.state, customCalcs) !== saved.state;
  if (!correction && !outdated) return null;
  return (
    <View className="w-full max-w-[960px] self-center px-3 pt-2">
      {correction ? (
        <Notice tone="warning" text={correction} />
      ) : (
        <Notice tone="info" text="This calculator’s formulas have changed since this was saved.">
          <Button
            label="Use the new formulas"
            onPress={() => changeWork(handle, (state) => withFormulas(state, customCalcs))}
          />
        </Notice>
      )}
    </View>
  );
}
