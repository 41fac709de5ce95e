import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { promptKey } from '@/calculators/records/pricedLine';
import { Button } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { goodsName } from '@/functions/billing/goods';
import { goodsOf, isUnpriced, withPrice, type ItemFigures } from '@/functions/billing/items';
import { formatMoney, lineAmount, sumOf } from '@/functions/billing/money';
import { offersFor } from '@/functions/billing/offers';
import { linesReached } from '@/functions/billing/reach';
import { changeUnit, unitsSoldIn } from '@/functions/billing/units';
import { counted, quantityWithUnit } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { useBusy } from '@/hooks/useBusy';
import { useLineDraft } from '@/hooks/useLineDraft';
import { saveLine } from '@/stores/billing';
import { useMaterials } from '@/stores/materials';
import type { BoqItem, Project } from '@/types/project';
import type { MoneyStyle } from './labels';
import { Offers } from './Offers';
import { LibraryChoice, ReachChoice } from './RateChoices';

interface OffersProps {
  item: BoqItem;
  style: MoneyStyle;
  onChoose: (item: ItemFigures) => void;
}

/** Materials that say they are other goods are left to the line's editor. */
function LikelyOffers({ item, style, onChoose }: OffersProps): ReactElement | null {
  const all = useMaterials((store) => store.materials);
  const wanted = goodsOf(item)?.kind ?? 'other';
  const materials = all.filter(({ goods }) => wanted === 'other' || !goods || goods.kind === wanted);
  const offers = offersFor(item, { materials, currency: style.currency });
  if (offers.length === 0) return null;
  return (
    <>
      <Text variant="eyebrow">Or from the Library</Text>
      <Offers offers={offers} style={style} onChoose={(offer) => onChoose(offer.item)} />
    </>
  );
}

interface FormProps {
  project: Project;
  item: BoqItem;
  onSaved: (project: Project) => void;
  onSkip?: () => void;
}

function PriceForm({ project, item, onSaved, onSkip }: FormProps): ReactElement {
  const { decimalMark, unitSystem } = useBasis();
  const { currency } = project;
  const units = unitsSoldIn(item, unitSystem);
  const form = useLineDraft(project, item.id, item);
  const [busy, run] = useBusy();
  const { line } = form;
  const { price, unit } = line.item;
  const ready = form.reading.valid && !isUnpriced(line.item);
  const save = (): void =>
    run(async () => {
      if (!ready) return;
      const saved = await saveLine(project.id, line);
      if (!saved.ok) return toast.error(saved.error);
      if (saved.value.libraryError) toast.error(`Priced here, but not in the Library. ${saved.value.libraryError}`);
      onSaved(saved.value.project);
    });

  const reached = linesReached(project, item.id, line.item, line.reach).flatMap(
    (other) => (price ? withPrice(other, price) : changeUnit(other, unit)) ?? [],
  );
  const lines = [line.item, ...reached];
  const quantity = lines.reduce((sum, each) => sum + each.quantity, 0);
  const inLines = lines.length > 1 ? ` in ${counted(lines.length, 'line')}` : '';
  const amount = ready ? ` = ${formatMoney(sumOf(lines.map(lineAmount)), currency, decimalMark)}` : '';
  return (
    <>
      {units.length > 1 && (
        <Chips
          label="Priced per"
          options={units.map((value) => ({ value, label: value }))}
          value={unit}
          onChange={(text) => form.change('unit', { text })}
        />
      )}
      <View className="gap-1">
        <FieldList
          bare
          fields={form.fields.filter(({ key }) => key === 'rate' || key === 'density')}
          reading={form.reading}
          autoFocus="rate"
          onChange={form.change}
          onSubmit={save}
        />
        <Text variant="label" color="secondary" aria-live="polite">
          {`${quantityWithUnit(quantity, unit, decimalMark)}${inLines}${amount}`}
        </Text>
      </View>
      {line.reaches.some((reach) => reach === 'sizes' || reach === 'otherSizes') && (
        <ReachChoice
          project={project}
          line={{ ...line, reaches: line.reaches.filter((reach) => reach !== 'line') }}
          onChoose={form.choose}
        />
      )}
      <LibraryChoice line={line} onChoose={form.choose} />
      <View className="flex-row gap-3">
        {onSkip && <Button grow label="Skip" onPress={onSkip} />}
        <Button grow kind="brand" label="Save rate" disabled={!ready} busy={busy} onPress={save} />
      </View>
      <LikelyOffers item={item} style={{ currency, decimalMark }} onChoose={form.replace} />
    </>
  );
}

/** The first unpriced line of each goods that is still to be asked about. */
function findUnpriced({ items }: Project, skipped: readonly string[], itemId?: string): BoqItem[] {
  const first = new Map<string, BoqItem>();
  for (const item of items) {
    if (!isUnpriced(item) || (itemId !== undefined && item.id !== itemId)) continue;
    const key = promptKey(item);
    if (!first.has(key) && !skipped.includes(key)) first.set(key, item);
  }
  return [...first.values()];
}

interface Props {
  project: Project;
  /** The one line to price. Without it, all the unpriced goods are asked about in turn. */
  itemId?: string;
  onClose: () => void;
}

/** Asks once for each goods. Every prompt starts empty, so no rate can be accepted unseen. */
export function PriceSheet({ project: opened, itemId, onClose }: Props): ReactElement | null {
  // The next prompt waits until the Library has this one's price too.
  const [project, setProject] = useState(opened);
  const [skipped, setSkipped] = useState<string[]>([]);
  const [item, ...following] = findUnpriced(project, skipped, itemId);
  if (!item) return null;
  const goods = item.ownPrice ? undefined : goodsOf(item);
  // A price by weight holds for every size, and one for a bar does not.
  const perBar = item.unit === 'bar';
  const onSaved = (saved: Project): void =>
    findUnpriced(saved, skipped, itemId).length > 0 ? setProject(saved) : onClose();
  return (
    <Sheet
      title={goods?.kind === 'steel' && !perBar ? goodsName({ ...goods, size: undefined }) : item.description}
      subtitle={following.length > 0 ? `${following.length} more to price after this` : 'Set its unit and rate'}
      onClose={onClose}
    >
      <PriceForm
        key={item.id}
        project={project}
        item={item}
        onSaved={onSaved}
        onSkip={following.length > 0 ? () => setSkipped([...skipped, promptKey(item)]) : undefined}
      />
    </Sheet>
  );
}
