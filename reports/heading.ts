import { format } from 'date-fns/format';
import type { Branding, Fact, Heading } from './types';

/** Noon of a day written as 2027-01-06, wherever the phone is. */
export function dateOfDay(day: string): Date {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

export const dateText = (date: Date): string => format(date, 'd MMM yyyy');

/** The letterhead and the date that a report goes out with. */
export function stationeryOf({ issued, forClient }: Heading, current: Branding, today: Date): [Branding, Date] {
  const branding = { ...current, ...issued?.letterhead };
  return [forClient ? branding : { ...branding, footer: '' }, issued ? dateOfDay(issued.day) : today];
}

/** A pasted name can hold line breaks, which no head of a page has room for. */
export const oneLine = (text: string): string => linesOf(text).join(' ');

/** The facts that have a value, then the date. */
export const factsOf = ({ facts }: Heading, date: Date): Required<Fact>[] => [
  ...facts.flatMap(({ label, value }) => (value?.trim() ? [{ label, value: oneLine(value) }] : [])),
  { label: 'Date', value: dateText(date) },
];

export const linesOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

// What a file system refuses, what a file URL reads as syntax, and what is invisible or reverses the name.
const UNUSABLE = /[\s<>:"/\\|?*#%[\]{}^`;\0-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufffe\uffff]+/g;

/** Characters of four bytes leave room for the title and the date in a name's 255 bytes. */
const [SUBJECT_LENGTH, EDITION_LENGTH, SUBJECT_BESIDE_EDITION] = [48, 22, 30];

const usable = (text: string, start: number, end?: number): string =>
  Array.from(text.replace(UNUSABLE, ' ').replace(/^[. ]+/, ''))
    .filter((letter) => !/^[\ud800-\udfff]$/.test(letter))
    .slice(start, end)
    .join('')
    .trim();

/** "Garage - Bill of quantities 2027-01-06.pdf", in any script. */
export function fileNameOf({ subject, title, edition = '' }: Heading, date: Date, extension: string): string {
  const lead = usable(subject, 0, edition ? SUBJECT_BESIDE_EDITION : SUBJECT_LENGTH);
  const words = [lead && `${lead} -`, title.replace(UNUSABLE, ' '), usable(edition, -EDITION_LENGTH), dayOf(date)];
  return `${words.filter(Boolean).join(' ')}.${extension}`;
}
