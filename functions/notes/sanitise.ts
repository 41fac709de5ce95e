import { FilterXSS } from 'xss';

/** All that a note is made of. Its one attribute marks a checklist's item: `<li data-tick="open">`, or `"done"`. */
export const NOTE_TAGS = ['div', 'p', 'br', 'h1', 'h2', 'h3', 'b', 'strong', 'i', 'em', 'u', 'ul', 'ol', 'li'];

function writeTag(tag: string, html: string, isClosing: boolean): string {
  if (isClosing) return `</${tag}>`;
  if (tag !== 'li' || !html.includes(' data-tick')) return `<${tag}>`;
  return `<li data-tick="${html.includes(' data-tick="done"') ? 'done' : 'open'}">`;
}

const filter = new FilterXSS({
  whiteList: Object.fromEntries(NOTE_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title', 'template'],
  // Each tag is written afresh, because the time that the library takes over attributes grows with their square.
  onTag: (tag, html, { isWhite, isClosing }) => (isWhite ? writeTag(tag, html, isClosing === true) : undefined),
});

/** Keeps a note's text, headings, bold, lists and ticks, and drops all that could run or fetch. */
export const sanitiseNote = (html: string): string => filter.process(html);
