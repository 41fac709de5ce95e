import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { sanitiseNote } from '@/functions/notes/sanitise';
import { hasText, noteTitle, tickCount } from '@/functions/notes/summary';

const NOTE =
  '<h2>Pour &amp; cure</h2><div><b>1 &lt; 2</b>&nbsp;शर्मा 🏗<br></div><ol><li>Shutter</li></ol>' +
  '<ul><li data-tick="done">Cover</li><li data-tick="open">Cubes</li></ul>';

describe('sanitising a note', () => {
  it('leaves what the editor writes as it is', () => expect(sanitiseNote(NOTE)).toBe(NOTE));

  it.each([
    ['<img src="plan.png" onerror="run()">Plan', 'Plan'],
    ['<script>run()</script><style>b{}</style>Text', 'Text'],
    ['<a href="javascript:run()">Link</a>', 'Link'],
    ['<b style="background:url(plan.png)" onclick="run()">Bold</b>', '<b>Bold</b>'],
    ['<li data-tick="x&quot; onclick=&quot;run()">Item</li>', '<li data-tick="open">Item</li>'],
  ])('cleans %s', (html, clean) => expect(sanitiseNote(html)).toBe(clean));

  // Read attribute by attribute, each of these would take half an hour.
  it.each([' ', 'a ', '= ', '" ', '/ '])('cleans a tag that is filled with %j to the limit of a note', (filler) => {
    const tag = `<li data-tick="done" a${filler.repeat(199_000 / filler.length)}b>Item</li>`;
    expect(sanitiseNote(tag)).toBe('<li data-tick="done">Item</li>');
  });

  it('lets no other tag or attribute through, however the markup is broken', () => {
    const parts = ['<', '>', '</', '"', "'", '=', ' ', '/', '<!--', '-->', '<b', '<li', '<img', '<svg', '<script'];
    const soup = fc.array(fc.constantFrom(...parts, '</script>', ' onload=', ' data-tick', 'done'), { maxLength: 25 });
    const allowed = /<\/?(b|li)( data-tick="(open|done)")*( \/)?>/g;
    fc.assert(
      fc.property(soup, (pieces) => !sanitiseNote(pieces.join('')).replace(allowed, '').includes('<')),
      { seed: 6, numRuns: 3000 },
    );
  });
});

describe('a note in the list', () => {
  it('goes by its title, or else its first line', () => {
    expect(noteTitle({ title: ' Snags ', contentHtml: NOTE })).toBe('Snags');
    expect(noteTitle({ title: '', contentHtml: NOTE })).toBe('Pour & cure');
    expect(noteTitle({ title: '', contentHtml: '<div><br></div>' })).toBe('Untitled note');
  });

  it('counts its ticks, and is blank with only markup', () => {
    expect(tickCount(NOTE)).toEqual({ done: 1, all: 2 });
    expect(hasText('<ul><li>&nbsp;<br></li></ul>')).toBe(false);
  });
});
