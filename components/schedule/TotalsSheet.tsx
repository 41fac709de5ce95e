import type { ReactElement } from 'react';
import { statedText, wastageText } from '@/calculators/schedule/describe';
import type { ScheduleTotals, StatedTotal } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { METHOD_NAMES } from '@/calculators/schedule/settingFields';
import { showRun, showTonnage, showWeight } from '@/calculators/schedule/show';
import { Card } from '@/components/common/Card';
import { Donut } from '@/components/common/Donut';
import { Sheet } from '@/components/common/Sheet';
import { StatList } from '@/components/common/StatStrip';
import type { Total } from '@/components/common/TotalBanner';
import { plusPercent } from '@/functions/measure/arithmetic';
import { counted, formatNumber } from '@/functions/measure/format';

interface Props {
  totals: ScheduleTotals;
  stated?: StatedTotal;
  rules: ScheduleRules;
  onClose: () => void;
}

export function TotalsSheet({ totals, stated, rules, onClose }: Props): ReactElement {
  const { basis, wastagePct, grade, method } = rules;
  const { netKg, grossKg, wireKg } = totals;
  const mark = basis.decimalMark;
  const weighed = (label: string, kg: number, more = ''): Total => ({
    label,
    text: showWeight(kg, basis),
    note: showTonnage(kg, basis) + more,
  });
  const stats = [
    weighed('Net weight', netKg),
    ...(stated ? [weighed('As stated', stated.kg, `\n${statedText(stated, basis)}`)] : []),
    ...(wastagePct ? [weighed(`With ${wastageText(rules)}`, grossKg)] : []),
    ...(wireKg ? [{ label: 'Binding wire', text: showWeight(wireKg, basis) }] : []),
    { label: 'Cut pieces', text: formatNumber(totals.count, mark), note: counted(totals.marks, 'mark', mark) },
  ];
  const slices = totals.bySize.map(({ size, count, totalLength, kg }) => ({
    label: size.label,
    text: showWeight(kg, basis),
    value: kg,
    note:
      `${counted(count, 'piece', mark)}, ${showRun(totalLength, basis)}` +
      (wastagePct ? `\n${showWeight(plusPercent(kg, wastagePct), basis)} with wastage` : ''),
  }));
  return (
    <Sheet title="Totals" subtitle={[grade, METHOD_NAMES[method]].filter(Boolean).join(' · ')} onClose={onClose}>
      <StatList stats={stats} />
      <Card title="By size">
        <Donut total={{ label: 'Net', text: showWeight(netKg, basis) }} slices={slices} />
      </Card>
    </Sheet>
  );
}
