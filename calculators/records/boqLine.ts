import { number, text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { Field, NumberField, Reading } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { changeUnit, COMMON_UNITS, convertibleUnits, type ItemFigures } from '@/functions/billing/items';
import { decimalsFor, typedText } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries, Entry } from '@/types/measure';

export const QUANTITY: NumberField = number('quantity', 'Quantity', { min: 0, max: LIMITS.quantity });

export const RATE: NumberField = number('rate', 'Rate', { optional: true, max: LIMITS.rate });

/** A BOQ line while it is being edited. */
export interface LineDraft {
  entries: Entries;
  /** The line as it stood when a figure was last set. A new unit converts from this, so conversions never pile up. */
  anchor: ItemFigures;
  /** The figures shown were converted from the anchor's. */
  converted?: boolean;
}

export const BLANK_LINE: ItemFigures = { description: '', quantity: 0, unit: '', rate: 0 };

/** A figure's text. `exact` keeps a stored figure whole until the user types over it. */
const figureEntry = (value: number, mark: DecimalMark): Entry => ({
  text: value ? typedText(value, mark, Math.max(3, decimalsFor(value, 7))) : '',
  exact: value || undefined,
});

export const lineDraft = (item: ItemFigures, mark: DecimalMark): LineDraft => ({
  anchor: item,
  entries: {
    description: { text: item.description },
    quantity: item.quantity === 0 && 'id' in item ? { text: '0' } : figureEntry(item.quantity, mark),
    unit: { text: item.unit },
    rate: figureEntry(item.rate, mark),
  },
});

export function lineFields({ entries, anchor }: LineDraft, basis: Basis): Field[] {
  const unit = entries.unit.text.trim();
  const convertible = convertibleUnits(anchor, basis.unitSystem);
  const presets = (convertible.length > 0 ? convertible : COMMON_UNITS[basis.unitSystem]).map((text) => ({
    label: text,
    entry: { text },
  }));
  return [
    text('description', 'Description', LIMITS.description, { placeholder: 'Labour, pump hire' }),
    QUANTITY,
    text('unit', 'Unit', LIMITS.unit, { optional: true, presets }),
    { ...RATE, suffix: unit ? `${basis.currency} / ${unit}` : basis.currency },
  ];
}

/** The line as typed so far, with 0 for a figure that cannot be read yet. */
export function lineFigures({ entries, anchor }: LineDraft, { texts, values }: Reading): ItemFigures {
  const figure = (key: string): number => entries[key].exact ?? values[key] ?? 0;
  return {
    ...anchor,
    description: texts.description,
    unit: texts.unit,
    quantity: figure('quantity'),
    rate: figure('rate'),
  };
}

/** One change to a line. A new unit converts the quantity and the rate, where it can. */
export function editLine(draft: LineDraft, key: string, entry: Entry, basis: Basis): LineDraft {
  const next = { ...draft, entries: { ...draft.entries, [key]: { text: entry.text } } };
  if (key === 'description') return next;
  if (key !== 'unit') {
    const anchor = lineFigures(next, readFields(lineFields(next, basis), next.entries, basis));
    return { entries: next.entries, anchor: key === 'rate' ? { ...anchor, materialId: undefined } : anchor };
  }
  const { anchor } = draft;
  const changed = changeUnit(anchor, entry.text.trim(), basis.unitSystem) ?? anchor;
  const converted = changed.quantity !== anchor.quantity || changed.rate !== anchor.rate;
  if (!converted && !draft.converted) return next;
  const { quantity, rate } = lineDraft(changed, basis.decimalMark).entries;
  // A converted rate is billed as it is shown, and not with digits that the field hides.
  return { anchor, converted, entries: { ...next.entries, quantity, rate: converted ? { text: rate.text } : rate } };
}

/** Takes back a conversion and keeps the new unit, for a unit that was simply wrong. */
export const keepFigures = ({ anchor, entries }: LineDraft, mark: DecimalMark): LineDraft =>
  lineDraft({ ...anchor, description: entries.description.text, unit: entries.unit.text }, mark);
