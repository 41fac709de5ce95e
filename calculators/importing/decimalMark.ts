import { markProvedBy, quoted, TWO_WAYS } from '@/functions/table/cells';
import type { DecimalMark } from '@/types/measure';
import type { Layout, TableRow } from './layout';

export const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');

/**
 * The file's decimal mark, which matters only to a figure such as 1,850. Its other figures usually prove it.
 * Failing that, `hint` may know from what that figure is; failing that, the user is asked.
 */
export function assumeDecimalMark<Role extends string>(
  { assume }: Layout<Role>,
  rows: readonly TableRow<Role>[],
  roles: readonly Role[],
  hint: (role: Role, written: DecimalMark) => DecimalMark | undefined,
): DecimalMark {
  const proved = new Set<DecimalMark | undefined>();
  const unsure = new Map<Role, { at: number; text: string }>();
  for (const { at, cells } of rows)
    for (const role of roles) {
      const text = cells[role];
      if (typeof text !== 'string' || !/\d[.,]\d/.test(text)) continue;
      if (!TWO_WAYS.test(text)) proved.add(markProvedBy(text));
      else if (!unsure.has(role)) unsure.set(role, { at, text });
    }
  proved.delete(undefined);
  if (unsure.size === 0) return [...proved][0] ?? '.';

  const hints = [...unsure].map(([role, { text }]) => hint(role, TWO_WAYS.exec(text)![1] as DecimalMark));
  const likely = proved.size ? proved : new Set(hints.filter(Boolean));
  const [{ at, text }] = unsure.values();
  const answer = assume<DecimalMark>({
    key: 'decimalMark',
    label: 'Decimals',
    options: [
      { value: '.', label: 'Point: 1,250.50' },
      { value: ',', label: 'Comma: 1.250,50' },
    ],
    guess: likely.size === 1 ? [...likely][0] : undefined,
    question: `${quoted(text)} in row ${at + 1} can be thousands or decimals. How does this file write decimals?`,
  });
  return answer ?? '.';
}
