import { useState, type ReactElement } from 'react';
import type { Calculator } from '@/calculators/types';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { formatAmount, formatMixed } from '@/functions/tape/amount';
import { openOperand, press, type TapeKey } from '@/functions/tape/press';
import { readTape } from '@/functions/tape/readTape';
import { useSource } from '@/hooks/useSource';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import { tapFeedback } from '@/services/haptics';
import type { TapeState } from '@/types/tape';
import { Keypad } from './Keypad';
import { TapeLines } from './TapeLines';

export function TapeScreen({ calculator, work }: { calculator: Calculator; work: Work<TapeState> }): ReactElement {
  const { keys } = useSource(work.typed);
  const mark = work.basis.decimalMark;
  const { lines, running, problem, unfinished } = readTape(keys);
  const { top, fraction } = openOperand(keys);
  /** Why the last tap was refused. It shows until the tape changes. */
  const [failed, setFailed] = useState<{ keys: string[]; error: string }>();

  const put = (next: string[]): void => work.update((now) => ({ ...now, keys: next }));
  const onKey = useStableCallback((key: TapeKey) => {
    tapFeedback();
    const pressed = press(keys, key);
    setFailed(pressed.ok ? undefined : { keys, error: pressed.error });
    if (pressed.ok) put(pressed.value);
  });
  const clear = useStableCallback(() => {
    setFailed(undefined);
    if (keys.length > 4) toast.done('Tape cleared', { label: 'Undo', onPress: () => put(keys) });
    put([]);
  });

  const error = failed?.keys === keys ? failed.error : unfinished ? undefined : problem;
  return (
    <Screen
      header={<CalculatorHeader title={calculator.title} handle={work.handle} />}
      pinned={
        <TotalBanner
          label={unfinished && !error ? 'So far' : 'Result'}
          text={running && !error ? formatAmount(running, mark) : undefined}
          note={running && formatMixed(running)}
          problem={error ?? problem ?? `For 5' 7 3/8", tap 5, ft, 7, 3/8`}
          isError={error !== undefined}
        />
      }
      footer={
        <>
          <Button grow label="Clear" onPress={clear} />
          <SaveFooter handle={work.handle} billable={false} ready={running !== undefined && problem === undefined} />
        </>
      }
    >
      <TapeLines lines={lines} mark={mark} />
      <Keypad top={top} fraction={fraction} mark={mark} onKey={onKey} />
    </Screen>
  );
}
