import type { TableKind } from '@/calculators/importing/layout';
import { isNumeric, mostly } from '@/functions/table/cells';
import type { SourceCell } from '@/functions/table/types';
import { priceIn } from './money';

const LABELS = {
  name: 'Name',
  unit: 'Unit',
  price: 'Price',
  code: 'Code',
  currency: 'Currency',
  category: 'Category',
  goods: 'Goods',
  size: 'Size',
  grade: 'Grade',
  pack: 'Pack',
  follows: 'Follows',
  result: 'Result',
  density: 'Density',
};

export type PriceRole = keyof typeof LABELS;

const isWords = (cells: readonly SourceCell[]): boolean => mostly(cells, (cell) => !isNumeric(cell));

const meanLength = (cells: readonly SourceCell[]): number => cells.join('').length / cells.length;

function fits(role: PriceRole, cells: readonly SourceCell[]): boolean {
  if (role === 'price') return mostly(cells, (cell) => priceIn(cell, '.'), 0.4);
  if (role === 'name') return mostly(cells, (cell) => /\p{L}{2}/u.test(String(cell)));
  return role === 'unit' ? isWords(cells) && meanLength(cells) < 12 : cells.length > 0;
}

export const PRICE_TABLE: TableKind<PriceRole> = {
  labels: LABELS,
  essential: ['name', 'unit', 'price'],
  rare: ['goods', 'follows', 'result'],
  rules: [
    [/^((item|product|material|hsn) )?(code|sku|id)( no)?$|^(item|part|article) (no|nr|number)$/, 'code'],
    [/^(?!.*\b(tax|gst|vat|discount|total|list$))(.* )?(rate|price|preis|einzelpreis|prix|precio)\b/, 'price'],
    [/^(?!.*\btotal)(.* )?(cost|mrp)\b|^(rate|price) .*\b(tax|gst|vat)/, 'price'],
    [/^(units?|uom|per|einheit|unite|unidad)( of measure(ment)?)?$/, 'unit'],
    [/^((item|material|product) )?name( of (item|material))?$/, 'name'],
    [/\b(description|particulars|bezeichnung|designation|descripcion)\b/, 'name'],
    [/^(items?|materials?|products?|articles?|artikel|resources?)$/, 'name', 'code'],
    [/^currency$/, 'currency'],
    [/^category$/, 'category'],
    [/^goods$/, 'name', 'goods'],
    [/^(size|dia|diameter)( mm)?$/, 'size'],
    [/^grade$/, 'grade'],
    [/^pack$/, 'pack'],
    [/^follows$/, 'follows'],
    [/^result$/, 'result'],
    [/^density kg\/m3$/, 'density'],
  ],
  fits,
  refine(roles, samples, { labels }) {
    // The app's own sheet says so even where no material states its goods.
    if (labels.includes('Goods') && labels.includes('Name')) roles[labels.indexOf('Goods')] = 'goods';
    if (labels.length) return;
    const columns = samples.map((_, at) => at);
    const take = (role: PriceRole, among: number[]): void => {
      const column = among.find((at) => !roles[at] && fits(role, samples[at]));
      if (column !== undefined) roles[column] = role;
    };
    take('price', [...columns].reverse());
    take(
      'name',
      [...columns].sort((a, b) => meanLength(samples[b]) - meanLength(samples[a])),
    );
    take('unit', columns);
  },
};
