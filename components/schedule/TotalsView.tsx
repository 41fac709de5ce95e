import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { memberTitle } from '@/calculators/schedule/describe';
import type { ScheduleTotals, Subtotal } from '@/calculators/schedule/readSchedule';
import { METHOD_NAMES, type ScheduleRules } from '@/calculators/schedule/rules';
import { showRun, showTonnage, showWeight } from '@/calculators/schedule/show';
import { wastageText } from '@/calculators/schedule/takeoff';
import { Card } from '@/components/common/Card';
import { Donut } from '@/components/common/Donut';
import { Row } from '@/components/common/Row';
import { BODY, Columns } from '@/components/common/Screen';
import { StatList } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { counted, formatNumber } from '@/functions/measure/format';

export function TotalsView({ totals, rules }: { totals: ScheduleTotals; rules: ScheduleRules }): ReactElement {
  const { basis, wastagePct } = rules;
  const { netKg, grossKg } = totals;
  const weight = (kg: number): string => showWeight(kg, basis);
  const bars = ({ count, length }: Subtotal): string =>
    `${counted(count, 'piece', basis.decimalMark)}, ${showRun(length, basis)}`;
  const stats = [
    { label: 'Net weight', text: weight(netKg), note: showTonnage(netKg, basis) },
    ...(wastagePct
      ? [{ label: `With ${wastageText(rules)}`, text: weight(grossKg), note: showTonnage(grossKg, basis) }]
      : []),
    {
      label: 'Cut pieces',
      text: formatNumber(totals.count, basis.decimalMark),
      note: `${counted(totals.bars.length, 'mark', basis.decimalMark)}, ${METHOD_NAMES[rules.method]}`,
    },
  ];
  const slices = totals.bySize.map((size) => ({
    label: size.size.label,
    text: weight(size.kg),
    value: size.kg,
    note: bars(size) + (wastagePct ? `\n${weight((size.kg * grossKg) / netKg)} with wastage` : ''),
  }));
  return (
    <FlatList
      data={totals.byMember}
      keyExtractor={({ member }) => `member:${member}`}
      renderItem={({ item }) => (
        <Card flush>
          <Row title={memberTitle(item.member)} subtitle={bars(item)} value={weight(item.kg)} />
        </Card>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          <Columns
            inputs={
              <Card title="Tonnage">
                <StatList stats={stats} />
              </Card>
            }
            results={
              <Card title="By size">
                <Donut total={{ label: 'Net', text: weight(netKg) }} slices={slices} />
              </Card>
            }
          />
          <Text role="heading" variant="cardTitle" className="pl-1">
            By member
          </Text>
        </View>
      }
      contentContainerStyle={BODY}
      // Nothing in this list takes the focus, so a keyboard could not scroll it otherwise.
      tabIndex={0}
    />
  );
}
