import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import type { Total } from './TotalBanner';

/** Two or three centred figures split by hairlines. */
export function StatStrip({ stats }: { stats: readonly Total[] }): ReactElement {
  return (
    <View className="flex-row rounded-md bg-page py-2">
      {stats.map(({ label, text, note }, at) => (
        <View key={label} className={clsx('shrink grow items-center border-line px-1', at > 0 && 'border-l')}>
          <Text variant="caption" className="text-center">
            {label}
          </Text>
          <Text variant="figure" className="max-w-full text-center">
            {text}
          </Text>
          {note ? (
            <Text variant="caption" className="text-center">
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

interface Stat extends Total {
  /** The colour of its share in a chart. */
  swatch?: string;
}

const StatRow = memo(function StatRow({ label, text, note, swatch, first }: Stat & { first: boolean }): ReactElement {
  return (
    <View
      className={clsx('flex-row flex-wrap items-center justify-end gap-x-3 border-line py-2', !first && 'border-t')}
    >
      {swatch ? <View className="h-3 w-3 rounded-full" style={{ backgroundColor: swatch }} /> : null}
      <View className="shrink grow basis-24">
        <Text>{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <Text variant="figure" className="max-w-full text-right">
        {text}
      </Text>
    </View>
  );
});

/** Figures one under another, labels at the left. */
export function StatList({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View>
      {stats.map(({ label, text, note, swatch }, at) => (
        <StatRow key={at} label={label} text={text} note={note} swatch={swatch} first={at === 0} />
      ))}
    </View>
  );
}
