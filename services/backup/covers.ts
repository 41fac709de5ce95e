import { isChanged } from '@/calculators/work/changed';
import { originOf } from '@/functions/history/ids';
import type { Named } from '@/functions/history/place';
import { givenName } from '@/functions/history/names';
import { sanitiseNote } from '@/functions/notes/sanitise';
import { withoutRemembered } from '@/functions/projects/handover';
import { relink } from '@/functions/projects/relink';
import { BOOKKEEPING } from '@/services/storage/stamp';
import type { Price } from '@/types/project';
import type { WholeProject } from '@/types/stored';

/** One copy of a material, a custom calculator, a draft or a whole project. */
export interface Copy<Content> extends Named {
  content: Content;
}

/** What a copy has for being a copy, or from the app's bookkeeping, and not from the user. */
const INCIDENTAL = { ...BOOKKEEPING, id: undefined, projectId: undefined, isBuiltIn: undefined, title: undefined };

export const isSameRecord = (one: Copy<object>, other: Copy<object>): boolean =>
  !isChanged(
    ...([one, other].map(({ content, name, history }) => ({
      ...content,
      ...INCIDENTAL,
      name: givenName(name, history),
    })) as [object, object]),
  );

const inIdOrder = <T extends { id: string }>(all: T[]): T[] => [...all].sort((a, b) => (a.id < b.id ? -1 : 1));

const bare = (price?: Price): Price | undefined => price && { ...price, material: undefined };

/** What the user made in a project, a part at a time and in a fixed order. */
function partsOf({ content, name, history }: Copy<WholeProject>): unknown[] {
  const { project, calculations, notes } = relink(withoutRemembered(content), '', originOf);
  const { items, rates = {}, billed = {}, revisions = [], ...details } = project;
  const entries = <T>(all: Record<string, T>): { id: string; value: T }[] =>
    inIdOrder(Object.entries(all).map(([id, value]) => ({ id, value })));
  return [
    { ...details, ...BOOKKEEPING, name: givenName(name, history) },
    ...items.map((item) => ({ ...item, sortOrder: undefined, price: bare(item.price) })),
    ...entries(rates).map(({ id, value }) => [id, bare(value)]),
    ...entries(billed),
    ...revisions,
    ...inIdOrder(calculations).map((calculation) => ({ ...calculation, ...BOOKKEEPING })),
    ...inIdOrder(notes).map((note) => ({ ...note, ...BOOKKEEPING, contentHtml: sanitiseNote(note.contentHtml) })),
  ];
}

const parts = new WeakMap<Copy<WholeProject>, unknown[]>();

/** Whether one copy of a project has every part of another, unchanged and in the same order. */
export function coversProject(whole: Copy<WholeProject>, part: Copy<WholeProject>): boolean {
  for (const copy of [whole, part]) if (!parts.has(copy)) parts.set(copy, partsOf(copy));
  const wanted = parts.get(part)!;
  let found = 0;
  for (const each of parts.get(whole)!) if (found < wanted.length && !isChanged(each, wanted[found])) found++;
  return found === wanted.length;
}
