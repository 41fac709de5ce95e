import { choice, count, percent, text } from '@/calculators/fields/build';
import type { Field, NumberField, Reading, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { typedText } from '@/functions/measure/format';
import { PLAIN_COPY } from '@/functions/quote/quote';
import type { DecimalMark, Entries } from '@/types/measure';
import type { Project } from '@/types/project';
import { QUOTE_TITLES, type ClientCopy } from '@/types/quote';

export const TAX: NumberField = percent('taxPct', 'Tax', { half: true });

export const PRICE_FIELDS: Field[] = [
  percent('markupPct', 'Markup', { max: LIMITS.markupPct, half: true }),
  percent('discountPct', 'Discount', { half: true }),
  choice(
    'markup',
    'The markup is',
    [
      { value: 'hidden', label: 'Hidden in the rates' },
      { value: 'shown', label: 'Shown' },
    ],
    { control: 'segments' },
  ),
  TAX,
  text('taxName', 'Name of the tax', LIMITS.unit, { optional: true, half: true, placeholder: 'GST, VAT' }),
];

export const DETAILS: Record<ClientCopy['detail'], string> = {
  lines: 'Every line',
  sections: 'Section totals',
  sum: 'One sum',
};

export const COPY_FIELDS: Field[] = [
  choice(
    'title',
    'Title',
    QUOTE_TITLES.map((title) => ({ value: title, label: title })),
    { control: 'segments' },
  ),
  choice(
    'detail',
    'The client sees',
    Object.entries(DETAILS).map(([value, label]) => ({ value, label })),
    { control: 'segments' },
  ),
  text('number', 'Number', LIMITS.quoteNumber, { optional: true, half: true, placeholder: 'Q-101' }),
  count('validDays', 'Days valid', { optional: true, half: true }),
  text('terms', 'Terms', LIMITS.terms, {
    optional: true,
    multiline: true,
    placeholder: 'Payment, what is not included',
  }),
  choice(
    'signature',
    'A place to sign',
    [
      { value: 'no', label: 'Leave out' },
      { value: 'yes', label: 'Print' },
    ],
    { control: 'segments' },
  ),
];

export const QUOTE_FIELDS: Field[] = [...PRICE_FIELDS, ...COPY_FIELDS];

export function quoteEntries(project: Omit<Project, 'items'>, mark: DecimalMark): Entries {
  const copy = project.clientCopy ?? PLAIN_COPY;
  const figure = (value = 0): string => (value ? typedText(value, mark) : '');
  const texts = {
    markupPct: figure(project.markupPct),
    discountPct: figure(project.discountPct),
    markup: project.markupShown ? 'shown' : 'hidden',
    taxPct: typedText(project.taxPct, mark),
    taxName: project.taxName,
    title: copy.title,
    detail: copy.detail,
    number: copy.number,
    validDays: figure(copy.validDays),
    terms: copy.terms,
    signature: copy.signature ? 'yes' : 'no',
  };
  return Object.fromEntries(Object.entries(texts).map(([key, typed = '']) => [key, { text: typed }]));
}

type QuoteSettings = Pick<Project, 'taxPct' | 'markupPct' | 'markupShown' | 'discountPct' | 'taxName' | 'clientCopy'>;

/** What a valid reading of the quote's fields sets on a project. */
export const quoteSettings = ({ values, texts }: Reading): QuoteSettings => ({
  taxPct: values.taxPct ?? 0,
  markupPct: values.markupPct || undefined,
  markupShown: texts.markup === 'shown' || undefined,
  discountPct: values.discountPct || undefined,
  taxName: texts.taxName || undefined,
  clientCopy: {
    title: texts.title as ClientCopy['title'],
    detail: texts.detail as ClientCopy['detail'],
    number: texts.number || undefined,
    validDays: values.validDays || undefined,
    terms: texts.terms || undefined,
    signature: texts.signature === 'yes' || undefined,
  },
});

const USUAL_SECTIONS = ['Foundation', 'Ground floor', 'First floor', 'Roof', 'Finishes'];

/** The name of a section, beside these others. */
export function sectionNameField(label: string, others: readonly string[]): TextField {
  const isTaken = (name: string): boolean => others.some((other) => other.toLowerCase() === name.toLowerCase());
  return text('name', label, LIMITS.name, {
    check: (name) => (isTaken(name) ? 'Another section has this name' : undefined),
  });
}

export const unusedSectionNames = (used: readonly string[]): string[] =>
  USUAL_SECTIONS.filter((name) => !used.some((other) => other.toLowerCase() === name.toLowerCase()));
