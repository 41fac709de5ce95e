import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import { currencySymbol } from '@/data/currencies';
import type { DecimalMark } from '@/types/measure';

export const phoneDecimalMark = (): DecimalMark => (getLocales()[0]?.decimalSeparator === ',' ? ',' : '.');

/** The region that the phone is set to, and its currency's symbol. A browser tells no currency, so it is looked up. */
export function phoneRegion(): { code: string; currency?: string } {
  const code = getLocales()[0]?.regionCode ?? '';
  const currency = (countryToCurrency as Record<string, string | undefined>)[code];
  return { code, currency: currency && currencySymbol(currency) };
}

export const phoneRegionUsesLetter = (): boolean => ['US', 'CA'].includes(phoneRegion().code);
