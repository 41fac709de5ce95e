import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { planCutting } from '@/calculators/cutting/plan';
import { steelPrint } from '@/calculators/schedule/print';
import { SHAPE_CODES } from '@/data/shapeCodes';
import { printableOf } from '@/reports/files';
import { made } from '@/reports/lazy';
import * as steel from '@/reports/steel';
import { IMPERIAL, scheduleOf } from './typing';

const HEADING = { title: 'First floor', project: 'Garage', site: '4 Mill Lane' };
const SENDER = { companyName: 'Ridge Builders', contactLines: '0123 456', footer: 'Pay in 30 days', paper: 'A4' };
const DATE = new Date(2026, 2, 2);
const STIRRUP = { code: '52', size: '8 mm', A: 180, B: 400, each: 20 };

const printOf = (marks, settings = {}, basis = FRESH_BASIS) => steelPrint(scheduleOf(marks, settings), basis, HEADING);

function pagesOf(report, paper = 'A4') {
  const steps = printableOf(report, { ...SENDER, paper, logo: 'data:image/png;base64,' }, DATE);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value.html.split('<div class="page">').slice(1);
}

const wordsIn = (html) =>
  html
    .replace(/<[^>]+>/g, ' ')
    .replace(/&quot;/g, '"')
    .replace(/&#39;/g, "'")
    .replace(/\s+/g, ' ');

const printed = (...given) => wordsIn(pagesOf(steel.scheduleReport(printOf(...given))).join(' '));

/** Each row's cells by their columns' labels. */
const rowsOf = ({ columns, rows }) =>
  rows.map((row) => Object.fromEntries(columns.map(({ label }, at) => [label, made(row)[at]])));

describe('the bender’s print', () => {
  it('names the calculation, the grade and the method, and the saved project unless another is typed', () => {
    const text = printed([STIRRUP], { step: '10 mm', steelGrade: 'B500B' });
    expect(text).toMatch(/First floor.*Project: Garage.*Steel grade: B500B · Method: Site rule · Rounded up to: 10 mm/);
    expect(text).not.toContain('Pay in 30 days');
    const typed = printed([STIRRUP], { project: 'Shed', method: 'bs8666', step: '10 mm' });
    expect(typed).toMatch(/Project: Shed.*Method: BS 8666:2020 · Date/);
  });

  it.each([
    // 10d less the curve's 3π/4 × 20 − 24
    ['the tail that a short allowance leaves', { ...STIRRUP, allowance: 10 }, /1,272 .*Hooks 135°, tail 57 · r 16/],
    ['a hooked bar by that name', { A: 3000, hookEnd: 180, each: 1 }, /Hooked bar · A 3,000 End hook 180°, tail 48/],
    ['a spacing', { A: 900, countBy: 'spacing', span: 2.1, spacing: 150 }, / 15 900 .*At 150 over 2,100/],
    ['a large radius', { code: '67', A: 3000, R: 9000, each: 2 }, /Arc \(67\) · A 3,000 · R 9,000 5\.33 6 m/],
    ['each lapped piece', { A: '14 m', each: 2 }, /01a .*12,000 .*01b .*2,480 .*Piece 2 of 2, lap 480 mm/],
    ['a flag', { code: '11', A: 900, B: 100, each: 1 }, /CHECK: B is under 125 mm/],
    ['a bare length with no sketch', { code: 'none', A: 2400, each: 1 }, /2,400 No shape 2\.13/],
    ['both tonnages', { A: 2000, stated: 2100, each: 1000 }, /stated lengths 1,864\.8 kg.*Net weight 1,776 kg/],
  ])('gives %s', (_, mark, text) => expect(printed([mark])).toMatch(text));

  it('never calls a hooked bar straight', () =>
    expect(printed([{ A: 3000, hookEnd: 180, each: 1 }])).not.toMatch(/Straight|\(00\)/));

  it('gives each size’s bend radius, and a US tie’s own', () => {
    expect(printed([{ size: '20 mm', A: 900, each: 1 }])).toMatch(/bend radius r.* 20 mm 70 /i);
    expect(printed([{ size: '#4', A: 90, each: 1 }], {}, IMPERIAL)).toContain('1 1/2", ties 1"');
  });

  it.each(['A4', 'Letter'])('holds 14 marks on every page of %s, whatever their shape', (paper) => {
    const marks = SHAPE_CODES.map(({ code, sample }, at) => ({
      ...sample,
      code,
      member: `Plinth beam ${at}`,
      size: '8 mm',
      each: 12,
      members: 4,
    }));
    const head = { reference: 'S-101', revision: 'B', preparedBy: 'Site office', checkedBy: 'RK', steelGrade: 'B500B' };
    const pages = pagesOf(steel.scheduleReport(printOf(marks, head)), paper);
    for (const page of pages.slice(0, 2)) expect(page.match(/<svg/g).length).toBeGreaterThanOrEqual(14);
  });

  it('holds only the members that are chosen', () => {
    const job = scheduleOf(['B1', 'B2', 'B3'].map((member) => ({ member, A: 1000, each: 100 })));
    const print = steelPrint(job, FRESH_BASIS, HEADING, [job.members[1].id]);
    const text = wordsIn(pagesOf(steel.scheduleReport(print))[0]);
    expect(text).toMatch(/Members: 1 of 3.* 02 B2 .*Net weight 88\.8 kg/);
    expect(text).not.toMatch(/B1|B3/);
  });
});

it('prints a tag for each bundle, ten to a sheet, with text as text', () => {
  const marks = Array.from({ length: 11 }, () => ({ ...STIRRUP, member: 'Beam <b>', members: 3 }));
  const pages = pagesOf(steel.bundleTagsReport(printOf(marks, { steelGrade: 'B500B' })), 'Letter');
  expect(pages.map((page) => page.match(/<svg/g).length)).toEqual([10, 1]);
  expect(wordsIn(pages[1])).toMatch(/11 60 bars, 8 mm Beam &lt;b&gt; Cut 1,320 mm .*400.* Stirrup \(52\).* B500B/);
});

describe('an order', () => {
  const marks = [
    { size: '16 mm', A: 6100, each: 40 },
    { ...STIRRUP, each: 90 },
  ];
  const job = scheduleOf(marks, { steelGrade: 'Fe 500D', reference: 'S-101', revision: 'B', wire: 10, wastage: 5 });
  const print = steelPrint(job, FRESH_BASIS, HEADING);
  const around = (lines) =>
    `Site: Garage, 4 Mill Lane\nReference: S-101, revision B\nDate: 2 Mar 2026\n\nPlease supply:\n${lines.join('\n')}\n` +
    'Binding wire: 4.32 kg\n\nRidge Builders\n0123 456';

  it('of stock bars names its site, reference, date and grade', () =>
    expect(steel.stockOrderText(planCutting(job, FRESH_BASIS).value, print, SENDER, DATE)).toBe(
      around([
        'Rebar 8 mm, Fe 500D: 10 bars of 12 m (47.4 kg)',
        'Rebar 16 mm, Fe 500D: 40 bars of 12 m (758.4 kg)',
        'Total: 50 bars, 0.806 tonnes',
      ]),
    ));

  // 118.8 m × 0.395 and 244 m × 1.58
  it('of cut and bent bars gives the net tonnage of each size', () => {
    expect(steel.cutAndBentText(print, SENDER, DATE)).toBe(
      around([
        'Cut and bent to the schedule',
        'Rebar 8 mm, Fe 500D: 90 pieces, 0.047 tonnes',
        'Rebar 16 mm, Fe 500D: 40 pieces, 0.386 tonnes',
        'Total: 130 pieces, 0.432 tonnes',
      ]),
    );
    const text = wordsIn(pagesOf(steel.cutAndBentReport(print))[0]);
    expect(text).toMatch(/Cut-and-bent order.*4 Mill Lane.*by size, Fe 500D.*0\.386 tonnes.*Stirrup \(52\)/);
    expect(text).not.toMatch(/wastage|Pay in/);
  });
});

describe('the spreadsheet', () => {
  const sheetOf = (...given) => rowsOf(steel.scheduleWorkbook(printOf(...given)).worksheets[0]);

  it('is in inches, feet and pounds, with formulas that give its values', () =>
    expect(sheetOf([{ size: '#5', A: '20 ft', each: 5, members: 2 }], {}, IMPERIAL)[0]).toMatchObject({
      'A (in)': 240,
      'Total bars': { value: 10, formula: 'RC[-2]*RC[-1]' },
      'Cut length (in)': { value: 240 },
      'Total length (ft)': { value: 200, formula: 'RC[-2]*RC[-1]/12' },
      'lb/ft': { value: 1.043 },
      'Weight (lb)': { value: 208.6, formula: 'RC[-2]*RC[-1]' },
    }));

  it('has a helix’s turns under a heading of their own', () => {
    const [helix, u] = sheetOf([
      { code: '77', A: 400, B: 100, C: 6.5, each: 1 },
      { code: '21', A: 300, B: 900, C: 300, each: 1 },
    ]);
    expect([helix['C (mm)'], helix['Helix turns'], u['C (mm)'], u['Helix turns']]).toEqual(['', 6.5, 300, '']);
  });
});
