import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { fileNameOf } from '@/reports/heading';
import { markup } from '@/reports/html';
import { paginate } from '@/reports/page/paginate';
import { billOf, brandingOf, DATE, fileOf, finish, pageOf } from '@/tests/support/reports';

const seeded = { seed: 7, numRuns: 300 };
const codeUnits = fc.oneof(fc.nat(0x9f), fc.nat(0xffff), fc.integer({ min: 0xd800, max: 0xdfff }));
const anyText = fc.array(codeUnits, { maxLength: 120 }).map((units) => String.fromCharCode(...units));

describe('the template', () => {
  it('escapes text at any depth, and leaves its own markup alone', () => {
    const items = ['<b>', `"R&D's"`].map((text) => markup`<li title="${text}">${text}</li>`);
    expect(String(markup`<ul>${items}${false}${undefined}${0}${[['&lt;']]}</ul>`)).toBe(
      '<ul><li title="&lt;b&gt;">&lt;b&gt;</li><li title="&quot;R&amp;D&#39;s&quot;">&quot;R&amp;D&#39;s&quot;</li>0&amp;lt;</ul>',
    );
  });

  it('writes only what XML can hold, whatever the text', () => {
    const wellFormed = /^(?:&(?:amp|lt|gt|quot|#\d+);|(?![&<>"'])[\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}])*$/u;
    fc.assert(
      fc.property(anyText, (text) => wellFormed.test(String(markup`${text}`))),
      seeded,
    );
    expect(String(markup`${'a\u0007b🏗\ud83d\n'}`)).toBe('ab🏗&#10;');
  });
});

describe('a bill of several calculations', () => {
  const titles = [
    { id: 'a', title: 'Footings' },
    { id: 'b', title: 'Roof <slab>' },
  ];
  const from = (...ids) =>
    billOf(
      ids.map((calculationId) => ({ calculationId, description: 'Cement', quantity: 2, rate: 10 })),
      {},
      '$',
      titles,
    );

  it('prints each one’s title over its lines, which the subtotal still spans', () => {
    const { report, workbook } = from('a', 'a', 'b', undefined);
    const order = /Footings.*Cement.*Cement.*Roof &lt;slab&gt;.*Cement.*Other items.*Cement/s;
    const { content } = fileOf('xls', workbook(), brandingOf(''));
    expect(pageOf(report(), brandingOf('')).html).toMatch(order);
    expect(content).toMatch(order);
    // Four lines and three titles.
    expect(content).toContain('=SUM(R[-7]C:R[-1]C)"><Data ss:Type="Number">80');
  });

  it('needs no title over the lines of one alone', () =>
    expect(pageOf(from('a', undefined).report(), brandingOf('')).html).not.toContain('Footings'));
});

describe('a file’s name', () => {
  const nameOf = (subject, edition?) => fileNameOf({ subject, edition, title: 'Pour sheet', facts: [] }, DATE, 'xlsx');

  it.each([
    ['Garage', 'Garage - Pour sheet 2026-03-02.xlsx'],
    ['../Plot 4/5: "A" #2?', 'Plot 4 5 A 2 - Pour sheet 2026-03-02.xlsx'],
    ['शर्मा निवास 🏗', 'शर्मा निवास 🏗 - Pour sheet 2026-03-02.xlsx'],
    ['???', 'Pour sheet 2026-03-02.xlsx'],
  ])('of %s', (subject, name) => expect(nameOf(subject)).toBe(name));

  it('is usable for any subject', () => {
    const cranes = '🏗'.repeat(80);
    const usable = (subject, edition) => {
      const name = nameOf(subject, edition);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(encodeURIComponent(name))).not.toMatch(/^[. ]|[<>:"/\\|?*%#\0-\x1f]/);
    };
    fc.assert(fc.property(anyText, anyText, usable), {
      ...seeded,
      examples: [
        [cranes, ''],
        [cranes, cranes],
      ],
    });
  });
});

describe('pagination', () => {
  const flowOf = (strips) => ({
    strips: strips.map((strip, at) => ({ ...strip, html: markup`${at},` })),
    frameHeight: 10,
    frame: (inside, continued) => markup`${continued ? '+' : '^'}${inside}`,
  });
  const pagesOf = (flows, first, later) => finish(paginate(flows.map(flowOf), first, later)).map(String);
  const row = { height: 20 };

  it('repeats the frame, and keeps a heading with its row and a total with the row before', () => {
    expect(pagesOf([[row, row, row, row, row]], 50, 70)).toEqual(['^0,1,', '+2,3,4,']);
    expect(pagesOf([[row, { ...row, staysWithNext: true }, row]], 50, 70)).toEqual(['^0,', '+1,2,']);
    expect(pagesOf([[row, row], [{ ...row, staysWithLast: true }]], 50, 70)).toEqual(['^0,', '+1,^0,']);
  });

  it('places every row once, in order, and fills no page past its room', () => {
    const fits = (heights) => {
      const pages = pagesOf([heights.map((height) => ({ height }))], 100, 120);
      const rows = pages.map((page) => page.match(/\d+/g).map(Number));
      expect(rows.flat()).toEqual(heights.map((_, at) => at));
      rows.forEach((page, at) =>
        expect(page.reduce((sum, each) => sum + heights[each], 10)).toBeLessThanOrEqual(at ? 120 : 100),
      );
    };
    fc.assert(fc.property(fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1, maxLength: 60 }), fits), seeded);
  });

  it.each([
    ['A4', false, 595, 842],
    ['Letter', false, 612, 792],
    ['A4', true, 842, 595],
  ])('gives the printer the size of %s (landscape: %s)', (paper, landscape, width, height) => {
    const report = { ...billOf([{}]).report(), landscape };
    expect(pageOf(report, brandingOf('', { paper }))).toMatchObject({ width, height });
  });
});

describe('the BOQ’s spreadsheets', () => {
  const lines = [
    { description: 'Sand', quantity: 0.792, rate: 45.5, sortOrder: 1 },
    { description: 'Cement', quantity: 12, rate: 9.5, sortOrder: 0 },
  ];
  const write = (format) => fileOf(format, billOf(lines, { taxPct: 8.25 }).workbook(), brandingOf(''));

  it('has the six columns, in the user’s order of lines, and a row of totals in SpreadsheetML', () => {
    const cells = [...write('xls').content.matchAll(/<Data ss:Type="(\w+)">([^<]*)/g)];
    expect(cells.map(([, type, text]) => (type === 'Number' ? Number(text) : text)).slice(-26)).toEqual([
      ...['No', 'Description', 'Qty', 'Unit', 'Rate', 'Amount'],
      ...[1, 'Cement', 12, 'm³', 9.5, 114],
      ...[2, 'Sand', 0.792, 'm³', 45.5, 36.04],
      ...['Subtotal', 150.04, 'Tax', 8.25, '%', 12.38, 'Grand total', 162.42],
    ]);
  });

  it('gives LibreOffice a fill in each style, and a long description that wraps in a tall row', () => {
    const { content } = fileOf('xls', billOf([{ description: 'Cut and bend. '.repeat(20) }]).workbook());
    expect(content.match(/<Interior /g)).toHaveLength(content.match(/<Style /g).length);
    const [, height, style] = /ss:Height="(\d+)">.*ss:StyleID="(\w+)"><Data ss:Type="String">Cut and/.exec(content);
    // 280 characters, at 50 to a line of 15 points.
    expect(Number(height)).toBe(90);
    expect(content).toContain(`<Style ss:ID="${style}"><Alignment ss:Horizontal="Justify"`);
    expect(content).toContain('<Column ss:Index="1"');
  });

  it('stores each formula of the .xlsx with its value', () => {
    const sheet = strFromU8(unzipSync(write('xlsx').content)['xl/worksheets/sheet1.xml']);
    const formulas = [...sheet.matchAll(/<c r="(\w+)"[^>]*><f>([^<]*)<\/f><v>([^<]*)/g)];
    expect(formulas.map(([, cell, formula, value]) => `${cell} = ${formula} = ${value}`)).toEqual([
      'F7 = ROUND(C7*E7,2) = 114.00',
      'F8 = ROUND(C8*E8,2) = 36.04',
      'F9 = SUM(F7:F8) = 150.04',
      'F10 = ROUND(F9*C10/100,2) = 12.38',
      'F11 = F9+F10 = 162.42',
    ]);
  });
});
