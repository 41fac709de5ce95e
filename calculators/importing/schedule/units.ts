// What a schedule leaves unsaid about its figures. Each is taken from the header, else from the cells, else asked.
import { assumeDecimalMark, otherMark } from '@/calculators/importing/decimalMark';
import type { Layout, TableRow } from '@/calculators/importing/layout';
import { BAR_SIZES, findBarSize, type BarSize } from '@/data/barSizes';
import { UNITS, type UnitId } from '@/data/units';
import { sum } from '@/functions/measure/arithmetic';
import { toBase } from '@/functions/measure/convert';
import { normalise } from '@/functions/measure/normalise';
import { mostly, numberIn, quoted, unitInLabel } from '@/functions/table/cells';
import type { SourceCell } from '@/functions/table/types';
import type { DecimalMark, UnitSystem } from '@/types/measure';
import { LETTERS } from './columns';
import { sizeIn } from './sizes';

export interface FileUnits {
  mark: DecimalMark;
  sizeOf: (cell?: SourceCell) => BarSize | undefined;
  /** The column of lengths that marks are cut to, and whether it is for all of a row's bars. */
  lengthRole: string;
  forAll: boolean;
  /** A column of stated lengths stands beside the cut lengths, as in the app's own sheet. */
  statesApart: boolean;
  unitOf: (role: string) => UnitId;
  /** The leg columns that the file has. */
  letters: string[];
}

type Row = TableRow<string>;

const LENGTH_UNITS: UnitId[] = ['mm', 'cm', 'm', 'ft', 'in'];
const UNIT_OPTIONS = LENGTH_UNITS.map((value) => ({ value, label: UNITS[value].symbol }));

/** Guesses rest on this many rows. */
const SAMPLE_ROWS = 100;

const median = (values: readonly number[]): number => [...values].sort((a, b) => a - b)[values.length >> 1];

/** Whether these would be ordinary bars in this unit: from a short link to a 60 ft length. */
const areBars = (lengths: readonly number[], unit: UnitId): boolean =>
  mostly(lengths, (length) => toBase(length, unit) >= 0.15 && toBase(length, unit) <= 18.3, 0.75);

function unitByMagnitude(lengths: readonly number[], system: UnitSystem): UnitId | undefined {
  const fit = (unit: UnitId): boolean => areBars(lengths, unit);
  if (fit('mm') && (median(lengths) >= 600 || !fit('cm'))) return 'mm';
  if (system === 'metric') return fit('m') && Math.max(...lengths) <= 12.05 ? 'm' : undefined;
  if (fit('ft') && median(lengths) < 24) return 'ft';
  return fit('in') && !fit('ft') ? 'in' : undefined;
}

/** The unit in which these figures are about so many metres. */
function unitByRatio(pairs: readonly (readonly [figure: number, metres: number])[]): UnitId | undefined {
  const factor = median(pairs.flatMap(([figure, metres]) => (figure > 0 && metres > 0 ? metres / figure : [])));
  return LENGTH_UNITS.find((unit) => Math.abs(Math.log(UNITS[unit].factor / factor)) < 0.4);
}

/** The unit of cells that all carry their own, as 17'-8" and 450 mm do. */
function unitByCells(cells: readonly SourceCell[], mark: DecimalMark): UnitId | undefined {
  if (cells.length === 0 || cells.some((cell) => numberIn(cell, mark) !== undefined)) return undefined;
  const text = normalise(cells.join(' '));
  return /'|ft|\d-\d/.test(text) ? 'ft' : text.includes('"') ? 'in' : unitInLabel(text.replace(/\d/g, ' '));
}

function assumeSizes(
  { assume, labelOf }: Layout<string>,
  rows: readonly Row[],
  metricLengths: boolean,
): FileUnits['sizeOf'] {
  const label = labelOf('size');
  const cells = [...new Set(rows.flatMap((row) => row.cells.size ?? []))];
  const bare = cells.filter((cell) => numberIn(cell, '.') !== undefined);
  const [metric, us] = (['metric', 'imperial'] as const).map((one) => bare.filter((cell) => sizeIn(cell, one)).length);
  const isMetric = unitInLabel(label ?? '') === 'mm' || metric > us || (metric === us && metricLengths);
  const system =
    us > 0 &&
    !(isMetric && metric > us) &&
    assume<UnitSystem>({
      key: 'sizes',
      label: 'Bar sizes',
      options: [
        { value: 'metric', label: 'Millimetres' },
        { value: 'imperial', label: 'US numbers' },
      ],
      guess: isMetric ? 'metric' : us > metric || label?.includes('#') ? 'imperial' : undefined,
      question: `Size ${bare[0]} can be ${bare[0]} mm or #${bare[0]}. Which does this file use?`,
    });
  const forAll =
    label === undefined &&
    assume({
      key: 'size',
      label: 'Size of every bar',
      options: [...BAR_SIZES.metric, ...BAR_SIZES.imperial].map(({ id }) => ({ value: id, label: id })),
      question: 'No column holds the bar size. Choose its column below, or one size for every bar.',
    });
  const known = new Map(cells.map((cell) => [cell, sizeIn(cell, system || 'metric')]));
  return (cell) => (cell === undefined ? findBarSize(forAll || '') : known.get(cell));
}

