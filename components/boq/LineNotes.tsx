import type { ReactElement, ReactNode } from 'react';
import { withComputedQuantity } from '@/calculators/records/boqLine';
import type { PricedLine } from '@/calculators/records/pricedLine';
import { Text } from '@/components/common/Text';
import { priceOf, withPrice } from '@/functions/billing/items';
import { materialPrice } from '@/functions/billing/library';
import { movedMaterial } from '@/functions/billing/moves';
import { atProjectRate } from '@/functions/billing/rates';
import { isSamePrice } from '@/functions/billing/reach';
import { useAfterTyping } from '@/hooks/useAfterTyping';
import type { LineEditing } from '@/hooks/useLineDraft';
import { useMaterials } from '@/stores/materials';
import type { DecimalMark } from '@/types/measure';
import type { Project } from '@/types/project';
import { computedText, listedText, originText, priceText, repricedText, type MoneyStyle } from './labels';
import { Prompt } from './Prompt';
import { LibraryChoice, ReachChoice } from './RateChoices';

interface Props {
  project: Project;
  form: LineEditing;
  style: MoneyStyle;
}

/** The computed quantity beside one that was typed over it. */
export function QuantityNote({ form, style }: Omit<Props, 'project'>): ReactElement | null {
  const computed = computedText(form.item, style.decimalMark);
  if (!computed) return null;
  return (
    <Prompt
      text={`Calculated: ${computed}`}
      action="Use that"
      onPress={() => form.replace(withComputedQuantity(form.item))}
    />
  );
}

/** What saving the line does to the rest of the bill. */
function Repriced({ project, line, mark }: { project: Project; line: PricedLine; mark: DecimalMark }): ReactNode {
  const repriced = repricedText(project, line, mark);
  if (!repriced) return null;
  return (
    <Text variant="caption" aria-live="polite">
      {`Also reprices ${repriced}`}
    </Text>
  );
}

/** Where the rate came from, what else it could be, and how far it reaches. */
export function RateNotes({ project, form, style }: Props): ReactElement {
  const { item, line } = form;
  const moved = useMaterials(({ materials }) => movedMaterial(item, materials, project.currency));
  const listed = moved && withPrice(item, materialPrice(moved));
  const held = line.reach === 'line' ? atProjectRate(item, project.rates) : undefined;
  const shown = useAfterTyping(line);
  const origin = originText({
    ...item,
    ownPrice: line.reach === 'line' || (item.source?.rate ?? item.rate) !== item.rate,
  });
  return (
    <>
      {origin && <Text variant="caption">{origin}</Text>}
      {listed && (
        <Prompt
          text={`Library now ${listedText(moved, style)}`}
          action="Take it"
          onPress={() => form.replace(listed)}
        />
      )}
      {held?.price && !isSamePrice(held.price, priceOf(item)) && (
        <Prompt
          text={`The project’s rate is ${priceText(held.price, style)}`}
          action="Use it"
          onPress={() => form.replace(held, { reach: 'goods' })}
        />
      )}
      <ReachChoice project={project} line={line} onChoose={form.choose} />
      <Repriced project={project} line={shown} mark={style.decimalMark} />
      <LibraryChoice line={line} onChoose={form.choose} />
    </>
  );
}
