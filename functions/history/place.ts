import type { History } from '@/types/history';
import { join } from './edits';
import { freeId } from './ids';
import type { Match, Version } from './match';
import { freeSuffix, givenName, withSuffix } from './names';

export interface Named extends Version {
  name: string;
}

/** The ids and names in use among the records of one kind. */
export interface Taken {
  ids: Set<string>;
  names: Set<string>;
}

export const takenBy = (records: readonly { id: string; name: string }[]): Taken => ({
  ids: new Set(records.map(({ id }) => id)),
  names: new Set(records.map(({ name }) => name)),
});

function named(id: string, from: string, suffix: string | undefined, { seen }: History): Named {
  if (!suffix) return { id, name: from, history: { seen } };
  return { id, name: withSuffix(from, suffix), history: { seen, renamed: { from, suffix } } };
}

function placeOf(match: Match<Named>, taken: Taken, label: string): Named | undefined {
  const { incoming } = match;
  const [id, name] = [freeId(incoming.id, (one) => taken.ids.has(one)), givenName(incoming.name, incoming.history)];
  switch (match.standing) {
    case 'new':
      return { id, name: incoming.name, history: incoming.history };
    case 'apart':
      return named(id, name, freeSuffix(name, label, taken.names), incoming.history);
    case 'newer': {
      const { held } = match;
      const suffix = givenName(held.name, held.history) === held.name ? undefined : held.history.renamed?.suffix;
      return named(held.id, name, suffix, join(held.history, incoming.history));
    }
    default:
      return undefined;
  }
}

/** The id, name and history that a file's version is stored with, which are then taken. Undefined if the phone has all of it. */
export function place(match: Match<Named>, taken: Taken, label: string): Named | undefined {
  const placed = placeOf(match, taken, label);
  if (!placed) return undefined;
  taken.ids.add(placed.id);
  taken.names.add(placed.name);
  return placed;
}
