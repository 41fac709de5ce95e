import { DETAILS } from '@/calculators/records/quote';
import { counted } from '@/functions/measure/format';
import { dateOfDay, dateText } from '@/reports/heading';
import type { ClientCopy, Revision } from '@/types/quote';

/** "Quotation Q-12 · section totals · valid for 30 days" */
export const copyText = ({ title, number, detail, validDays }: ClientCopy): string =>
  [
    number ? `${title} ${number}` : title,
    DETAILS[detail].toLowerCase(),
    validDays && `valid for ${counted(validDays, 'day')}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const issuedText = ({ day }: Revision): string => `Issued ${dateText(dateOfDay(day))}`;
