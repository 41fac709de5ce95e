import { FilterXSS } from 'xss';

const PLAIN_TAGS = ['div', 'p', 'br', 'h1', 'h2', 'h3', 'b', 'strong', 'i', 'em', 'u', 'ul', 'ol', 'li'];

const filter = new FilterXSS({
  whiteList: Object.fromEntries(PLAIN_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title', 'template'],
  // The one attribute that a note has: a checklist's item is <li data-tick="open"> or <li data-tick="done">.
  onIgnoreTagAttr: (tag, name, value) =>
    tag === 'li' && name === 'data-tick' ? `data-tick="${value === 'done' ? 'done' : 'open'}"` : undefined,
});

/** Keeps a note's text, headings, bold, lists and ticks, and drops all that could run or fetch. */
export const sanitiseNote = (html: string): string => filter.process(html);
