import { isNothing, labelKey } from './cells';
import type { FoundTable, SourceCell, Vocabulary } from './types';

/** Columns are judged by this many rows. */
const SAMPLE_ROWS = 60;

/** The filled cells of each column, from the first rows that are more than a heading. */
export function samplesOf({ source, rows, labels }: FoundTable): SourceCell[][] {
  const samples: SourceCell[][] = labels.map(() => []);
  let taken = 0;
  for (const { at, place } of rows) {
    const row = source.rows[at];
    const filled = row.filter((cell) => cell !== '').length;
    if (place !== 'body' || filled < (labels.length > 3 ? 3 : 2)) continue;
    row.forEach((cell, column) => {
      samples[column] ??= [];
      if (!isNothing(cell)) samples[column].push(cell);
    });
    if (++taken === SAMPLE_ROWS) break;
  }
  return samples;
}

export interface Matched<Role extends string> {
  /** For each column. */
  roles: (Role | undefined)[];
  /** Columns that have as good a claim to one role, the one that got it first. */
  rivals: Map<Role, number[]>;
}

/** Gives each role to the column whose header says it most plainly and whose cells bear it out. */
export function matchColumns<Role extends string>(
  labels: readonly string[],
  samples: readonly SourceCell[][],
  { rules, fits }: Vocabulary<Role>,
): Matched<Role> {
  const claims = labels
    .map((label, column) => ({ column, rank: rules.findIndex(([words]) => label && words.test(labelKey(label))) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank);
  const roles: Matched<Role>['roles'] = samples.map(() => undefined);
  const rivals = new Map<Role, number[]>();
  for (const { column, rank } of claims) {
    const [, ...meanings] = rules[rank];
    const role = meanings.find((one) => !roles.includes(one) && fits(one, samples[column]));
    if (!role) continue;
    roles[column] = role;
    const alike = claims.filter((other) => other.rank === rank && fits(role, samples[other.column]));
    if (meanings.length === 1 && alike.length > 1)
      rivals.set(
        role,
        alike.map((other) => other.column),
      );
  }
  // A plain header keeps its role whatever its cells hold, so that each bad cell is reported.
  for (const { column, rank } of claims) {
    const [, role, other] = rules[rank];
    if (!roles[column] && !other && !roles.includes(role)) roles[column] = role;
  }
  return { roles, rivals };
}
