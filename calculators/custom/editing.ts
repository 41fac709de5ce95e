import { text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { Reading, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { parseFormula } from '@/functions/formula/parse';
import { nameProblem } from '@/functions/formula/tokens';
import type { Basis } from '@/types/basis';
import type { CustomCalc } from '@/types/customCalc';
import type { Entries } from '@/types/measure';
import { formulaId, UNNAMED_RESULT } from './index';

/** A custom calculator as typed. Each variable and formula is a row, whose entries are keyed `row:part`. */
export interface CustomDraft {
  entries: Entries;
  variables: string[];
  formulas: string[];
}

const rowEntries = (row: string, parts: object): Entries =>
  Object.fromEntries(Object.entries(parts).map(([part, text]) => [`${row}:${part}`, { text }]));

/** A new calculator starts with two variables and one formula. */
export function draftOf(custom: CustomCalc | undefined): CustomDraft {
  const {
    name = '',
    variables = [{ name: 'a' }, { name: 'b' }],
    formulas = [{ label: UNNAMED_RESULT }],
  } = custom ?? {};
  const [variableRows, formulaRows] = [variables, formulas].map((rows, kind) => rows.map((_, at) => `${kind}.${at}`));
  const entries = Object.assign(
    { name: { text: name } },
    ...variables.map((parts, at) => rowEntries(variableRows[at], parts)),
    ...formulas.map((parts, at) => rowEntries(formulaRows[at], { ...parts, id: formulaId(parts) })),
  );
  return { entries, variables: variableRows, formulas: formulaRows };
}

const unitField = (row: string, of: string): TextField =>
  text(`${row}:unit`, `${of} unit`, LIMITS.unit, { optional: true, literal: true, half: true });

export interface CustomForm {
  name: TextField;
  variables: TextField[][];
  formulas: TextField[][];
  reading: Reading;
}

export function customForm({ entries, ...rows }: CustomDraft, basis: Basis): CustomForm {
  const typed = (keys: string[], part: string): string[] =>
    keys.map((row) => entries[`${row}:${part}`]?.text.trim() ?? '');
  const [names, labels] = [typed(rows.variables, 'name'), typed(rows.formulas, 'label')];
  const name = text('name', 'Name', LIMITS.name);
  const variables = rows.variables.map((row, at) => [
    text(`${row}:name`, `Variable ${at + 1}`, LIMITS.variableName, {
      half: true,
      literal: true,
      check: (variable) =>
        nameProblem(variable) ?? (names.indexOf(variable) < at ? 'Another variable has this name' : undefined),
    }),
    unitField(row, `Variable ${at + 1}`),
  ]);
  const formulas = rows.formulas.map((row, at) => [
    text(`${row}:expr`, `Formula ${at + 1}`, LIMITS.formulaLength, {
      literal: true,
      help: 'Use + - * / ^, brackets, sqrt( ) and pi',
      check: (expr, mark) => {
        const parsed = parseFormula(expr, names, mark);
        return parsed.ok ? undefined : parsed.error;
      },
    }),
    text(`${row}:label`, `Formula ${at + 1} label`, LIMITS.name, {
      half: true,
      check: (label) => (labels.indexOf(label) < at ? 'Another formula has this label' : undefined),
    }),
    unitField(row, `Formula ${at + 1}`),
  ]);
  return {
    name,
    variables,
    formulas,
    reading: readFields([name, ...variables.flat(), ...formulas.flat()], entries, basis),
  };
}

/** The calculator in a valid form. A formula keeps its id, and one that was just added takes that of its row. */
export const customOf = (
  id: string,
  { entries, variables, formulas }: CustomDraft,
  { texts }: Reading,
): Omit<CustomCalc, 'updatedAt'> => ({
  id,
  name: texts.name,
  variables: variables.map((row) => ({ name: texts[`${row}:name`], unit: texts[`${row}:unit`] })),
  formulas: formulas.map((row) => {
    const [own, label] = [entries[`${row}:id`]?.text ?? row, texts[`${row}:label`]];
    return { ...(own !== label && { id: own }), label, expr: texts[`${row}:expr`], unit: texts[`${row}:unit`] };
  }),
});
