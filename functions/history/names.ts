import { LIMITS } from '@/constants/limits';
import type { History } from '@/types/history';

export const withSuffix = (name: string, suffix: string): string =>
  name.slice(0, LIMITS.name - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;

/** " (copy)", or " (copy 2)" and so on where that name is taken. */
export function freeSuffix(name: string, label: string, taken: ReadonlySet<string>): string {
  for (let count = 1; ; count++) {
    const suffix = count === 1 ? ` (${label})` : ` (${label} ${count})`;
    if (!taken.has(withSuffix(name, suffix))) return suffix;
  }
}

/** A record's name without what a restore added to it. */
export const givenName = (name: string, { renamed }: History): string =>
  renamed && withSuffix(renamed.from, renamed.suffix) === name ? renamed.from : name;
