import { STAIR } from '@/calculators/concrete/shapes/stairs';
import { choice } from '@/calculators/fields/build';
import { lengthFigure } from '@/calculators/plain/measures';
import type { FormCalculator } from '@/calculators/types';
import { brokenLimits, pitchOf, STAIR_RULES } from '@/functions/building/stairRules';
import { counted, formatNumber } from '@/functions/measure/format';
import { ok } from '@/types/result';
import { concreteFields, concreteOutcome } from './concrete';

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
    choice('code', 'Check against', STAIR_RULES, {
      control: 'segments',
      initial: basis.unitSystem === 'metric' ? 'uk' : 'irc',
      pinned: true,
    }),
    ...concreteFields(basis),
  ],
  compute: (reading, basis) => {
    const { rise, tread, steps } = reading.values;
    const { headline, figures, lines, measures } = concreteOutcome(STAIR.volume.of(reading.values), reading, basis);
    const rule = STAIR_RULES.find(({ value }) => value === reading.texts.code)!;
    const broken = brokenLimits(rule, rise, tread).join(', and ');
    const pitch = pitchOf(rise, tread);
    return ok({
      title: `Staircase, ${counted(steps, 'step', basis.decimalMark)}`,
      headline: { ...headline, label: 'Concrete', note: broken ? undefined : 'Steps meet the rule' },
      measures,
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
      ...(broken
        ? { doubt: { caution: 'Steps break the rule', text: `The rule for ${rule.label} asks for ${broken}.` } }
        : { notices: [{ tone: 'success', text: `The rise and run meet the rule for ${rule.label}.` }] }),
    });
  },
  draw: (reading, { decimalMark }) => STAIR.draw(reading, decimalMark),
};
