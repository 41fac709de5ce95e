import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { thumbnailOf } from '@/calculators/thumbnail';
import type { Calculator } from '@/calculators/types';
import { Sketch } from '@/components/common/Diagram';
import { IconSquare, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/theme';

interface TileProps {
  title: string;
  columns: number;
  onPress: () => void;
}

const PICTURE = 48;

function Tile({ title, columns, onPress, children }: TileProps & { children: ReactNode }): ReactElement {
  return (
    <View className="p-1" style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}>
      <Pressable
        role="button"
        aria-label={title}
        onPress={onPress}
        className="grow items-center gap-1.5 rounded-lg border border-line bg-card px-0.5 py-2.5 active:bg-tint"
      >
        {children}
        <Text
          variant="chip"
          color="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          className="max-w-full text-center"
        >
          {title}
        </Text>
      </Pressable>
    </View>
  );
}

export function IconTile({ icon, tone, ...tile }: TileProps & { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <Tile {...tile}>
      <IconSquare name={icon} tone={tone} size={PICTURE} />
    </Tile>
  );
}

export function CalculatorTile({ calculator, columns }: { calculator: Calculator; columns: number }): ReactElement {
  const tile = { title: calculator.title, columns, onPress: () => router.navigate(`/calculator/${calculator.key}`) };
  const drawing = thumbnailOf(calculator);
  if (!drawing) return <IconTile {...tile} icon={calculator.icon as IconName} tone={calculator.tone} />;
  return (
    <Tile {...tile}>
      <Sketch drawing={drawing} width={76} height={PICTURE} weight={0.8} />
    </Tile>
  );
}
