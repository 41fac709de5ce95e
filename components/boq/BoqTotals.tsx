import { clsx } from 'clsx';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { TotalBanner } from '@/components/common/TotalBanner';
import { billTotals, formatMoney, type Money } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import type { Tax } from '@/hooks/useTax';
import type { BoqItem } from '@/types/project';

function Sum({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="caption">{label}</Text>
      <Text variant="figure" testID={label.toLowerCase()}>
        {text}
      </Text>
    </View>
  );
}

/** The grand total over its subtotal and tax, with the tax rate to type. */
export function BoqTotals({ items, tax }: { items: BoqItem[]; tax: Tax }): ReactElement {
  const { currency, decimalMark } = useBasis();
  const [focused, setFocused] = useState(false);
  const totals = useMemo(() => billTotals(items, tax.pct), [items, tax.pct]);
  const money = (amount: Money): string => formatMoney(amount, currency, decimalMark);
  return (
    <>
      <TotalBanner
        label="Grand total"
        text={tax.error ? undefined : money(totals.total)}
        note={counted(items.length, 'line', decimalMark)}
        problem={`Tax: ${tax.error}`}
        isError
      />
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1">
          <Sum label="Subtotal" text={money(totals.subtotal)} />
          <Sum label="Tax" text={tax.error ? '–' : money(totals.tax)} />
        </View>
        <View
          className={clsx(
            'flex-row items-center rounded-md border-[1.5px] bg-card pl-3',
            tax.error ? 'border-error' : focused ? 'border-deep' : 'border-fieldLine',
          )}
        >
          <Text variant="label" color="secondary">
            Tax %
          </Text>
          <View className="w-[72px] flex-row">
            <TextBox
              aria-label="Tax %"
              aria-invalid={tax.error !== undefined}
              value={tax.text}
              placeholder="0"
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              style={{ paddingLeft: 4, textAlign: 'right' }}
              onChangeText={tax.type}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
            />
          </View>
        </View>
      </View>
    </>
  );
}
