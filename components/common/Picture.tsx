import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Stroke } from '@/functions/drawing/layout';

const Line = memo(Path);

interface Props {
  strokes: readonly Stroke[];
  width: number;
  height: number;
  /** Its captions. */
  children?: ReactNode;
}

/** Paints a drawing that has been laid out. */
export function Picture({ strokes, children, ...size }: Props): ReactElement {
  return (
    <Svg {...size} strokeLinejoin="round" strokeLinecap="round">
      {strokes.map(({ d, fill, stroke, width, dash }, at) => (
        <Line key={at} d={d} fill={fill} stroke={stroke} strokeWidth={width} strokeDasharray={dash} />
      ))}
      {children}
    </Svg>
  );
}
