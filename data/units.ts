import type { Dimension } from '@/types/measure';

const INCH = 0.0254;
const FOOT = 0.3048;
const YARD = 0.9144;
const POUND = 0.45359237;

export interface Unit {
  dimension: Dimension;
  symbol: string;
  name: string;
  /** Metres, square metres, cubic metres or kilograms in one of this unit. */
  factor: number;
}

const unit = (dimension: Dimension, symbol: string, name: string, factor: number): Unit => ({
  dimension,
  symbol,
  name,
  factor,
});

export const UNITS = {
  mm: unit('length', 'mm', 'Millimetre', 0.001),
  cm: unit('length', 'cm', 'Centimetre', 0.01),
  m: unit('length', 'm', 'Metre', 1),
  km: unit('length', 'km', 'Kilometre', 1000),
  in: unit('length', 'in', 'Inch', INCH),
  ft: unit('length', 'ft', 'Foot', FOOT),
  yd: unit('length', 'yd', 'Yard', YARD),
  mi: unit('length', 'mi', 'Mile', 5280 * FOOT),

  mm2: unit('area', 'mm²', 'Square millimetre', 1e-6),
  cm2: unit('area', 'cm²', 'Square centimetre', 1e-4),
  m2: unit('area', 'm²', 'Square metre', 1),
  hectare: unit('area', 'ha', 'Hectare', 10_000),
  in2: unit('area', 'in²', 'Square inch', INCH ** 2),
  ft2: unit('area', 'ft²', 'Square foot', FOOT ** 2),
  yd2: unit('area', 'yd²', 'Square yard', YARD ** 2),
  square: unit('area', 'square', 'Square (100 ft²)', 100 * FOOT ** 2),
  acre: unit('area', 'acre', 'Acre', 43_560 * FOOT ** 2),

  L: unit('volume', 'L', 'Litre', 0.001),
  m3: unit('volume', 'm³', 'Cubic metre', 1),
  in3: unit('volume', 'in³', 'Cubic inch', INCH ** 3),
  ft3: unit('volume', 'ft³', 'Cubic foot (cft)', FOOT ** 3),
  yd3: unit('volume', 'yd³', 'Cubic yard', YARD ** 3),
  boardFoot: unit('volume', 'bd ft', 'Board foot', 144 * INCH ** 3),
  brass: unit('volume', 'brass', 'Brass (100 ft³)', 100 * FOOT ** 3),
  usGal: unit('volume', 'US gal', 'US gallon', 231 * INCH ** 3),
  impGal: unit('volume', 'imp gal', 'Imperial gallon', 0.00454609),

  kg: unit('mass', 'kg', 'Kilogram', 1),
  tonne: unit('mass', 'tonne', 'Tonne (metric ton)', 1000),
  lb: unit('mass', 'lb', 'Pound', POUND),
  shortTon: unit('mass', 'short ton', 'Short ton (2,000 lb)', 2000 * POUND),
} as const;

export type UnitId = keyof typeof UNITS;

/** The units that a length field can be in. */
export type LengthUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft' | 'yd';

/** For covers, legs and other small sizes. */
export const SHORT_UNIT = { metric: 'mm', imperial: 'in' } as const;
