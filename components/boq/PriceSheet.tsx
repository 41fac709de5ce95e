import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { changeUnit, convertibleUnits, isUnpriced, type ItemFigures } from '@/functions/billing/items';
import { carryRate, offersFor, rateInBill } from '@/functions/billing/offers';
import { useBasis } from '@/hooks/useBasis';
import { useBusy } from '@/hooks/useBusy';
import { useLineDraft } from '@/hooks/useLineDraft';
import { saveItem } from '@/stores/billing';
import { useMaterials } from '@/stores/materials';
import type { BoqItem } from '@/types/project';
import { amountText, quantityText, workingText } from './labels';
import { Offers } from './Offers';

interface Props {
  item: BoqItem;
  /** All of the BOQ's lines. */
  items: readonly BoqItem[];
  /** How many more lines wait to be priced after this one. */
  following: number;
  onNext: () => void;
}

interface FormProps extends Props {
  /** The line that was priced before this one. */
  before?: ItemFigures;
  onPriced: (item: ItemFigures) => void;
}

function PriceForm({ item, items, following, before, onPriced, onNext }: FormProps): ReactElement {
  const basis = useBasis();
  const offered = rateInBill(items, item, basis.unitSystem) ?? (before && carryRate(before, item, basis.unitSystem));
  const form = useLineDraft(offered ?? item);
  const materials = useMaterials((store) => store.materials);
  const [busy, run] = useBusy();
  const ready = form.reading.valid && !isUnpriced(form.item);
  const save = (): void =>
    run(async () => {
      if (!ready) return;
      const saved = await saveItem(item.projectId, item.id, form.item);
      if (!saved.ok) return toast.error(saved.error);
      onPriced(form.item);
      onNext();
    });
  const units = convertibleUnits(item, basis.unitSystem);
  // A rate typed here is meant for the unit that is then tapped. Only a material's rate has a unit to convert from.
  const pricePer = (text: string): void =>
    form.item.materialId
      ? form.change('unit', { text })
      : form.replace({
          ...(changeUnit(item, text, basis.unitSystem) ?? item),
          materialId: undefined,
          rate: form.item.rate,
        });
  return (
    <>
      {units.length > 0 && (
        <Chips
          label="Priced per"
          options={units.map((unit) => ({ value: unit, label: unit }))}
          value={form.item.unit}
          onChange={pricePer}
        />
      )}
      <FieldList
        bare
        fields={form.fields.filter(({ key }) => key === 'rate')}
        reading={form.reading}
        autoFocus="rate"
        onChange={form.change}
        onSubmit={save}
      />
      <Text variant="label" aria-live="polite">
        {ready ? `${workingText(form.item, basis)} = ${amountText(form.item, basis)}` : quantityText(form.item, basis)}
      </Text>
      <View className="flex-row gap-3">
        {following > 0 && <Button grow label="Skip" onPress={onNext} />}
        <Button grow kind="brand" label="Save rate" disabled={!ready} busy={busy} onPress={save} />
      </View>
      {offersFor(item, materials, basis.unitSystem).length > 0 && (
        <>
          <Text variant="eyebrow">Or from the library</Text>
          <Offers line={item} onChoose={form.replace} />
        </>
      )}
    </>
  );
}

/** Prices one line after another, by a typed rate or a material’s. */
export function PriceSheet({ onClose, ...props }: Props & { onClose: () => void }): ReactElement {
  const { item, following } = props;
  const [before, setBefore] = useState<ItemFigures>();
  return (
    <Sheet
      title={item.description}
      subtitle={`Set its unit and rate${following > 0 ? ` · ${following} more to go` : ''}`}
      onClose={onClose}
    >
      <PriceForm key={item.id} {...props} before={before} onPriced={setBefore} />
    </Sheet>
  );
}
