import { layOut, type Layout } from '@/calculators/importing/layout';
import { checkSize, openTable } from '@/calculators/importing/open';
import type { Corrections, Importer, Preview, PreviewRow, RowWords } from '@/calculators/importing/types';
import { LIMITS } from '@/constants/limits';
import { goodsName } from '@/functions/billing/goods';
import { formatRate } from '@/functions/billing/money';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Steps } from '@/functions/steps';
import type { Source } from '@/functions/table/types';
import type { Basis } from '@/types/basis';
import type { Material } from '@/types/material';
import type { DecimalMark } from '@/types/measure';
import { PRICE_TABLE, type PriceRole } from './columns';
import { isUnchanged, matchMaterials, materialOf } from './merge';
import { namePrices, unitKey } from './names';
import { readPrices } from './readPrices';

const rateOf = ({ unitPrice, currency }: Material, mark: DecimalMark): string =>
  currency === undefined ? 'No price' : formatRate({ quantity: 1, rate: unitPrice }, currency, mark);

function wordsOf(material: Material, old: Material | undefined, mark: DecimalMark): RowWords {
  const was =
    old && (isUnchanged(material, old) ? 'No change' : `Was ${old.currency ? rateOf(old, mark) : 'unpriced'}`);
  const facts = [`Per ${material.unit}`, material.goods && `Goods: ${goodsName(material.goods)}`, was ?? 'New'];
  return { title: material.name, detail: facts.filter(Boolean).join(' · '), value: rateOf(material, mark) };
}

function priceRow(
  at: number,
  material: Material,
  old: Material | undefined,
  renamed: boolean,
  { decimalMark }: Basis,
): PreviewRow {
  const moved =
    old?.currency !== undefined && (unitKey(old.unit) !== unitKey(material.unit) || old.currency !== material.currency);
  const renaming = renamed ? 'Its name is too long or is shared, so it is changed' : undefined;
  const remark = moved ? `It replaces ${rateOf(old, decimalMark)} per ${old.unit}` : renaming;
  return { at, remark, words: () => wordsOf(material, old, decimalMark) };
}

function findNothing({ labelOf, rows, explainNone }: Layout<PriceRole>): string {
  const missing = (['name', 'price'] as const).find((role) => labelOf(role) === undefined);
  return missing && rows.some(({ place }) => place === 'body')
    ? `No column holds the ${missing}. Choose it among the columns.`
    : explainNone('a price');
}

function* preview(
  sources: readonly Source[],
  corrections: Corrections,
  library: readonly Material[],
  basis: Basis,
): Steps<Preview<Material[]>> {
  const layout = layOut(sources, PRICE_TABLE, corrections);
  const prices = namePrices(yield* readPrices(layout, basis), layout);
  if (prices.length === 0)
    return layout.finish({ found: [], stats: [], notices: [], action: 'Save prices', problem: findNothing(layout) });

  const isOurs = layout.labelOf('goods') !== undefined;
  const olds = matchMaterials(prices, library);
  const found: PreviewRow[] = [];
  const changed: Material[] = [];
  for (const [at, price] of prices.entries()) {
    const old = olds[at];
    const material = materialOf(price, old, isOurs, basis.unitSystem);
    if (!old || !isUnchanged(material, old)) changed.push(material);
    found.push(priceRow(price.row.at, material, old, price.fitted !== price.name, basis));
    yield 0.5 + at / prices.length / 2;
  }
  const added = olds.filter((old) => !old).length;
  const counts = { New: added, Updated: changed.length - added, 'No change': prices.length - changed.length };
  const full = library.length + added > LIMITS.materials && added > 0;
  return layout.finish({
    found,
    value: changed,
    notices: [],
    stats: Object.entries(counts).map(([label, count]) => ({ label, text: formatNumber(count, basis.decimalMark) })),
    action: changed.length ? `Save ${counted(changed.length, 'material', basis.decimalMark)}` : 'Save prices',
    problem: full
      ? `The Library holds at most ${counted(LIMITS.materials, 'material')}, and this file would add ${formatNumber(added, '.')} to its ${formatNumber(library.length, '.')}.`
      : changed.length
        ? undefined
        : 'The Library has all these prices already.',
  });
}

/** Its value is the materials to save: those that are new, and those that change. */
export const priceImporter = (library: readonly Material[], basis: Basis): Importer<Material[]> => ({
  *open(bytes) {
    return checkSize(bytes) ?? openTable(bytes, PRICE_TABLE.rules);
  },
  preview: (sources, corrections) => preview(sources, corrections, library, basis),
});
