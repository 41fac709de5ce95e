import { memo, useRef, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { ScrollView, View } from 'react-native';
import { lineText } from '@/calculators/plain/tape';
import { Text } from '@/components/common/Text';
import { formatAmount } from '@/functions/tape/amount';
import type { TapeLine } from '@/functions/tape/readTape';
import type { DecimalMark } from '@/types/measure';

interface LineText {
  text: string;
  running?: string;
}

const Line = memo(function Line({ text, running }: LineText): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-3 py-0.5">
      <Text variant="figure" className="shrink">
        {text}
      </Text>
      {running ? <Text variant={text === '=' ? 'figure' : 'caption'}>{running}</Text> : null}
    </View>
  );
});

const EarlierLines = memo(function EarlierLines({ lines }: { lines: LineText[] }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showLast = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      role="group"
      aria-label="Tape"
      tabIndex={0}
      onLayout={showLast}
      onContentSizeChange={showLast}
      contentContainerClassName="grow justify-end pt-1"
    >
      {lines.map((line, at) => (
        <Line key={at} {...line} />
      ))}
    </ScrollView>
  );
}, isEqual);

/** What has been keyed, with the running result beside each step. The last line stands still under those that scroll. */
export function TapeLines({ lines, mark }: { lines: TapeLine[]; mark: DecimalMark }): ReactElement {
  const texts = lines.map((line) => ({
    text: lineText(line, mark),
    running: line.sign && line.running && formatAmount(line.running, mark),
  }));
  const last = texts.at(-1);
  return (
    <View className="mx-3 my-1 flex-1 overflow-hidden rounded-lg border border-line bg-card pb-1">
      <EarlierLines lines={texts.slice(0, -1)} />
      {last ? (
        <Line {...last} />
      ) : (
        <Text variant="caption" className="px-3 pb-1">
          For 3/16 and the other sixteenths, tap 1/16 first.
        </Text>
      )}
    </View>
  );
}
