import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { centsIn, sumOf } from '@/functions/billing/money';
import { findChanges, findPrintedChanges } from '@/functions/quote/changes';
import { quoteOf } from '@/functions/quote/quote';
import { findDrift, issuedCopy, nextLetter, withoutRevision, withRevision } from '@/functions/quote/revisions';
import { anyProject, expectedCents, revisionOf } from '@/tests/support/quotes';
import { brandingOf, documentsOf, fileOf, pageOf, projectOf } from '@/tests/support/reports';
import { projectSchema } from '@/types/project';

/** All that is in each of the three files, formulas too. */
function filesOf(copy, branding = brandingOf('Apex'), date = undefined): string[] {
  const { report, workbook } = documentsOf(copy);
  const parts = unzipSync(fileOf('xlsx', workbook(), branding, date).content);
  return [
    pageOf(report(), branding, date).html,
    fileOf('xls', workbook(), branding, date).content,
    Object.values(parts)
      .map((part) => strFromU8(part))
      .join(''),
  ];
}

const live = (project) => ({ quote: quoteOf(project, [], '.') });
const copyWith = (detail, more = {}) => ({ clientCopy: { title: 'Quotation', detail, ...more } });
const LINES = [
  { description: 'Cement', quantity: 12, unit: 'bag', rate: 9.37, sectionId: 's' },
  { description: 'Labour', quantity: 8, unit: 'hour', rate: 53.19, exempt: true },
];
const SECTIONS = { sections: [{ id: 's', name: 'Foundation', calculationIds: [] }] };

describe('a client’s files', () => {
  it.each(['lines', 'sections', 'sum'])(
    'are those of a bill typed at the raised rates, with hidden markup (%s)',
    (detail) => {
      // 9.37 × 1.225 = 11.478 and 53.19 × 1.225 = 65.158
      const raised = [11.48, 65.16].map((rate, at) => ({ ...LINES[at], rate }));
      const more = { ...SECTIONS, ...copyWith(detail), discountPct: 5 };
      expect(filesOf(live(projectOf(LINES, { ...more, markupPct: 22.5 })))).toEqual(
        filesOf(live(projectOf(raised, more))),
      );
    },
  );

  it.each([
    ['sections', ['Foundation', '112.44', '425.52'], ['Cement', 'Labour', '9.37', '53.19']],
    ['sum', ['537.96'], ['Cement', 'Foundation', '9.37', '112.44']],
  ])('hold no more than was chosen (%s)', (detail, shown, hidden) => {
    for (const file of filesOf(live(projectOf(LINES, { ...SECTIONS, ...copyWith(detail) })))) {
      for (const text of shown) expect(file).toContain(text);
      for (const text of hidden) expect(file).not.toContain(text);
    }
  });

  it('carry the title, number, validity, terms, tax’s name and places to sign', () => {
    const copy = copyWith('lines', { number: 'Q-12', validDays: 30, terms: 'Half on signing', signature: true });
    for (const file of filesOf(live(projectOf(LINES, { ...copy, taxName: 'VAT' }))))
      for (const text of [
        'Quotation',
        'Q-12',
        '30 days',
        'Half on signing',
        'exempt from VAT',
        'Accepted by the client',
      ])
        expect(file).toContain(text);
  });

  it('say that a line is not priced, and tell it from one that is free', () => {
    const free = { description: 'Water', quantity: 1, rate: 0, price: { rate: 0, unit: 'm³' } };
    for (const file of filesOf(live(projectOf([free, { rate: 0 }])))) {
      expect(file.match(/Not priced/g)).toHaveLength(1);
      expect(file).toContain('The total leaves out 1 unpriced line.');
    }
  });

  it('keep a unit clear of its quantity in both spreadsheets', () => {
    const [, xls, xlsx] = filesOf(live(projectOf(LINES)));
    const [, style] = /ss:StyleID="(s\d+)"><Data ss:Type="String">bag</.exec(xls);
    expect(xls).toContain(`ss:ID="${style}"><Alignment ss:Horizontal="Left" ss:Indent="1"`);
    expect(xlsx).toContain('horizontal="left" indent="1"');
  });

  it('alone have the company’s footer', () => {
    const branding = brandingOf('Apex', { footer: 'Pay to account 4471' });
    const report = documentsOf(live(projectOf(LINES))).report();
    expect(pageOf(report, branding).html).toContain('4471');
    expect(pageOf({ ...report, forClient: undefined }, branding).html).not.toContain('4471');
  });
});

