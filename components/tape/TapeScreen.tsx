import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { lineText, tapeTakeoff } from '@/calculators/plain/tape';
import type { Calculator } from '@/calculators/types';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { formatAmount } from '@/functions/tape/amount';
import { press } from '@/functions/tape/press';
import { readTape } from '@/functions/tape/readTape';

import type { Work } from '@/hooks/useWork';
import { tapFeedback } from '@/services/haptics';
import type { TapeState } from '@/types/tape';
import { Keypad, type PadKey } from './Keypad';

export function TapeScreen({ calculator, work }: { calculator: Calculator; work: Work<TapeState> }): ReactElement {
  const { keys } = work.state;
  const mark = work.basis.decimalMark;
  const { lines, running, problem, unfinished } = useMemo(() => readTape(keys), [keys]);
  const [refusal, setRefusal] = useState<string>();
  const tape = useRef<ScrollView>(null);

  const onKey = (key: PadKey): void => {
    tapFeedback();
    const put = (next: string[]): void => work.update((now) => ({ ...now, keys: next }));
    if (key === 'clear') {
      setRefusal(undefined);
      if (keys.length > 4) toast.done('Tape cleared', { label: 'Undo', onPress: () => put(keys) });
      return put([]);
    }
    const pressed = press(keys, key);
    setRefusal(pressed.ok ? undefined : pressed.error);
    if (pressed.ok) put(pressed.value);
  };

  const fault = refusal ?? (unfinished ? undefined : problem);
  const result = problem === undefined ? running : undefined;
  return (
    <Screen
      header={<CalculatorHeader title={calculator.title} work={work} />}
      pinned={
        <TotalBanner
          label={unfinished && !fault ? 'So far' : 'Result'}
          text={running && !fault ? formatAmount(running, mark) : undefined}
          problem={fault ?? problem ?? `For 5' 7 3/8", tap 5, ft, 7, in, 3, 3/8`}
          isError={fault !== undefined}
        />
      }
      footer={<SaveFooter work={work} billable={false} takeoff={result && (() => tapeTakeoff(lines, result, mark))} />}
    >
      <View className="mx-3 my-1 flex-1 rounded-lg border border-line bg-card">
        <ScrollView
          ref={tape}
          role="group"
          aria-label="Tape"
          tabIndex={0}
          onContentSizeChange={() => tape.current?.scrollToEnd({ animated: false })}
          contentContainerClassName="grow justify-end px-3 py-1"
        >
          {lines.map((line, at) => (
            <View key={at} className="flex-row items-baseline justify-between gap-3 py-0.5">
              <Text variant="figure" className="shrink">
                {lineText(line, mark)}
              </Text>
              {line.sign && line.running && (
                <Text variant={line.sign === '=' ? 'figure' : 'caption'}>{formatAmount(line.running, mark)}</Text>
              )}
            </View>
          ))}
        </ScrollView>
      </View>
      <Keypad keys={keys} mark={mark} onKey={onKey} />
    </Screen>
  );
}
