import type { Note } from '@/types/note';

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ' };

/** A note's lines of text, without their markup. */
const noteLines = (html: string): string[] =>
  html
    .split(/<\/?(?:div|p|br|h\d|li)\b[^<>]*>/)
    .map((line) =>
      line
        .replace(/<[^<>]*>/g, '')
        .replace(/&(amp|lt|gt|quot|nbsp);/g, (_, entity) => ENTITIES[entity])
        .trim(),
    )
    .filter(Boolean);

export const hasText = (html: string): boolean => noteLines(html).length > 0;

/** A note with no title goes by the start of its first line. */
export const noteTitle = ({ title, contentHtml }: Note): string =>
  title.trim() || noteLines(contentHtml.slice(0, 2000))[0]?.slice(0, 60) || 'Untitled note';

/** How many checklist items a note has, and how many of them are ticked. */
export function tickCount(html: string): { done: number; all: number } {
  const items: string[] = html.match(/<li data-tick="\w+">/g) ?? [];
  return { done: items.filter((item) => item.includes('done')).length, all: items.length };
}
