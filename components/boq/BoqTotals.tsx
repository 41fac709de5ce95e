import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { capOf, findProblem } from '@/calculators/fields/read';
import { PRICE_FIELDS, TAX } from '@/calculators/records/quote';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { formatMoney, type Money } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import { taxNameOf } from '@/functions/quote/quote';
import { totalsOf } from '@/functions/quote/totals';
import { useBasis } from '@/hooks/useBasis';
import type { QuoteForm } from '@/hooks/useQuoteForm';
import { useSettled } from '@/hooks/useSettled';

function Sum({ label, text, testID }: { label: string; text: string; testID: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="caption">{label}</Text>
      <Text variant="label" color="heading" testID={testID}>
        {text}
      </Text>
    </View>
  );
}

/** The grand total over the sums that make it, with the tax rate to type. */
export function BoqTotals({ form: { project, reading, change } }: { form: QuoteForm }): ReactElement {
  const { decimalMark } = useBasis();
  const [focused, setFocused] = useState(false);
  const { items, sections, taxPct, markupPct, markupShown, discountPct, currency } = project;
  const totals = totalsOf({ items, sections, taxPct, markupPct, markupShown, discountPct });
  const tax = reading.fields[TAX.key];
  const error = useSettled(tax.error, tax.entry.text);
  const { problem } = findProblem(PRICE_FIELDS, reading);
  const money = (amount: Money): string => formatMoney(amount, currency, decimalMark);
  const aside = [
    { label: 'Cost', text: money(totals.cost) },
    { label: 'Margin', text: money(totals.margin) },
  ];
  return (
    <>
      <ResultBanner
        compact
        label="Grand total"
        text={problem ? undefined : money(totals.total)}
        note={markupPct || discountPct ? undefined : counted(items.length, 'line', decimalMark)}
        aside={markupPct || discountPct ? aside : undefined}
        problem={problem}
        isError={problem !== undefined}
      />
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1">
          <Sum label="Subtotal" testID="subtotal" text={money(totals.subtotal)} />
          {markupShown && markupPct ? <Sum label="Markup" testID="markup" text={money(totals.markup)} /> : null}
          {discountPct ? <Sum label="Discount" testID="discount" text={money(`-${totals.discount}`)} /> : null}
          <Sum label={taxNameOf(project)} testID="tax" text={problem ? '–' : money(totals.tax)} />
        </View>
        <View
          className={clsx(
            'flex-row items-center rounded-md border-[1.5px] bg-card pl-3',
            error ? 'border-error' : focused ? 'border-deep' : 'border-fieldLine',
          )}
        >
          <Text variant="label" color="secondary">
            Tax %
          </Text>
          <View className="w-[72px] flex-row">
            <TextBox
              aria-label="Tax %"
              aria-invalid={error !== undefined}
              value={tax.entry.text}
              maxLength={capOf(TAX)}
              placeholder="0"
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              style={{ paddingLeft: 4, textAlign: 'right' }}
              onChangeText={(text) => change(TAX.key, { text })}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
            />
          </View>
        </View>
      </View>
    </>
  );
}
