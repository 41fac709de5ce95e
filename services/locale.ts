import { getLocales } from 'expo-localization';
import type { DecimalMark } from '@/types/measure';

export const phoneDecimalMark = (): DecimalMark => (getLocales()[0]?.decimalSeparator === ',' ? ',' : '.');

export const phoneRegionUsesLetter = (): boolean => ['US', 'CA'].includes(getLocales()[0]?.regionCode ?? '');
