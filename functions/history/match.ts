import type { History } from '@/types/history';
import { descendsFrom, shareEdits, unpriced } from './edits';

/** One version of a project, a material, a custom calculator or a draft. */
export interface Version {
  id: string;
  history: History;
  updatedAt?: string;
}

export interface Contents<T> {
  /** Whether `whole` holds all that `part` does. */
  covers: (whole: T, part: T) => boolean;
  /** Only a version that has no prices can be replaced by one that was handed over without them. */
  isUnpriced?: (version: T) => boolean;
}

/** How a file's version stands to the phone's. Of two that are `apart`, each has something that the other lacks. */
export type Standing = 'same' | 'older' | 'newer' | 'apart';

export type Match<T> = { incoming: T } & ({ standing: 'new'; held?: undefined } | { standing: Standing; held: T });

function compare<T extends Version>(incoming: T, held: T, { covers, isUnpriced }: Contents<T>): Standing {
  const [theirs, ours] = [incoming.history, held.history];
  const [ahead, behind] = [descendsFrom(theirs, ours), descendsFrom(ours, theirs)];
  const aheadButForPrices = descendsFrom(theirs, unpriced(ours));
  const addsNothing = covers(held, incoming);
  if (behind && !ahead) return addsNothing || aheadButForPrices ? 'same' : 'older';
  const losesNothing = covers(incoming, held);
  if (addsNothing && losesNothing) return 'same';
  if (!behind && (ahead || (aheadButForPrices && isUnpriced?.(held)))) return 'newer';
  if (!behind && shareEdits(theirs, ours)) return 'apart';
  // The histories are equal or unrelated, so only the contents can tell.
  if (addsNothing) return 'same';
  // A file that only has more may be the older one, from before a delete.
  const untouchedSince = Object.keys(ours.seen).length <= 1 && (held.updatedAt ?? '') < (incoming.updatedAt ?? '');
  return losesNothing && (ahead || untouchedSince) ? 'newer' : 'apart';
}

/** Sets a file's versions of one thing against the phone's. Each of the phone's is replaced at most once. */
export function matchVersions<T extends Version>(file: T[], phone: T[], contents: Contents<T>): Match<T>[] {
  function closest(incoming: T, versions: T[], wanted: Standing[]): Match<T> | undefined {
    const nearestFirst = [...versions].sort((a, b) => Number(b.id === incoming.id) - Number(a.id === incoming.id));
    const all = nearestFirst.map((held) => ({ incoming, held, standing: compare(incoming, held, contents) }));
    return wanted.flatMap((standing) => all.filter((match) => match.standing === standing))[0];
  }

  let staying = phone;
  const hasPlace = ({ id }: T): number => Number(phone.some((held) => held.id === id));
  const first = [...file]
    .sort((a, b) => hasPlace(b) - hasPlace(a))
    .map((incoming): Match<T> => {
      const match = closest(incoming, staying, ['same', 'older', 'newer', 'apart']);
      if (match?.standing === 'newer') staying = staying.filter((held) => held !== match.held);
      return match ?? { incoming, standing: 'new' };
    });
  if (staying === phone) return first;

  // What only a version that is now replaced held must be kept after all.
  return first.map((match) => {
    if (match.standing === 'newer') return match;
    const { incoming } = match;
    return closest(incoming, staying, ['same', 'older']) ?? { incoming, standing: 'apart', held: phone[0] };
  });
}