describe('revisions', () => {
  const first = projectOf(LINES, { taxPct: 10 });
  const second = projectOf(
    [
      { ...LINES[0], quantity: 15, rate: 10 },
      { id: 'pump', description: 'Pump', quantity: 1, unit: '', rate: 300 },
    ],
    { taxPct: 10 },
  );
  const A = revisionOf('A', first);

  it('go out the same whatever the day and the letterhead have become, also once stored', () => {
    const [stored] = projectSchema.parse(JSON.parse(JSON.stringify(withRevision(first, A)))).revisions;
    const later = filesOf(
      issuedCopy([stored], stored),
      brandingOf('New name', { paper: 'Letter' }),
      new Date(2030, 1, 1),
    );
    expect(later).toEqual(filesOf(issuedCopy([A], A)));
    expect(later[0]).toContain('5 Jan 2026');
    expect(findDrift(stored, quoteOf(first, [], ','), A.letterhead)).toBeUndefined();
  });

  it('take the letters in turn, once each, and only the last can go', () => {
    const issued = withRevision(withRevision(withRevision(first, A), A), revisionOf('B', second));
    expect(issued.revisions.map(({ letter }) => letter)).toEqual(['A', 'B']);
    expect(withoutRevision(issued, 'A')).toBe(issued);
    expect(nextLetter(withoutRevision(issued, 'B'))).toBe('B');
    expect(nextLetter({ revisions: Array(26).fill(A) })).toBeUndefined();
  });

  it('list what was changed, added and removed', () =>
    expect(findChanges(A.quote, live(second).quote)).toEqual([
      { label: 'Cement', before: '12 bags at $9.37', now: '15 bags at $10.00', difference: '37.56' },
      { label: 'Pump', now: '1 at $300.00', difference: '300.00' },
      { label: 'Labour', before: '8 hours at $53.19, exempt', difference: '-425.52' },
      { label: 'Tax', before: '10%, $11.24', now: '10%, $45.00', difference: '33.76' },
    ]));

  it('notice what moves no figure', () => {
    const reworded = live({ ...first, ...SECTIONS, ...copyWith('lines', { terms: 'Cash' }) }).quote;
    expect(findDrift(A, reworded, brandingOf('Other'))).toEqual({
      changes: [],
      reworded: ['title', 'terms', 'headings', 'letterhead'],
    });
  });

  it('account for every cent between two totals', () =>
    fc.assert(
      fc.property(anyProject, anyProject, fc.constantFrom('lines', 'sections', 'sum'), (before, now, detail) => {
        const changes = findChanges(live(before).quote, live(now).quote, detail);
        expect(centsIn(sumOf(changes.map(({ difference }) => difference)))).toBe(
          expectedCents(now).total - expectedCents(before).total,
        );
      }),
      { seed: 5, numRuns: 200 },
    ));

  it('print their changes on request, and never the lines of a copy that showed none', () => {
    const B = revisionOf('B', second, { listsChanges: true });
    for (const file of filesOf(issuedCopy([A, B], B))) expect(file).toMatch(/Changes from revision A.*9\.37/s);
    const silent = revisionOf('B', second);
    for (const file of filesOf(issuedCopy([A, silent], silent))) expect(file).not.toContain('Changes from');
    const lump = revisionOf('A', { ...first, ...copyWith('sum') });
    for (const file of filesOf(issuedCopy([lump, B], B))) expect(file).not.toMatch(/9\.37|Labour/);
  });

  it('do not give away a markup that was shown and is now hidden', () => {
    const [shown, hidden] = [true, false].map((markupShown) =>
      quoteOf(projectOf(LINES, { markupPct: 20, markupShown, taxPct: 0 }), [], '.'),
    );
    // 537.96 + 107.59 before; 12 × 11.24 + 8 × 63.83 now.
    expect(findPrintedChanges(shown, hidden)).toMatchObject([
      { before: '$645.55', now: '$645.52', difference: '-0.03' },
    ]);
  });

  it('have file names of their own, and a later copy is a draft', () => {
    const nameOf = (copy) => pageOf(documentsOf(copy).report()).fileName;
    expect(nameOf(issuedCopy([A], A))).toBe('Site p - Bill of quantities rev A 2026-01-05.pdf');
    expect(nameOf({ ...live(second), previous: A })).toBe('Site p - Bill of quantities draft 2026-03-02.pdf');
  });
});
