import { number } from '@/calculators/fields/build';
import { decimalFigure } from '@/calculators/plain/decimalFigure';
import type { Figure, FormCalculator, Outcome } from '@/calculators/types';
import { LIMITS } from '@/constants/limits';
import { evaluateFormula } from '@/functions/formula/evaluate';
import type { CustomCalc } from '@/types/customCalc';
import { fail, ok } from '@/types/result';

export const customKey = (id: string): string => `custom-${id}`;

/** The prefix keeps a name such as `__proto__` from meaning anything to the objects that hold entries. */
const fieldKey = (name: string): string => `variable:${name}`;

export const UNNAMED_RESULT = 'Result';

export const formulaId = ({ id, label }: { id?: string; label: string }): string => id ?? label;

const fitsBill = ({ value }: Figure): boolean => value >= 0 && value <= LIMITS.quantity;

/** A result with a unit is a quantity that can be billed. One that was never named goes by its calculator's name. */
function billOf(results: Figure[], customId: string, name: string): Pick<Outcome, 'lines' | 'warning'> {
  const quantities = results.filter(({ unit }) => unit);
  const leftOut = quantities
    .filter((result) => !fitsBill(result))
    .map(({ label, value }) => `${label} is ${value < 0 ? 'negative' : 'too large'}, so it has no line in a BOQ.`);
  return {
    lines: quantities.filter(fitsBill).map(({ key, label, value, unit }) => ({
      key,
      kind: 'other',
      description: label === UNNAMED_RESULT ? name : label,
      quantity: value,
      unit,
      customId,
    })),
    warning: leftOut.join(' ') || undefined,
  };
}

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
      number(fieldKey(variable.name), variable.name, {
        suffix: variable.unit,
        min: -LIMITS.quantity,
        half: variable.name.length <= 14 && variable.unit.length <= 6,
      }),
    ),
  compute: ({ values }, { decimalMark }) => {
    const known = new Map(variables.map((variable) => [variable.name, values[fieldKey(variable.name)]]));
    let error: string | undefined;
    const results = formulas.map((formula, at): Figure => {
      const { label, expr, unit } = formula;
      const key = `result:${formulaId(formula)}`;
      const result = evaluateFormula(expr, known, decimalMark);
      if (result.ok) return decimalFigure(key, label, result.value, unit, decimalMark);
      // The first formula's label is on the banner already.
      error ??= at > 0 ? `${label}: ${result.error}` : result.error;
      return { key, label, value: NaN, unit: '', text: result.error };
    });
    if (error) return { ...fail(error), figures: formulas.length > 1 ? results : undefined };
    const [headline, ...figures] = results;
    return headline ? ok({ headline, figures, ...billOf(results, id, name) }) : fail('This calculator has no formula');
  },
});
