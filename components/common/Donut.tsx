import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { series } from '@/constants/theme';
import { StatList } from './StatStrip';
import { Text } from './Text';
import type { Total } from './TotalBanner';

const SIZE = 200;
const RING = SIZE * 0.2;
const RADIUS = (SIZE - RING) / 2;
const ROUND = 2 * Math.PI * RADIUS;

const colorAt = (at: number): string => series[at % series.length];

/** Shares of a total, with the figures in a legend below. */
export function Donut({
  total,
  slices,
}: {
  total: Total;
  slices: readonly (Total & { value: number })[];
}): ReactElement {
  const sum = (some: typeof slices): number => some.reduce((soFar, { value }) => soFar + value, 0);
  const whole = sum(slices) || 1;
  const gap = slices.length > 1 ? 2 : 0;
  return (
    <View className="gap-2">
      <View className="items-center justify-center">
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ value }, at) => (
            <Circle
              key={at}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colorAt(at)}
              strokeWidth={RING}
              strokeDasharray={[Math.max(0, (value / whole) * ROUND - gap), ROUND]}
              transform={`rotate(${(sum(slices.slice(0, at)) / whole) * 360 - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
        <View className="absolute items-center" style={{ width: SIZE - 2 * RING - 8 }}>
          <Text variant="caption" maxFontSizeMultiplier={1} className="text-center">
            {total.label}
          </Text>
          <Text
            variant="figure"
            style={{ fontSize: Math.min(16, 132 / total.text.length) }}
            maxFontSizeMultiplier={1}
            className="max-w-full text-center"
          >
            {total.text}
          </Text>
        </View>
      </View>
      <StatList stats={slices.map((slice, at) => ({ ...slice, swatch: colorAt(at) }))} />
    </View>
  );
}
