import { LIMITS } from '@/constants/limits';
import { UNITS, type UnitId } from '@/data/units';
import { fromBase, toBase } from '@/functions/measure/convert';
import { formatMeasure, formatNumber } from '@/functions/measure/format';
import { parseMeasure, parseSum } from '@/functions/measure/parseSum';
import { settle } from '@/functions/measure/rounding';
import type { Display } from '@/types/basis';
import type { DecimalMark, Entry, UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { CountField, FieldReading, Likely, MeasureField, NumberField, Preset } from './types';

/** The units of the screen's own system are always offered, also beside an entry from the other one. */
function offeredUnits({ units }: MeasureField, unit: UnitId, system: UnitSystem): readonly UnitId[] {
  return units[system].includes(unit) ? units[system] : [unit, ...units[system]];
}

/** Most entries are whole numbers, which need no parser. A schedule has thousands. */
const WHOLE = /^\d{1,9}$/;

function readMeasure(field: MeasureField, { text, exact }: Entry, unit: UnitId, mark: DecimalMark): Result<number> {
  const parsed = WHOLE.test(text) ? ok(toBase(Number(text), unit)) : parseMeasure(text, unit, mark);
  if (!parsed.ok) return parsed;
  const value = exact ?? parsed.value;
  if (value < 0 || (value === 0 && !field.optional)) return fail('Must be greater than 0');
  const { max = LIMITS.dimensionM } = field;
  if (value <= max || settle(value) <= max) return ok(value);
  const base = { length: 'm', area: 'm²', volume: 'm³', mass: 'kg' }[UNITS[unit].dimension];
  return fail(`Must be at most ${formatNumber(max, mark)} ${base}`);
}

function parseAs(field: CountField | NumberField, text: string, mark: DecimalMark): Result<number> {
  if (WHOLE.test(text)) return ok(Number(text));
  if (field.kind === 'count') return parseSum(text, mark);
  const { suffix, unit } = field;
  if (!unit) return parseSum(suffix === '%' ? text.replace(/%\s*$/, '') : text, mark);
  const base = parseMeasure(text, unit, mark);
  return base.ok ? ok(settle(fromBase(base.value, unit))) : base;
}

function readNumber(field: CountField | NumberField, text: string, mark: DecimalMark): Result<number> {
  const parsed = parseAs(field, text, mark);
  if (!parsed.ok) return parsed;
  const { value } = parsed;
  if (field.kind === 'count') {
    const least = field.optional ? 0 : 1;
    const fits = Number.isInteger(value) && value >= least && value <= LIMITS.count;
    return fits ? parsed : fail(`Enter a whole number from ${least} to ${formatNumber(LIMITS.count, mark)}`);
  }
  const { min = field.optional ? 0 : undefined, max = LIMITS.quantity } = field;
  if (min === undefined && value <= 0) return fail('Must be greater than 0');
  if (min !== undefined && value < min)
    return fail(min === 0 ? 'Cannot be negative' : `Must be at least ${formatNumber(min, mark, 6)}`);
  return value > max ? fail(`Must be at most ${formatNumber(max, mark, 6)}`) : parsed;
}

const isWithin = (value: number, range: Likely): boolean => value >= range[0] && value <= range[1];

const isLikely = (value: number, likely: Likely): boolean => isWithin(value, likely) || isWithin(settle(value), likely);

/** The same digits in the unit that brings them nearest to the middle of the likely range. Centimetres come last. */
function findCure(field: MeasureField, likely: Likely, read: FieldReading, mark: DecimalMark): Preset | undefined {
  const { text } = read.entry;
  const middle = Math.sqrt((likely[0] || likely[1] / 100) * likely[1]);
  const [best] = read
    .units!.flatMap((other) => {
      const size = readMeasure(field, { text }, other, mark);
      if (!size.ok || !isLikely(size.value, likely)) return [];
      const distance = other === 'cm' ? Infinity : Math.abs(Math.log(size.value / middle));
      return { distance, cure: { label: formatMeasure(size.value, other, mark), entry: { text, unit: other } } };
    })
    .sort((a, b) => a.distance - b.distance);
  return best?.cure;
}

/** Digits with at most the phone's own decimal mark need no echo. */
const isPlain = (text: string, mark: DecimalMark): boolean => (mark === '.' ? /^\d*\.?\d*$/ : /^\d*,?\d*$/).test(text);

function shown(field: MeasureField | CountField | NumberField, value: number, unit: UnitId, mark: DecimalMark): string {
  if (field.kind === 'measure') return formatMeasure(value, unit, mark);
  const figure = formatNumber(value, mark, 6);
  if (field.kind === 'count') return figure;
  return field.unit ? `${figure} ${UNITS[field.unit].symbol}` : figure + (field.suffix === '%' ? '%' : '');
}

/** A measure, count or number as its field shows it, and its value where it can be read. */
export function readNumeric(
  field: MeasureField | CountField | NumberField,
  entry: Entry,
  { decimalMark: mark, unitSystem }: Display,
): [FieldReading, number?] {
  const text = entry.text.trim();
  const unit = entry.unit as UnitId;
  const units = field.kind === 'measure' ? offeredUnits(field, unit, unitSystem) : undefined;
  if (!text) return [{ entry, units }, field.optional ? 0 : undefined];
  const read = field.kind === 'measure' ? readMeasure(field, entry, unit, mark) : readNumber(field, entry.text, mark);
  if (!read.ok) return [{ entry, units, error: read.error }];
  const { value } = read;
  const reading: FieldReading = {
    entry,
    units,
    understood: isPlain(text, mark) ? undefined : shown(field, value, unit, mark),
  };
  const { likely } = field;
  if (!likely || value === 0 || isLikely(value, likely)) return [reading, value];
  const doubt = `${shown(field, value, unit, mark)} is unusually ${value < likely[0] ? 'small' : 'large'}.`;
  if (field.kind !== 'measure') return [{ ...reading, doubt }, value];
  return [{ ...reading, doubt: `${doubt} Check the unit.`, cure: findCure(field, likely, reading, mark) }, value];
}
