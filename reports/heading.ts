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

/** The facts that have a value, then the date. */
export const factsOf = ({ facts }: Heading, date: Date): Required<Fact>[] => [
  ...facts.flatMap(({ label, value }) => (value?.trim() ? [{ label, value }] : [])),
  { label: 'Date', value: dateText(date) },
];

export const linesOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

// What a file system refuses, what a file URL reads as syntax, and what is invisible or reverses the name.
const UNUSABLE = /[\s<>:"/\\|?*#%[\]{}^`;\0-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufffe\uffff]+/g;

/** 48 characters of four bytes leave room for the title and the date in a name's 255 bytes. */
const SUBJECT_LENGTH = 48;

/** "Garage - Bill of quantities 2027-01-06.pdf", in any script. */
export function fileNameOf({ subject, title }: Heading, date: Date, extension: string): string {
  const letters = Array.from(subject.replace(UNUSABLE, ' ').replace(/^[. ]+/, ''));
  const lead = letters
    .filter((letter) => !/^[\ud800-\udfff]$/.test(letter))
    .slice(0, SUBJECT_LENGTH)
    .join('')
    .trim();
  return `${lead && `${lead} - `}${title.replace(UNUSABLE, ' ')} ${dayOf(date)}.${extension}`;
}
