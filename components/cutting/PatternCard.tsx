import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { leftText, marksText, piecesText } from '@/calculators/cutting/describe';
import type { Stock } from '@/calculators/cutting/lists';
import type { BarPattern } from '@/calculators/cutting/order';
import { cutColor, stretchesOf } from '@/calculators/cutting/picture';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { colors, fonts } from '@/constants/theme';
import { counted } from '@/functions/measure/format';
import type { Display } from '@/types/basis';

const BAR_HEIGHT = 28;
const FONT_SIZE = 12;

interface Props {
  pattern: BarPattern;
  sizeLabel: string;
  stock: Stock;
  display: Display;
  /** Of the drawn bar. */
  width: number;
}

/** One way to cut a bar, to scale, and how many bars to cut so. The lines under the drawing say all that it shows. */
export function PatternCard({ pattern, sizeLabel, stock, display, width }: Props): ReactElement {
  return (
    <Card>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="figure">{`Cut ${counted(pattern.repeat, 'bar', display.decimalMark)}`}</Text>
          <Text variant="caption">{`${sizeLabel} · ${leftText(pattern, display)}`}</Text>
        </View>
        <View aria-hidden>
          <Svg width="100%" height={BAR_HEIGHT} viewBox={`0 0 ${width} ${BAR_HEIGHT}`}>
            <Rect
              x={1}
              y={1}
              width={width - 2}
              height={BAR_HEIGHT - 2}
              fill={colors.well}
              stroke={colors.fieldLine}
              strokeDasharray="3 2"
            />
            {stretchesOf(pattern, stock, width, FONT_SIZE).map(({ x, width: each, color, label }, at) => (
              <Fragment key={at}>
                <Rect x={x} width={each} height={BAR_HEIGHT} fill={color} stroke={colors.card} />
                {label !== '' && (
                  <SvgText
                    x={x + each / 2}
                    y={18}
                    fill={colors.card}
                    fontFamily={fonts.medium}
                    fontSize={FONT_SIZE}
                    textAnchor="middle"
                  >
                    {label}
                  </SvgText>
                )}
              </Fragment>
            ))}
          </Svg>
        </View>
        <View className="gap-0.5">
          {pattern.cuts.map((cut, at) => (
            <View key={at} className="flex-row items-center gap-2">
              <View className="h-3 w-3 rounded-full" style={{ backgroundColor: cutColor(at) }} />
              <Text variant="label">{piecesText(cut, display)}</Text>
              <Text color="secondary" className="flex-1 text-right">
                {marksText(cut, display)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