/** `rows` are those that may be bars. */
export function assumeUnits(layout: Layout<string>, rows: readonly Row[]): FileUnits {
  const { assume, labelOf } = layout;
  const stated = (role: string): UnitId | undefined => unitInLabel(labelOf(role) ?? '');
  const letters = LETTERS.filter((letter) => labelOf(letter) !== undefined);
  const lengthRoles = ['length', 'stated', 'totalLength'].filter((role) => labelOf(role) !== undefined);
  const [lengthRole = 'length'] = lengthRoles;
  const sample = rows.slice(0, SAMPLE_ROWS);
  const cellsOf = (...roles: string[]): SourceCell[] =>
    sample.flatMap(({ cells }) => roles.flatMap((role) => cells[role] ?? []));

  const numeric = [...lengthRoles, ...letters, 'members', 'each', 'total', 'weight'];
  // No bar is 2,375 m long, nor 2.375 mm. Where no unit is stated, both readings give one length.
  const mark = assumeDecimalMark(layout, rows, numeric, (role, written) => {
    if (role !== 'length' && !letters.includes(role)) return undefined;
    const inMm = stated(role)
      ? stated(role) === 'mm'
      : written === ',' || cellsOf(role).some((cell) => /^\d{3}$/.test(String(cell)));
    return inMm ? otherMark(written) : written;
  });
  const number = (cell: SourceCell = ''): number => numberIn(cell, mark) ?? NaN;
  const countOf = ({ cells }: Row): number => number(cells.total) || number(cells.each) * (number(cells.members) || 1);
  const lengthsIf = (forAll: boolean): number[] =>
    sample.map((row) => number(row.cells[lengthRole]) / (forAll ? countOf(row) : 1)).filter((length) => length > 0);

  const header = stated(lengthRole);
  const metricLengths = header ? header !== 'ft' && header !== 'in' : areBars(lengthsIf(false), 'mm');
  const sizeOf = assumeSizes(layout, rows, metricLengths);
  const system = sample.map(({ cells }) => sizeOf(cells.size)).find(Boolean)?.system ?? 'metric';

  const [example = ''] = cellsOf(lengthRole);
  const tooLong =
    header && lengthRole === 'length' && !areBars(lengthsIf(false), header) && areBars(lengthsIf(true), header);
  const forAll =
    lengthRoles.length === 1 &&
    assume({
      key: 'lengthOf',
      label: 'Length of',
      options: [
        { value: 'one', label: 'One bar' },
        { value: 'all', label: 'All the row’s bars' },
      ],
      guess:
        lengthRole === 'totalLength' ? 'all' : tooLong && !/each|cut|bar/i.test(labelOf('length')!) ? undefined : 'one',
      question: `The lengths, such as ${quoted(example)}, are long for one bar. Is each for one bar, or for all in its row?`,
    }) === 'all';

  const assumeUnit = (
    key: string,
    label: string,
    cells: SourceCell[],
    said: UnitId | undefined,
    guess?: UnitId,
  ): UnitId =>
    assume<UnitId>({
      key,
      label,
      options: UNIT_OPTIONS,
      guess,
      why: said ? undefined : 'The header states no unit, so this is taken from the figures.',
      question: said
        ? `The header says ${said}, but ${label.toLowerCase()} such as ${quoted(cells[0])} do not look it. Which unit are they in?`
        : `No unit is stated for ${label.toLowerCase()} such as ${quoted(cells[0])}. Which unit are they in?`,
    }) ??
    said ??
    'mm';

  const lengths = lengthsIf(forAll);
  const byMagnitude = unitByMagnitude(lengths, system);
  const belied = header && byMagnitude && !lengths.some((length) => areBars([length], header)) && header !== 'm';
  const absurd = header === 'm' && byMagnitude === 'mm' && !tooLong;
  const lengthUnit =
    example === ''
      ? 'mm'
      : assumeUnit(
          'lengthUnit',
          'Lengths',
          cellsOf(lengthRole),
          header,
          belied || absurd ? undefined : (header ?? unitByCells(cellsOf(lengthRole), mark) ?? byMagnitude),
        );
  const metresOf = (row: Row): number =>
    toBase(number(row.cells[lengthRole]) / (forAll ? countOf(row) : 1), lengthUnit);

  const legCells = cellsOf(...letters);
  const legSum = ({ cells }: Row): number => sum(letters.map((letter) => number(cells[letter]) || 0));
  const legHeader = letters.map(stated).find(Boolean);
  const legGuess = (): UnitId | undefined =>
    unitByCells(legCells, mark) ??
    unitByRatio(sample.map((row) => [legSum(row), metresOf(row)])) ??
    unitByMagnitude(sample.map(legSum).filter(Boolean), system);
  const legUnit = legCells.length
    ? assumeUnit('legUnit', 'Legs', legCells, legHeader, legHeader ?? legGuess())
    : lengthUnit;
  const totalUnit =
    stated('totalLength') ??
    unitByRatio(sample.map((row) => [number(row.cells.totalLength), metresOf(row) * countOf(row)])) ??
    'm';

  const units = new Map<string, UnitId>([
    // A column keeps a unit of its own, unless the user has put another for all the legs.
    ...[...letters, 'span', 'spacing'].map(
      (role) => [role, (legUnit === legHeader && stated(role)) || legUnit] as const,
    ),
    ['stated', stated('stated') ?? lengthUnit],
    ['totalLength', totalUnit],
    [lengthRole, lengthUnit],
  ]);
  const statesApart = lengthRole === 'length' && lengthRoles.includes('stated');
  return { mark, sizeOf, lengthRole, forAll, statesApart, letters, unitOf: (role) => units.get(role) ?? lengthUnit };
}
