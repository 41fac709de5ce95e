import { UNITS, type UnitId } from '@/data/units';

export const toBase = (value: number, unit: UnitId): number => value * UNITS[unit].factor;

export const fromBase = (value: number, unit: UnitId): number => value / UNITS[unit].factor;

export const isUnitId = (text: string | undefined): text is UnitId => text !== undefined && Object.hasOwn(UNITS, text);
