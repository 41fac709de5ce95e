import { getLocales } from 'expo-localization';
import type { DecimalMark } from '@/types/measure';

export const phoneDecimalMark = (): DecimalMark => (getLocales()[0]?.decimalSeparator === ',' ? ',' : '.');
