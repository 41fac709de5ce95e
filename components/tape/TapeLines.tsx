import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { lineText } from '@/calculators/plain/tape';
import { Text } from '@/components/common/Text';
import { formatAmount } from '@/functions/tape/amount';
import type { TapeLine } from '@/functions/tape/readTape';
import type { DecimalMark } from '@/types/measure';

const Line = memo(function Line({ text, running }: { text: string; running?: string }): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-3 py-0.5">
      <Text variant="figure" className="shrink">
        {text}
      </Text>
      {running ? <Text variant={text === '=' ? 'figure' : 'caption'}>{running}</Text> : null}
    </View>
  );
});

/** What has been keyed, with the running result beside each step. The last line stays in sight. */
export function TapeLines({ lines, mark }: { lines: TapeLine[]; mark: DecimalMark }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showLast = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <View className="mx-3 my-1 flex-1 rounded-lg border border-line bg-card">
      <ScrollView
        ref={scroller}
        role="group"
        aria-label="Tape"
        tabIndex={0}
        onLayout={showLast}
        onContentSizeChange={showLast}
        contentContainerClassName="grow justify-end px-3 py-1"
      >
        {lines.length === 0 && <Text variant="caption">For 3/16 and the other sixteenths, tap 1/16 first.</Text>}
        {lines.map((line, at) => (
          <Line
            key={at}
            text={lineText(line, mark)}
            running={line.sign && line.running && formatAmount(line.running, mark)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
