import { choice, number, text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { GOODS, MEASURES } from '@/data/goods';
import { GOODS_WORDS } from '@/data/goodsWords';
import { goodsKey } from '@/functions/billing/goods';
import { byWeight, readUnit, statedSize } from '@/functions/billing/priceUnit';
import { hasSizes, isSizeOf, readName } from '@/functions/billing/readName';
import { barSizesIn } from '@/functions/billing/sizes';
import { spellUnit } from '@/functions/billing/unitNames';
import { typedText } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import { GOODS_KINDS, MATERIAL_CATEGORIES, type Goods, type GoodsKind, type Material } from '@/types/material';
import type { Entries } from '@/types/measure';
import type { MeasureKey } from '@/types/takeoff';
import { BULK_DENSITY, RATE } from './boqLine';

const categoryLabel = (category: Material['category']): string => category[0].toUpperCase() + category.slice(1);

const NONE = 'none';
const section = 'What it prices';

const KINDS = [
  { value: NONE, label: 'Not stated' },
  ...GOODS_KINDS.map((value) => ({ value, label: GOODS[value].label })),
];
const FOLLOWS = Object.entries(MEASURES).map(([value, { label }]) => ({ value, label }));
const CATEGORIES = MATERIAL_CATEGORIES.map((value) => ({ value, label: categoryLabel(value) }));

type Stated = Pick<Material, 'goods' | 'pack'>;

/** The goods and pack follow the name, unless the material was stored with others than its name gave. */
function statedBy(name: string, unit: string, stored: Material | undefined): Stated {
  const now = readName(name, unit);
  if (!stored) return now;
  if (name === stored.name) return stored;
  const was = readName(stored.name, stored.unit);
  const keyOf = ({ goods }: Stated): string | undefined => goods && goodsKey(goods);
  return {
    goods: keyOf(was) === keyOf(stored) && !stored.isBuiltIn ? now.goods : stored.goods,
    pack: now.pack ?? (was.pack === stored.pack ? undefined : stored.pack),
  };
}

function sizeField(kind: GoodsKind, initial: string | undefined, unit: string): Field {
  const isSteel = kind === 'steel';
  const needsOne = isSteel && unit !== '' && !byWeight(readUnit(unit));
  const check = (typed: string): string | undefined => {
    if (!isSizeOf(kind, typed))
      return isSteel ? 'Type sizes such as 12 mm, #4, 8-12 mm or above 12 mm' : 'Type sides such as 600 × 300 mm';
    return needsOne && barSizesIn(typed)?.length !== 1 ? `A price per ${unit} is for one size` : undefined;
  };
  const options = { section, initial, check, literal: true, half: true, optional: !needsOne };
  return text('size', 'Size', LIMITS.typedText, { ...options, placeholder: needsOne ? '12 mm' : 'Any' });
}

function goodsFields(kind: GoodsKind | undefined, { goods, pack }: Stated, unit: string): Field[] {
  const help = kind ? undefined : 'It prices a line only when you choose it there.';
  const fields: Field[] = [choice('kind', 'Goods', KINDS, { section, control: 'list', initial: goods?.kind, help })];
  const own = goods?.kind === kind ? goods : undefined;
  const short = { section, optional: true, literal: true, half: true };
  if (kind && hasSizes(kind)) fields.push(sizeField(kind, own?.size, unit));
  if (GOODS_WORDS.some((words) => words.kind === kind && words.grade))
    fields.push(text('grade', 'Grade', LIMITS.typedText, { ...short, initial: own?.grade, placeholder: 'Any' }));
  if (kind === 'work') fields.push(choice('measure', 'Follows', FOLLOWS, { section, initial: own?.measure }));
  if (kind === 'other')
    fields.push(text('result', 'Name of the result', LIMITS.description, { section, initial: own?.name }));
  const { noun, holds } = readUnit(unit);
  const isPacked = GOODS_WORDS.some((words) => words.kind === kind && words.pack) || pack !== undefined;
  if (kind && isPacked && noun !== undefined && Object.keys(holds).length === 0) {
    const check = (typed: string): string | undefined =>
      statedSize(typed)?.text === typed ? undefined : 'Type a size such as 25 kg, 12 m or 20 L';
    fields.push(text('pack', 'Pack', LIMITS.unit, { ...short, initial: pack, check, placeholder: 'As calculated' }));
  }
  return fields;
}

function goodsIn({ texts }: Reading, stored: Goods | undefined): Goods | undefined {
  const { kind, size, grade, measure, result } = texts;
  if (kind === NONE) return undefined;
  return {
    kind: kind as GoodsKind,
    ...(size && { size }),
    ...(grade && { grade }),
    ...(measure && { measure: measure as MeasureKey }),
    ...(result && { name: result, customId: stored?.customId }),
  };
}

export interface MaterialForm {
  fields: Field[];
  reading: Reading;
  /** As typed so far. */
  material: Material;
}

/** The fields start at the stored material's values, and at what the name states. */
export function readMaterial(id: string, stored: Material | undefined, entries: Entries, basis: Basis): MaterialForm {
  const typed = (key: string, initial = ''): string => (entries[key]?.text ?? initial).trim();
  const figure = (value?: number): string => (value === undefined ? '' : typedText(value, basis.decimalMark, 10));
  const unit = spellUnit(typed('unit', stored?.unit), basis.unitSystem);
  const stated = statedBy(typed('name', stored?.name), unit, stored);
  const kind = GOODS_KINDS.find((each) => each === typed('kind', stated.goods?.kind));
  const currency = stored?.currency ?? basis.currency;
  const units = GOODS[kind ?? 'other'].units[basis.unitSystem];
  const sold =
    kind === 'work' ? MEASURES[typed('measure', stated.goods?.measure ?? 'concreteM3') as MeasureKey] : undefined;
  const presets = (sold?.units[basis.unitSystem] ?? units).map((label) => ({ label, entry: { text: label } }));
  const category = stored && stored.goods?.kind === kind ? stored.category : GOODS[kind ?? 'other'].category;
  const more = { section: 'More', initial: figure(stored?.density) };
  const fields: Field[] = [
    text('name', 'Name', LIMITS.name, { initial: stored?.name, placeholder: 'Cement bag, 12 mm rebar' }),
    text('unit', 'Unit', LIMITS.unit, { initial: stored?.unit, literal: true, presets }),
    {
      ...RATE,
      key: 'unitPrice',
      label: 'Unit price',
      initial: figure(stored?.currency === undefined ? undefined : stored.unitPrice),
      suffix: [typed('currency', currency), unit].filter(Boolean).join(' / '),
    },
    ...goodsFields(kind, stated, unit),
    choice('category', 'Category', CATEGORIES, { section: 'More', control: 'list', initial: category }),
    stored?.isBuiltIn
      ? { ...BULK_DENSITY, ...more, help: 'New calculations use this density. Saved ones keep their own.' }
      : number('density', 'Density', {
          ...more,
          suffix: 'kg/m³',
          optional: true,
          max: 25_000,
          help: 'Optional. It converts between volume and weight.',
        }),
    text('currency', 'Currency', LIMITS.currency, {
      section: 'More',
      initial: currency,
      literal: true,
      help: 'It prices only projects in this currency.',
    }),
  ];
  const reading = readFields(fields, entries, basis);
  const { texts, values } = reading;
  const material: Material = {
    ...stored,
    id,
    name: texts.name,
    category: texts.category as Material['category'],
    goods: goodsIn(reading, stored?.goods),
    unit,
    pack: texts.pack || undefined,
    unitPrice: values.unitPrice ?? 0,
    currency: reading.fields.unitPrice.entry.text.trim() ? texts.currency : undefined,
    density: values.density || undefined,
    isBuiltIn: stored?.isBuiltIn ?? false,
  };
  return { fields, reading, material };
}
