import { number } from '@/calculators/fields/build';
import { decimalFigure } from '@/calculators/plain/decimalFigure';
import type { Figure, FormCalculator } from '@/calculators/types';
import { LIMITS } from '@/constants/limits';
import { evaluateFormula } from '@/functions/formula/evaluate';
import type { CustomCalc } from '@/types/customCalc';
import { fail, ok } from '@/types/result';
import type { MaterialLine } from '@/types/takeoff';

export const customKey = (id: string): string => `custom-${id}`;

/** The prefix keeps a name such as `__proto__` from meaning anything to the objects that hold entries. */
const fieldKey = (name: string): string => `variable:${name}`;

export const UNNAMED_RESULT = 'Result';

/** A result with a unit is a quantity that can be billed. One that was never named goes by its calculator's name. */
const linesOf = (figures: Figure[], customId: string, name: string): MaterialLine[] =>
  figures
    .filter(({ unit, value }) => unit && value >= 0 && value <= LIMITS.quantity)
    .map(({ key, label, value, unit }) => ({
      key,
      kind: 'other',
      description: label === UNNAMED_RESULT ? name : label,
      quantity: value,
      unit,
      customId,
    }));

/** The user's formulas as a calculator for the shared screen. The first formula is the main result. */
export const customCalculator = ({ id, name, variables, formulas }: CustomCalc): FormCalculator => ({
  screen: 'form',
  key: customKey(id),
  title: name,
  group: 'My Custom Calcs',
  icon: 'flask-outline',
  keywords: ['custom formula', ...formulas.map(({ label }) => label)].join(' '),
  resultLabel: formulas[0]?.label ?? UNNAMED_RESULT,
  fields: () =>
    variables.map((variable) =>
      number(fieldKey(variable.name), variable.name, { suffix: variable.unit, min: -LIMITS.quantity }),
    ),
  compute: ({ values }, { decimalMark }) => {
    const known = new Map(variables.map((variable) => [variable.name, values[fieldKey(variable.name)]]));
    const results: Figure[] = [];
    for (const { label, expr, unit } of formulas) {
      const result = evaluateFormula(expr, known, decimalMark);
      if (!result.ok) return formulas.length > 1 ? fail(`${label}: ${result.error}`) : result;
      results.push(decimalFigure(`result:${label}`, label, result.value, unit, decimalMark));
    }
    const [headline, ...figures] = results;
    return headline
      ? ok({ headline, figures, lines: linesOf(results, id, name) })
      : fail('This calculator has no formula');
  },
});
