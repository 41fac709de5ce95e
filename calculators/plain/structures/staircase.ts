import { STAIR } from '@/calculators/concrete/shapes/stairs';
import { siteMixOutcome } from '@/calculators/concrete/siteMixFigures';
import { choice } from '@/calculators/fields/build';
import { lengthFigure } from '@/calculators/plain/measures';
import type { FormCalculator, Outcome } from '@/calculators/types';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import { ok } from '@/types/result';
import { concreteFields } from './concrete';

interface Code {
  value: string;
  label: string;
  /** Each limit in words, and whether a step of this rise and tread, in metres, keeps it. */
  limits: (rise: number, tread: number) => [limit: string, kept: boolean][];
}

const pitchOf = (rise: number, tread: number): number => (Math.atan2(rise, tread) * 180) / Math.PI;
const between = (metres: number, least: number, most: number, unit: 'mm' | 'in'): boolean => {
  const size = settle(fromBase(metres, unit));
  return size >= least && size <= most;
};

const CODES: Code[] = [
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

function verdict({ label, limits }: Code, rise: number, tread: number): NonNullable<Outcome['notices']>[number] {
  const broken = limits(rise, tread).flatMap(([limit, kept]) => (kept ? [] : [limit]));
  if (broken.length === 0) return { tone: 'success', text: `The rise and run meet the rule for ${label}.` };
  return { tone: 'warning', text: `The rule for ${label} asks for ${broken.join(', and ')}.` };
}

export const STAIRCASE: FormCalculator = {
  screen: 'form',
  key: 'staircase',
  title: 'Staircase check',
  group: 'Structures',
  icon: 'trending-up-outline',
  keywords: 'stairs steps rise run riser tread going pitch code',
  resultLabel: 'Concrete',
  fields: (_, basis) => [
    ...STAIR.fields,
    choice('code', 'Check against', CODES, {
      control: 'segments',
      initial: basis.unitSystem === 'metric' ? 'uk' : 'irc',
      pinned: true,
    }),
    ...concreteFields(basis),
  ],
  compute: (reading, basis) => {
    const { rise, tread, steps } = reading.values;
    const { headline, figures, lines } = siteMixOutcome(STAIR.volume.of(reading.values), reading, basis);
    const notice = verdict(
      CODES.find(({ value }) => value === reading.texts.code)!,
      rise,
      tread,
    );
    const pitch = pitchOf(rise, tread);
    return ok({
      headline: {
        ...headline,
        label: 'Concrete',
        note: notice.tone === 'success' ? 'Steps meet the rule' : undefined,
      },
      figures: [
        lengthFigure('totalRise', 'Total rise', rise * steps, basis),
        {
          key: 'pitch',
          label: 'Pitch',
          value: pitch,
          unit: '°',
          text: `${formatNumber(pitch, basis.decimalMark, 1)}°`,
          unitInText: true,
        },
        ...figures,
      ],
      lines,
      notices: [notice],
    });
  },
  draw: (reading, { decimalMark }) => STAIR.draw(reading, decimalMark),
};
