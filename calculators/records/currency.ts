import { text } from '@/calculators/fields/build';
import type { TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';

const SYMBOLS = ['$', '₹', '£', '€', 'Rs', 'AED', 'R', '₦', '₱'];

export const currencyField = (help: string): TextField =>
  text('currency', 'Currency symbol', LIMITS.currency, {
    optional: true,
    literal: true,
    help,
    presets: SYMBOLS.map((symbol) => ({ label: symbol, entry: { text: symbol } })),
  });
