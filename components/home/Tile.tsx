import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import thumbnails from '@/assets/thumbnails.json';
import type { Calculator } from '@/calculators/types';
import { showCalculator } from '@/components/calculator/paths';
import { IconSquare, type IconName } from '@/components/common/Icon';
import { Picture } from '@/components/common/Picture';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import { THUMBNAIL } from '@/constants/theme';
import type { Stroke } from '@/functions/drawing/layout';

const THUMBNAILS: Record<string, Stroke[] | undefined> = thumbnails;

// Without classes, each tile is spared two of NativeWind's wrappers at the start.
const styles = StyleSheet.create({ cell: { padding: 4 }, title: { maxWidth: '100%', textAlign: 'center' } });

/** Rounded down, so that a full row never wraps. */
export const shareOf = (part: number, whole: number): `${number}%` => `${Math.floor((10_000 * part) / whole) / 100}%`;

export function CalculatorTile({ calculator, columns }: { calculator: Calculator; columns: number }): ReactElement {
  const { key, title, icon, tone } = calculator;
  const strokes = THUMBNAILS[key];
  return (
    <View cssInterop={false} style={[styles.cell, { width: shareOf(1, columns) }]}>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => showCalculator(key)}
        className="grow items-center gap-1.5 rounded-lg border border-line bg-card px-0.5 py-2.5 active:bg-tint"
      >
        {strokes ? (
          <Picture strokes={strokes} {...THUMBNAIL} />
        ) : (
          <IconSquare name={icon as IconName} tone={tone} size={THUMBNAIL.height} />
        )}
        <Text variant="chip" color="heading" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
      </Pressable>
    </View>
  );
}
