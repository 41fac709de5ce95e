import { number, text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { Field, NumberField, Reading } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { GOODS } from '@/data/goods';
import { withoutPrice, withPrice, type ItemFigures } from '@/functions/billing/items';
import { quantityIn } from '@/functions/billing/pricing';
import { spellUnit } from '@/functions/billing/unitNames';
import { changeUnit, needsDensity, perUnit, unitsSoldIn } from '@/functions/billing/units';
import { billedAs } from '@/functions/billing/weighing';
import { decimalsFor, formatNumber, typedText } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries } from '@/types/measure';
import type { Price } from '@/types/project';

export const QUANTITY: NumberField = number('quantity', 'Quantity', { min: 0, max: LIMITS.quantity });

export const RATE: NumberField = number('rate', 'Rate', { optional: true, max: LIMITS.rate });

/** The range also catches a density typed in t/m³ or lb/ft³, which would make every quantity wrong. */
export const BULK_DENSITY: NumberField = number('density', 'Density', { suffix: 'kg/m³', min: 300, max: 5000 });

/**
 * A BOQ line while it is being edited: the line as it was, and what has been typed over it. A new unit converts only
 * the line's own figures, so conversions never pile up and a number just typed is never converted.
 */
export interface LineDraft {
  base: ItemFigures;
  typed: Entries;
  /** The old unit was simply wrong, so the new one converts nothing. */
  keepsFigures?: boolean;
}

export const BLANK_LINE: ItemFigures = { description: '', quantity: 0, unit: '', rate: 0 };

export interface LineForm {
  fields: Field[];
  reading: Reading;
  /** The line as typed so far, with 0 for a figure that cannot be read yet. */
  item: ItemFigures;
  /** A new unit has changed a figure that was not typed. */
  converted: boolean;
}

const shownDecimals = (value: number): number => Math.max(3, decimalsFor(value, 7));

const figureText = (value: number, mark: DecimalMark): string => typedText(value, mark, shownDecimals(value));

/** A converted rate is billed as it is shown, and not with digits that the field hides. */
function withShownRate(item: ItemFigures): ItemFigures {
  const rate = roundTo(item.rate, shownDecimals(item.rate));
  return { ...item, rate, price: item.price && { ...item.price, rate } };
}

function lineFields(base: ItemFigures, shown: ItemFigures, help: string | undefined, basis: Basis): Field[] {
  const { currency, decimalMark: mark, unitSystem } = basis;
  const { unit, quantity, rate, price, source } = shown;
  const sold = unitsSoldIn(base, unitSystem);
  const units = sold.length > 1 || source ? sold : GOODS.other.units[unitSystem];
  const isNew = quantity === 0 && !('id' in base) && !source;
  const fields: Field[] = [
    text('description', 'Description', LIMITS.lineDescription, {
      initial: base.description,
      placeholder: 'Labour, pump hire',
      wraps: true,
    }),
    { ...QUANTITY, initial: isNew ? '' : figureText(quantity, mark), half: true },
    text('unit', 'Unit', LIMITS.unit, {
      initial: base.unit,
      optional: true,
      literal: true,
      half: true,
      presets: units.map((label) => ({ label, entry: { text: label } })),
      help,
    }),
    {
      ...RATE,
      initial: rate || price ? figureText(rate, mark) : '',
      suffix: unit ? `${currency} / ${unit}` : currency,
    },
  ];
  const density = needsDensity(base, unit) && perUnit(base, unit).density;
  if (density && quantityIn(source ?? { ...base, key: '', kind: 'fill' }, { unit, density }) !== undefined)
    fields.push({ ...BULK_DENSITY, initial: typedText(density, mark), help: 'Loose, as delivered. Ask the supplier.' });
  return fields;
}

/** What the calculation gives in the line's unit, where it converts to that. */
export function computedQuantity(item: ItemFigures): number | undefined {
  const { source, unit, price } = item;
  const exact = source && quantityIn(source, price?.unit === unit ? price : { unit, density: price?.density });
  return exact && billedAs(item, exact, unit);
}

function withQuantity(item: ItemFigures, quantity: number, pack: string | undefined): ItemFigures {
  const typed = { quantity, unit: item.unit, pack };
  const follows = item.source ? computedQuantity(item) === quantity : !item.goods;
  return { ...item, quantity, typed: follows ? undefined : typed };
}

export function readLine({ base, typed, keepsFigures }: LineDraft, basis: Basis): LineForm {
  const typedUnit = typed.unit?.text.trim() ?? base.unit;
  const unit = typedUnit === base.unit ? base.unit : spellUnit(typedUnit, basis.unitSystem);
  const isNewUnit = unit !== base.unit;
  const changed = isNewUnit && !keepsFigures ? changeUnit(base, unit) : undefined;
  const relabelled = isNewUnit && !changed;
  const shown = changed
    ? withShownRate(changed)
    : { ...base, unit, price: relabelled && base.price ? { rate: base.rate, unit } : base.price };
  const unconverted = relabelled && !keepsFigures && unit && base.unit && base.quantity > 0 && !typed.quantity;
  const stays = `${formatNumber(base.quantity, basis.decimalMark, 6)} is kept: “${base.unit}” does not surely convert to this.`;
  const fields = lineFields(base, shown, unconverted ? stays : undefined, basis);
  const reading = readFields(fields, typed, basis);

  const { density = perUnit(shown, unit).density, rate = 0, quantity = 0 } = reading.values;
  const per = { ...perUnit(changed ? base : shown, unit), density: density ?? shown.price?.density };
  const typedPrice = (): Price | undefined => (typed.rate.text.trim() ? { ...per, rate } : undefined);
  const price = typed.rate ? typedPrice() : shown.price && { ...shown.price, density: per.density };
  const { description } = reading.texts;
  const isReworded = base.source && description !== base.description;
  let item: ItemFigures = {
    ...shown,
    description,
    ownDescription: isReworded ? description !== base.source?.description || undefined : base.ownDescription,
    rate: typed.rate ? rate : shown.rate,
    price,
    materialId: price?.material?.id,
  };
  if (typed.density && price) item = withPrice(item, price) ?? item;
  if (typed.quantity || relabelled) item = withQuantity(item, typed.quantity ? quantity : base.quantity, per.pack);
  const converted = (!typed.quantity && shown.quantity !== base.quantity) || (!typed.rate && shown.rate !== base.rate);
  return { fields, reading, item, converted };
}

/** The draft of a line that was changed by more than typing. A quantity just typed is still not to be converted. */
export function redraft({ typed }: LineDraft, before: ItemFigures, base: ItemFigures): LineDraft {
  const isKept = typed.quantity && base.quantity === before.quantity && base.quantity > 0;
  return { base, typed: isKept ? { quantity: typed.quantity } : {} };
}

/** The line back at its calculation's quantity. */
export function withComputedQuantity(item: ItemFigures): ItemFigures {
  const following = { ...item, typed: undefined };
  return (item.price && withPrice(following, item.price)) ?? withoutPrice(following);
}
