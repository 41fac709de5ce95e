const CODES: Record<string, string> = {
  $: 'USD AUD CAD NZD SGD HKD MXN ARS CLP COP JMD TTD BBD BSD BZD FJD GYD XCD NAD',
  '₹': 'INR',
  '£': 'GBP',
  '€': 'EUR',
  Rs: 'PKR LKR NPR MUR',
  R: 'ZAR',
  '₦': 'NGN',
  '₱': 'PHP',
  '¥': 'JPY CNY',
  R$: 'BRL',
  RM: 'MYR',
  Rp: 'IDR',
  KSh: 'KES',
};

/** How a currency is written on a bill, from its ISO 4217 code. One without a well-known sign goes by its code. */
export const currencySymbol = (code: string): string =>
  Object.keys(CODES).find((symbol) => CODES[symbol].split(' ').includes(code)) ?? code;
