import { FilterXSS } from 'xss';

const PLAIN_TAGS = ['div', 'p', 'br', 'h1', 'h2', 'h3', 'b', 'strong', 'i', 'em', 'u', 'ul', 'ol', 'li'];

const filter = new FilterXSS({
  whiteList: Object.fromEntries(PLAIN_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title', 'template'],
  // A checklist is a list with `data-checklist`, whose ticked items have `data-done`. No value of theirs is kept.
  onIgnoreTagAttr: (tag, name) =>
    (tag === 'ul' && name === 'data-checklist') || (tag === 'li' && name === 'data-done') ? `${name}=""` : undefined,
});

/** Keeps a note's text, headings, bold, lists and ticks, and drops all that could run or fetch. */
export const sanitiseNote = (html: string): string => filter.process(html);
