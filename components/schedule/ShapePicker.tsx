import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { shapeTitle } from '@/calculators/schedule/describe';
import { Sketch } from '@/components/common/Diagram';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { COMMON_SHAPES, NO_SHAPE, OTHER_SHAPES } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { sketchShape } from '@/functions/rebar/sketch';

interface Props {
  shape: ShapeCode;
  onChange: (code: string) => void;
}

function ShapeGrid({
  title,
  shapes,
  shape,
  onChange,
}: Props & { title: string; shapes: readonly ShapeCode[] }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="eyebrow">{title}</Text>
      <View role="radiogroup" aria-label={title} className="-mx-1 flex-row flex-wrap">
        {shapes.map((one) => (
          <Pressable
            key={one.code}
            role="radio"
            aria-label={shapeTitle(one)}
            aria-checked={one === shape}
            onPress={() => onChange(one.code)}
            className="w-1/3 p-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center rounded-md border-[1.5px] p-1',
                one === shape ? 'border-deep bg-tint' : 'border-line bg-card',
              )}
            >
              <Sketch drawing={sketchShape(one)} width={80} height={52} weight={0.75} />
              <Text variant="chip" className="text-center">
                {shapeTitle(one)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** The chosen shape, which opens the grid of all of them. `title` names the bar's hooks, whose own fields are out of sight. */
export function ShapePicker({ shape, title, onChange }: Props & { title: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (code: string): void => {
    setOpen(false);
    onChange(code);
  };
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-3 rounded-md border-[1.5px] border-fieldLine px-3">
        <Sketch drawing={sketchShape(shape)} width={56} height={40} weight={0.7} />
        <View className="flex-1 py-1">
          <Text variant="caption">Shape</Text>
          <Text variant="cardTitle">{title}</Text>
        </View>
        <Icon name="chevron-down" />
        <PressCover label="Shape" hint={title} onPress={() => setOpen(true)} />
      </View>
      {open && (
        <Sheet title="Shape" subtitle="With its BS 8666:2020 code" onClose={() => setOpen(false)}>
          <ShapeGrid title="Most used" shapes={COMMON_SHAPES} shape={shape} onChange={choose} />
          <ShapeGrid title="Other shapes" shapes={[...OTHER_SHAPES, NO_SHAPE]} shape={shape} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
