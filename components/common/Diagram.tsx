import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import { fonts } from '@/constants/theme';
import { layOut, type Box } from '@/functions/drawing/layout';
import { useAfterTyping } from '@/hooks/useAfterTyping';
import type { Drawing } from '@/types/drawing';
import { Picture } from './Picture';

const Label = memo(SvgText);

/** A drawing at a fixed size, as in a row. */
export function Sketch({
  drawing,
  fontSize = 12,
  ...size
}: Omit<Box, 'fontSize'> & { drawing: Drawing; fontSize?: number }): ReactElement {
  const { strokes, captions } = layOut(drawing, { ...size, fontSize });
  return (
    <Picture strokes={strokes} width={size.width} height={size.height}>
      {captions.map(({ text, x, y, color, active }, at) => (
        <Label
          key={at}
          x={x}
          y={y}
          fill={color}
          fontSize={fontSize}
          fontFamily={active ? fonts.bold : fonts.medium}
          textAnchor="middle"
          wordSpacing={text.includes('/') ? 2 : 0}
        >
          {text}
        </Label>
      ))}
    </Picture>
  );
}

interface Props {
  drawing: Drawing;
  /** What it shows, for a screen reader. */
  label: string;
  /** The key of the field being edited. */
  active?: string;
  height?: number;
  /** The room that it is likely to get. Without this, the drawing comes a frame after its card. */
  likelyWidth?: number;
}

/** The live drawing in its tinted card, as wide as there is room. It follows a size once typing has paused. */
export function Diagram({ active, height = 136, likelyWidth = 0, ...live }: Props): ReactElement {
  const { drawing, label } = useAfterTyping(live);
  const [width, setWidth] = useState(likelyWidth);
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      className="items-center justify-center rounded-lg border border-tintLine bg-tint"
      style={{ height }}
    >
      {width > 0 && <Sketch drawing={drawing} width={width - 12} height={height - 8} active={active} />}
    </View>
  );
}
