import * as z from 'zod/mini';
import { decimalMarkSchema } from './measure';

export const QUOTE_TITLES = ['Bill of quantities', 'Estimate', 'Quotation'] as const;

const pct = z.number().check(z.gte(0));
const share = z.number().check(z.gte(0), z.lte(100));
const digits = z.string().check(z.regex(/^\d+\.\d+$/));
const text = z.optional(z.string());
const yes = z.optional(z.boolean());

const sectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** No line of it is taxed. */
  exempt: yes,
  calculationIds: z.array(z.string()),
});
export type Section = z.infer<typeof sectionSchema>;

/** How the bill is put to the client. */
const clientCopySchema = z.object({
  title: z.enum(QUOTE_TITLES),
  detail: z.enum(['lines', 'sections', 'sum']),
  number: text,
  validDays: z.optional(z.int().check(z.gte(1), z.lte(10_000))),
  terms: text,
  signature: yes,
});
export type ClientCopy = z.infer<typeof clientCopySchema>;

const quoteLineSchema = z.object({
  /** Its BOQ item's. */
  id: z.string(),
  description: z.string(),
  quantity: z.number(),
  unit: z.string(),
  /** As printed. An unpriced line has neither. */
  rate: z.optional(digits),
  amount: z.optional(digits),
  exempt: yes,
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

const quoteSectionSchema = z.object({
  /** Left out where the bill has no sections. */
  name: text,
  /** The lines of one calculation, or typed ones. */
  groups: z.array(z.object({ title: text, lines: z.array(quoteLineSchema) })),
});
export type QuoteSection = z.infer<typeof quoteSectionSchema>;

const adjustment = z.object({ pct, amount: digits });

/** A bill at the client's prices. It holds no cost and no hidden markup, so no file made from it can. */
const quoteSchema = z.extend(clientCopySchema, {
  name: z.string(),
  client: text,
  location: text,
  currency: z.string(),
  decimalMark: decimalMarkSchema,
  sections: z.array(quoteSectionSchema),
  subtotal: digits,
  markup: z.optional(adjustment),
  discount: z.optional(adjustment),
  taxName: z.string(),
  tax: adjustment,
  total: digits,
});
export type Quote = z.infer<typeof quoteSchema>;

/** A quote as it was issued, with all the text that its pages carry. */
const revisionSchema = z.object({
  letter: z.string(),
  /** The day where it was issued, which no time zone moves. */
  day: z.iso.date(),
  letterhead: z.object({
    companyName: z.string(),
    contactLines: z.string(),
    footer: z.string(),
    paper: z.enum(['A4', 'Letter']),
  }),
  /** It prints what differs from the revision before it. */
  listsChanges: yes,
  quote: quoteSchema,
});
export type Revision = z.infer<typeof revisionSchema>;

/** A quote to be written out. */
export interface Copy {
  quote: Quote;
  /** Set where it was issued. */
  revision?: Revision;
  /** The last one issued before it. */
  previous?: Revision;
}

export const quoteFields = {
  /** In the bill's order. */
  sections: z.optional(z.array(sectionSchema)),
  markupPct: z.optional(pct),
  /** The markup is a line of its own, and not hidden in the rates. */
  markupShown: yes,
  discountPct: z.optional(share),
  taxName: text,
  clientCopy: z.optional(clientCopySchema),
  /** Oldest first. */
  revisions: z.optional(z.array(revisionSchema)),
};

export const itemQuoteFields = {
  /** Without it, a calculation's line is in the section that holds the calculation. */
  sectionId: text,
  exempt: yes,
};

/** What a project's card shows. A figure that the project lacks is left out. */
export const glanceSchema = z.partial(z.object({ total: digits, concreteM3: z.number(), steelKg: z.number() }));
export type Glance = z.infer<typeof glanceSchema>;
