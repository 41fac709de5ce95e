import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MemberMark } from '@/calculators/members/runTemplate';
import { dimensionedSketch } from '@/calculators/schedule/describe';
import { showLength, showWeight } from '@/calculators/schedule/show';
import { Card } from '@/components/common/Card';
import { Sketch } from '@/components/common/Diagram';
import { Notice } from '@/components/common/Notice';
import { Hairline } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';

/** More than any real member has, so that a slip in a size cannot stall the form. */
const MOST_SHOWN = 16;

function PreviewRow({ mark: { bar, warnings }, basis }: { mark: MemberMark; basis: Basis }): ReactElement {
  return (
    <View className="gap-2">
      <Hairline />
      <View className="flex-row items-center gap-2">
        <Sketch drawing={dimensionedSketch(bar.spec, basis)} width={116} height={68} fontSize={11} weight={0.7} />
        <View className="flex-1">
          <Text variant="label" color="heading">
            {`${formatNumber(bar.count, basis.decimalMark)} × ${bar.size.id}, cut ${showLength(bar.cutLength, basis)}`}
          </Text>
          <Text variant="caption">{bar.note}</Text>
          <Text variant="figure">{showWeight(bar.kg, basis)}</Text>
        </View>
      </View>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </View>
  );
}

/** The marks that a member would add. */
export function MarksPreview({ marks, basis }: { marks: readonly MemberMark[]; basis: Basis }): ReactElement {
  const more = marks.length - MOST_SHOWN;
  return (
    <Card title="Marks to add">
      {marks.slice(0, MOST_SHOWN).map((mark, at) => (
        <PreviewRow key={at} mark={mark} basis={basis} />
      ))}
      {more > 0 && <Text variant="label">{`And ${counted(more, 'more mark', basis.decimalMark)}`}</Text>}
      <Text variant="caption">This counts the steel on your drawing. It does not check the design.</Text>
    </Card>
  );
}
