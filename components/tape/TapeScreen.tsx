import { useState, type ReactElement } from 'react';
import type { Calculator } from '@/calculators/types';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { dismissToast, toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { formatAmount, formatMixed } from '@/functions/tape/amount';
import { openOperand, press, type TapeKey } from '@/functions/tape/press';
import { readTape } from '@/functions/tape/readTape';
import { useSource, useSourcePart } from '@/hooks/useSource';
import type { Work } from '@/hooks/useWork';
import { tapFeedback } from '@/services/haptics';
import { deriveSource, type Source } from '@/stores/source';
import type { DecimalMark } from '@/types/measure';
import type { TapeState } from '@/types/tape';
import { Keypad } from './Keypad';
import { TapeLines } from './TapeLines';

/** Why the last tap was refused. It shows until the tape changes. */
interface Refusal {
  keys: string[];
  error: string;
}

interface PartProps {
  tape: Source<ReturnType<typeof readTape> & { keys: string[] }>;
  mark: DecimalMark;
}

function TapeBanner({ tape, mark, refusal }: PartProps & { refusal?: Refusal }): ReactElement {
  const { keys, running, problem, unfinished } = useSource(tape);
  const error = refusal?.keys === keys ? refusal.error : unfinished ? undefined : problem;
  return (
    <TotalBanner
      label={unfinished && !error ? 'So far' : 'Result'}
      text={running && !error ? formatAmount(running, mark) : undefined}
      note={running && formatMixed(running)}
      problem={error ?? problem ?? `For 5' 7 3/8", tap 5, ft, 7, 3/8`}
      isError={error !== undefined}
    />
  );
}

const Lines = ({ tape, mark }: PartProps): ReactElement => <TapeLines lines={useSource(tape).lines} mark={mark} />;

function Keys({ tape, mark, onKey }: PartProps & { onKey: (key: TapeKey) => void }): ReactElement {
  const { top, fraction } = useSourcePart(tape, ({ keys }) => {
    const open = openOperand(keys);
    return { top: open.top, fraction: open.fraction };
  });
  return <Keypad top={top} fraction={fraction} mark={mark} onKey={onKey} />;
}

export function TapeScreen({ calculator, work }: { calculator: Calculator; work: Work<TapeState> }): ReactElement {
  const { typed, handle } = work;
  const mark = work.basis.decimalMark;
  const tape = deriveSource(typed, ({ keys }) => ({ ...readTape(keys), keys }));
  const ready = useSourcePart(tape, ({ running, problem }) => running !== undefined && problem === undefined);
  const [refusal, setRefusal] = useState<Refusal>();

  const put = (next: string[]): void => work.update((now) => ({ ...now, keys: next }));
  function onKey(key: TapeKey): void {
    tapFeedback();
    // An Undo of Clear would now lose what has been keyed since.
    dismissToast();
    const { keys } = typed.get();
    const pressed = press(keys, key);
    setRefusal(pressed.ok ? undefined : { keys, error: pressed.error });
    if (pressed.ok) put(pressed.value);
  }
  function clear(): void {
    const { keys } = typed.get();
    setRefusal(undefined);
    if (keys.length > 4) toast.done('Tape cleared', { label: 'Undo', onPress: () => put(keys) });
    put([]);
  }

  return (
    <Screen
      header={<CalculatorHeader title={calculator.title} handle={handle} />}
      pinned={<TapeBanner tape={tape} mark={mark} refusal={refusal} />}
      footer={
        <>
          <Button grow label="Clear" onPress={clear} />
          <SaveFooter handle={handle} billable={false} ready={ready} />
        </>
      }
    >
      <Lines tape={tape} mark={mark} />
      <Keys tape={tape} mark={mark} onKey={onKey} />
    </Screen>
  );
}
