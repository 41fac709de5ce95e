import { assumeDecimalMark } from '@/calculators/importing/decimalMark';
import { OUTSIDE, saysTotal, type Layout, type TableRow } from '@/calculators/importing/layout';
import { LIMITS } from '@/constants/limits';
import { spellUnit } from '@/functions/billing/unitNames';
import { settle } from '@/functions/measure/rounding';
import type { Steps } from '@/functions/steps';
import { numberIn, quoted } from '@/functions/table/cells';
import type { Basis } from '@/types/basis';
import { fail, ok, type Result } from '@/types/result';
import type { PriceRole } from './columns';
import { currencyIn, priceIn } from './money';

type Row = TableRow<PriceRole>;

export interface FilePrice {
  row: Row;
  /** In full, which may be over the Library's limit. */
  name: string;
  unit: string;
  /** Only the app's own sheet may leave it out. */
  price?: number;
  currency: string;
  density?: number;
}

/** The currency of prices that name none, and what the file's own becomes. */
function assumeCurrency(
  { assume, labelOf }: Layout<PriceRole>,
  rows: readonly Row[],
  own: string,
): (row: Row) => string {
  const named = new Set(
    [labelOf('price'), ...rows.map(({ cells }) => cells.price)].flatMap((text) => currencyIn(text ?? '', own) ?? []),
  );
  const [only] = named.size === 1 ? named : [];
  const answer =
    only &&
    only !== own &&
    assume({
      key: 'currency',
      label: 'Currency',
      options: [only, own].map((value) => ({ value, label: value })),
      guess: only,
      why: `The file’s prices are in ${only}. They price only projects in that currency.`,
    });
  return ({ cells }) =>
    String(cells.currency ?? (answer || (currencyIn(cells.price ?? '', own) ?? own))).slice(0, LIMITS.currency);
}

export function* readPrices(layout: Layout<PriceRole>, basis: Basis): Steps<FilePrice[]> {
  const { rows, assume, labelOf, leaveOut } = layout;
  const isOurs = labelOf('goods') !== undefined;
  const isTotal = (row: Row): boolean =>
    (row.cells.unit === undefined || row.cells.name === undefined || /^total$/i.test(String(row.cells.name))) &&
    saysTotal(row);
  const body = rows.filter((row) => row.place === 'body' && !row.barred && !isTotal(row));
  // As in a field: 1,850 is thousands to one who writes decimals with a point.
  const mark = assumeDecimalMark(layout, body, ['price', 'density'], (_, written) =>
    written === ',' && basis.decimalMark === '.' ? '.' : undefined,
  );
  const currencyOf = assumeCurrency(layout, body, basis.currency);
  const perHeader = /(?:\/|\bper )\s*([^()]+)/i.exec(labelOf('price') ?? '')?.[1].replace(/^unit$/i, '');
  const needsUnit =
    labelOf('unit') === undefined &&
    !perHeader &&
    body.some(({ cells }) => cells.price && !priceIn(cells.price, mark)?.per);
  const unitOfAll = needsUnit
    ? assume({
        key: 'unit',
        label: 'Unit of every price',
        options: ['each', 'bag', 'kg', 'tonne', 'm', 'm²', 'm³'].map((value) => ({ value, label: value })),
        question: 'No column holds the unit. Choose its column below, or one unit for every price.',
      })
    : perHeader;

  function readRow(row: Row): Result<FilePrice> {
    const { cells, whole } = row;
    if (whole.filter(String).length === 1 && cells.price === undefined) return fail('A heading or a note');
    if (cells.name === undefined) return fail('It has no name');
    const read = cells.price === undefined ? undefined : priceIn(cells.price, mark);
    if (cells.price !== undefined && !read) return fail(`${quoted(cells.price)} is not a price`);
    if (!read && !(isOurs && cells.unit)) return fail('It has no price');
    if (read && (read.price < 0 || read.price > LIMITS.rate))
      return fail(read.price < 0 ? 'Its price is negative' : 'Its price is too large');
    const typed = String(cells.unit ?? read?.per ?? unitOfAll ?? '');
    const unit = isOurs ? typed : spellUnit(typed.replace(/^(per |\/ ?)?(one|1) (?=\D)/i, ''), basis.unitSystem);
    if (!unit) return fail('It has no unit');
    if (unit.length > LIMITS.unit) return fail(`Its unit has over ${LIMITS.unit} characters`);
    const density = cells.density === undefined ? undefined : numberIn(cells.density, mark);
    if (cells.density !== undefined && !(density! > 0 && density! <= 25_000))
      return fail(`${quoted(cells.density)} is not a density in kg/m³`);
    // In another's list, the size and grade are what tell one row from the next.
    const size =
      typeof cells.size === 'number' || /^\d+$/.test(String(cells.size))
        ? `${cells.size}${/mm/i.test(labelOf('size') ?? '') ? ' mm' : ''}`
        : cells.size;
    const name = (isOurs ? [cells.name] : [cells.name, size, cells.grade, cells.pack])
      .filter((part) => part !== undefined)
      .join(' ');
    return ok({ row, name, unit, price: read && settle(read.price), currency: currencyOf(row), density });
  }

  const prices: FilePrice[] = [];
  for (const [at, row] of rows.entries()) {
    const reason =
      row.barred ?? (row.place !== 'body' ? OUTSIDE[row.place] : isTotal(row) ? 'It is a total' : undefined);
    const read = reason ? fail(reason) : readRow(row);
    if (read.ok) prices.push(read.value);
    else leaveOut(row, read.error);
    yield at / rows.length / 2;
  }
  return prices;
}
