// A name that is taken stays recognisable: a second 25 is 25-2.
import { MARK_LENGTH } from './markFields';
import { markKey } from './readSchedule';

/** The first `copy` is the name itself. */
export function copyName(name: string, copy: number): string {
  const suffix = copy > 1 ? `-${copy}` : '';
  return name.slice(0, MARK_LENGTH - suffix.length) + suffix;
}

/**
 * The name that `name` is a copy of, or else itself. `taken` holds the job's names, by their `markKey`.
 * B1-2 is a copy only where B1, or a piece of it, is taken and no B1-1 begins a series.
 */
export function originalName(name: string, taken: ReadonlySet<string>): string {
  const stem = /^(.+)-(?:[2-9]|[1-9]\d+)$/.exec(name.trim())?.[1];
  if (!stem || taken.has(markKey(`${stem}-1`))) return name;
  const key = markKey(stem);
  const rest = name.length < MARK_LENGTH ? /^[a-z]?$/ : /^[^-]*$/;
  const isOriginal = (other: string): boolean => other.startsWith(key) && rest.test(other.slice(key.length));
  return [...taken].some(isOriginal) ? originalName(stem, taken) : name;
}
