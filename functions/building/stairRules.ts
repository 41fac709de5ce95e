import { fromBase } from '@/functions/measure/convert';
import { settle } from '@/functions/measure/rounding';

interface StairRule {
  value: string;
  label: string;
  /** Each limit in words, and whether a step of this rise and tread, in metres, keeps it. */
  limits: (rise: number, tread: number) => [limit: string, kept: boolean][];
}

/** In degrees. */
export const pitchOf = (rise: number, tread: number): number => (Math.atan2(rise, tread) * 180) / Math.PI;

const between = (metres: number, least: number, most: number, unit: 'mm' | 'in'): boolean => {
  const size = settle(fromBase(metres, unit));
  return size >= least && size <= most;
};

export const STAIR_RULES: StairRule[] = [
  {
    value: 'uk',
    label: 'UK private stairs',
    limits: (rise, tread) => [
      ['a rise of 150 to 220 mm', between(rise, 150, 220, 'mm')],
      ['a going of 220 to 300 mm', between(tread, 220, 300, 'mm')],
      ['a pitch of at most 42°', settle(pitchOf(rise, tread)) <= 42],
      ['two rises and a going of 550 to 700 mm', between(2 * rise + tread, 550, 700, 'mm')],
    ],
  },
  {
    value: 'irc',
    label: 'US homes (IRC)',
    limits: (rise, tread) => [
      ['a rise of at most 7¾ in', between(rise, 0, 7.75, 'in')],
      ['a tread of at least 10 in', between(tread, 10, Infinity, 'in')],
    ],
  },
];

/** The limits of a rule that a step breaks, in words. */
export const brokenLimits = ({ limits }: StairRule, rise: number, tread: number): string[] =>
  limits(rise, tread).flatMap(([limit, kept]) => (kept ? [] : [limit]));
