// What the PDF and the spreadsheets of a quote both say.
import type { Money } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import { findPrintedChanges, type Change } from '@/functions/quote/changes';
import { TYPED } from '@/functions/quote/outline';
import { amountOf, linesIn } from '@/functions/quote/quote';
import type { Copy, Quote, QuoteLine } from '@/types/quote';
import { oneLine } from '@/reports/heading';
import type { Heading, HeadingRow } from '@/reports/types';

export function headingOf({ quote, revision, previous }: Copy): Heading {
  const { title, name, client, location, number, validDays } = quote;
  // Once a client holds a revision, any other copy must not pass for one.
  const draft = !revision && previous;
  return {
    title,
    subject: name,
    edition: [number, revision ? `rev ${revision.letter}` : draft && 'draft'].filter(Boolean).join(' '),
    facts: [
      { label: 'Client', value: client },
      { label: 'Location', value: location },
      { label: 'Number', value: number },
      { label: 'Revision', value: draft ? 'Draft' : revision?.letter },
      { label: 'Valid for', value: validDays ? counted(validDays, 'day', quote.decimalMark) : undefined },
    ],
    forClient: true,
    issued: revision,
  };
}

export type BillRow = HeadingRow | { number: number; line: QuoteLine } | { label: string; sum: Money; rows: number };

/**
 * Every line, numbered, under its headings. A section ends in its sum, which spans the `rows` above it.
 * Calculations are named where there are several, or their cement would read as billed twice.
 */
export function billRows({ sections }: Quote): BillRow[] {
  const rows: BillRow[] = [];
  let number = 0;
  for (const section of sections) {
    const { name, groups } = section;
    if (name !== undefined) rows.push({ heading: oneLine(name) });
    const first = rows.length;
    const titled = groups.filter(({ title }) => title !== undefined && title !== TYPED).length > 1;
    for (const { title, lines } of groups) {
      if (titled && title !== undefined) rows.push({ heading: oneLine(title), minor: name !== undefined });
      for (const line of lines) rows.push({ number: ++number, line });
    }
    if (name !== undefined)
      rows.push({ label: `${oneLine(name)} total`, sum: amountOf(linesIn([section])), rows: rows.length - first });
  }
  return rows;
}

export const SIGNATORIES = ['For the contractor', 'Accepted by the client'];

export function unpricedNote({ sections, decimalMark }: Quote): string | undefined {
  const unpriced = linesIn(sections).filter(({ rate }) => rate === undefined).length;
  return unpriced ? `The total leaves out ${counted(unpriced, 'unpriced line', decimalMark)}.` : undefined;
}

/** What an issued copy prints of its differences from the one before. */
export function changesOf({ quote, revision, previous }: Copy): { title: string; changes: Change[] } | undefined {
  if (!revision?.listsChanges || !previous) return undefined;
  const changes = findPrintedChanges(previous.quote, quote);
  return changes.length > 0 ? { title: `Changes from revision ${previous.letter}`, changes } : undefined;
}
