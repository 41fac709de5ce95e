import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { answer, chooseTable, leaveOutRow, setRole, takeRow } from '@/calculators/importing/correct';
import { emptyMember, freshJob } from '@/calculators/job/freshJob';
import { jobTakeoff } from '@/calculators/job/takeoff';
import { importSchedule, standardRows, workbookOf } from '@/tests/support/imports';
import { scheduleOf, typed } from '../schedule/typing';

const brief = ({ marks }) =>
  marks.map(
    ({ name, whole }) => `${name}: ${whole.count} × ${whole.size.id} × ${+(whole.cutLength * 1000).toFixed(1)}`,
  );
const names = ({ schedule }) => schedule.members.map(({ name }) => name);
const TWO = ['01: 12 × 16 mm × 4400', '02: 1200 × 10 mm × 1250'];

describe('one schedule, however it is written', () => {
  it.each([
    ['commas', 'Mark,Size,Qty,Length (mm)\n01,H16,12,4400\n02,T10,1200,1250'],
    ['grouped thousands', 'Mark,Dia,No. of bars,Cut length mm\n01,16,12,"4,400"\n02,10,"1,200","1,250"'],
    ['decimal commas', 'Pos;Ø (mm);Anzahl;Länge (m)\n01;16;12;4,4\n02;10;1.200;1,25'],
    ['points for thousands', 'Pos;Dia;Qty;Length (mm)\n01;16;12;4.400\n02;10;1.200;1.250'],
    ['no unit, in metres', 'Mark\tSize\tNos\tLength\n01\t16Ø\t12\t4.4\n02\t10Ø\t1200\t1.25'],
    ['units in the cells', 'Mark,Size,Qty,Length\n01,16 mm,12 nos,4.4 m\n02,10mm,1200,1250 mm'],
    ['a row of units', 'Mark,Size,Qty,Length\n,-,-,m\n01,Y16,12,4.4\n02,Y10,1200,1.25'],
    ['type and size apart', 'Mark,Type,Size,No.,Length\n01,T,16,12,4400\n02,T,10,1200,1250'],
    ['the size under Type', 'Bar Mark,Type,Quantity,Rebar Length(mm)\n01,DB16,12,4400\n02,DB10,1200,1250'],
    ['the mark under Type', 'Type of bar,Dia in mm,No. of bars,Length of each bar (m)\n01,16,12,4.4\n02,10,1200,1.25'],
    ['only total lengths', 'Mark,Size,Qty,Total length (m)\n01,H16,12,52.8\n02,H10,1200,1500'],
    [
      'a word over two columns',
      'Mark,Size,Bars,Length,\n,,,Each,Total\n01,H16,12,4400,52800\n02,H10,1200,1250,1500000',
    ],
    ['single letters', 'Pos,Member,D,N,L\n01,,16,12,4400\n02,,10,1200,1250'],
    ['no marks', 'Size,Qty,Length\nH16,12,4400\nH10,1200,1250'],
    ['Windows-1252', Buffer.from('Pos;Size;Qty;Length\n01;16Ø;12;4400\n02;10Ø;1200;1250', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffPos\tØ\tQty\tLength\r\n01\t16\t12\t4400\r\n02\t10\t1200\t1250', 'utf16le')],
    ...['xlsx', 'biff8', 'xlml'].map((format) => [
      `a later sheet of ${format}`,
      workbookOf(
        {
          Notes: [['Read me']],
          BBS: [[], [null, 'Mark', 'Ø', 'Qty', 'Length'], [null, '01', 16, 12, 4400], [null, '02', 10, 1200, 1250]],
        },
        format,
      ),
    ]),
  ])('%s', (_, file) => expect(brief(importSchedule(file))).toEqual(TWO));

  it('reads feet with 32nds, and US sizes by their bare numbers', () => {
    const read = importSchedule(`Label,Qty,Size,Bar Length\nR1,16,6,"17'-8 3/32"""\nR2,4,4,"4'-0"""`);
    expect(brief(read)).toEqual(['R1: 16 × #6 × 5387.2', 'R2: 4 × #4 × 1219.2']);
  });

  it('does not take a serial number for a count', () => {
    const read = importSchedule('No.,Size,Nos,Length\n1,H16,4,3000\n2,H16,9,3000\n3,H12,7,3000');
    expect(brief(read)).toEqual(['1: 4 × 16 mm × 3000', '2: 9 × 16 mm × 3000', '3: 7 × 12 mm × 3000']);
  });
});

describe('members and stray rows', () => {
  const HEAD = 'Bar Mark,Size,No. in Each,Cut Length';
  const FILE = `Tower A\n${HEAD}\n,GROUND FLOOR\n2 Nos,Beam 1\n${HEAD}\n01,Y12,4,7650\n02,Y99,3,1000\nTotal,,7,\nNote: lap 50d\nBeam 2\n01,Y16,3,2000\n,Y16,x,2000\n,Y16,5,`;

  it('makes members of headings, and accounts for every other row', () => {
    const read = importSchedule(FILE);
    expect(names(read)).toEqual(['Beam 1', 'Beam 2']);
    expect(brief(read)).toEqual(['01: 8 × 12 mm × 7650', '01-2: 3 × 16 mm × 2000']);
    expect(read.found.at(-1).remark).toBe('Its mark “01” is taken');
    expect(read.reasons).toEqual({
      1: 'It is above the table',
      3: 'A heading or note with no bars under it',
      7: '“Y99” is not a bar size',
      8: 'It is a total',
      9: 'A note or a stray cell',
      12: 'The number of bars, “x”, is not a whole number',
      13: 'It has no length',
    });
  });

  it('lets a row be put right, left out or put back, and a member be renamed', () => {
    const changes = [
      takeRow(6, { size: '20' }),
      leaveOutRow(5),
      leaveOutRow(10),
      takeRow(10, {}),
      takeRow(3, { heading: 'GB1' }),
    ];
    const read = importSchedule(FILE, { changes });
    expect(names(read)).toEqual(['GB1', 'Beam 2']);
    expect(brief(read)).toEqual(['02: 6 × 20 mm × 1000', '01: 3 × 16 mm × 2000']);
    expect(read.reasons[6]).toBe('You left it out');
  });

  it('takes a file’s title for no member', () =>
    expect(names(importSchedule('March order\n\nMark,Size,Qty,Length\n01,H16,12,4400'))).toEqual(['']));

  it('offers a table of another layout apart, and says that its rows are left out', () => {
    const file = 'Mark,Size,Qty,Length\n01,H16,12,4400\nQty,Size,Length (m)\n5,H10,2.5';
    expect(importSchedule(file).reasons).toEqual({ 3: 'It is in another table', 4: 'It is in another table' });
    expect(brief(importSchedule(file, { changes: [chooseTable(1)] }))).toEqual(['01: 5 × 10 mm × 2500']);
  });

  it('leaves out a row that an unquoted comma has split', () =>
    expect(importSchedule('Mark,Size,Qty,Length\n01,H16,12,4,400\n02,H16,2,900').reasons[2]).toMatch(
      /comma may have split/,
    ));

  it('numbers blank marks past the job’s and the file’s', () => {
    const job = scheduleOf([{ mark: '07', A: 1000, each: 1 }]);
    const read = importSchedule('Mark,Size,Qty,Length\n,H16,1,900\n25.1,H16,1,900\n09,H16,1,900\n07,H16,1,900', {
      job,
    });
    expect(read.marks.map(({ name }) => name)).toEqual(['07', '10', '25.1', '09', '07-2']);
  });
});

describe('an ambiguous file asks', () => {
  it.each([
    [
      'Mark,Size,Qty,Length\n01,H16,12,440\n02,H10,4,325',
      /No unit is stated.*“440”/,
      ['lengthUnit', 'cm'],
      '01: 12 × 16 mm × 4400',
    ],
    ['Mark,Size,Qty,Length (mm)\n01,H16,12,4.4', /header says mm.*“4.4”/, ['lengthUnit', 'm'], '01: 12 × 16 mm × 4400'],
    ['Mark,Size,Qty,Length (m)\n01,H16,12,52.8', /long for one bar/, ['lengthOf', 'all'], '01: 12 × 16 mm × 4400'],
    ['Mark,Size,Qty,Length (ft)\n01,8,12,10', /8 mm or #8/, ['sizes', 'imperial'], '01: 12 × #8 × 3048'],
    ['Mark,Qty,Length\n01,12,4400', /No column holds the bar size/, ['size', '16 mm'], '01: 12 × 16 mm × 4400'],
    ['Mark;Size;Qty;Length\n01;H16;2.000;4400', /“2.000” in row 2/, ['decimalMark', '.'], '01: 2 × 16 mm × 4400'],
    [
      'Mark,Size,Qty,Length,Length\n01,H16,12,4000,4400',
      /2 columns could hold/,
      ['column length', '4'],
      '01: 12 × 16 mm × 4400',
    ],
    ['01\tH16\t12\t4400\n02\tH10\t5\t1250', /no header/, ['guessed', 'checked'], '01: 12 × 16 mm × 4400'],
  ])('%j', (file, cause, answered, mark) => {
    const asked = importSchedule(file);
    expect(asked.problem).toMatch(cause);
    expect(asked.value).toBeUndefined();
    expect(brief(importSchedule(file, { changes: [answer(...answered)] }))[0]).toBe(mark);
  });

  it('lets a column be given another role', () => {
    const file = 'Mark,Size,Antal,Length\n01,H16,12,4400';
    expect(importSchedule(file).problem).toMatch(/No column holds the number of bars/);
    expect(brief(importSchedule(file, { changes: [setRole(0, 'total'), setRole(2, 'total')] }))).toEqual([TWO[0]]);
  });
});

describe('the file’s own figures', () => {
  it('keeps stated lengths, and takes the method that they follow', () => {
    const rows = standardRows(40);
    rows[10][6] += 300;
    const read = importSchedule(workbookOf({ Sheet: rows }));
    expect(names(read)).toEqual(['Beam 1', 'Beam 2', 'Beam 3', 'Beam 4', 'Beam 5']);
    expect(read.marks.filter(({ differs }) => differs).map(({ name }) => name)).toEqual(['07']);
    expect(read.marks.map(({ whole }) => Math.round(whole.stated * 1000))).toEqual(rows.slice(4).map((row) => row[6]));
    expect(read.schedule.rules.method).toBe('bs8666');
  });

  it('falls back on the cut length where a shape cannot be bent as given', () => {
    const read = importSchedule(
      'Mark,Size,Qty,Length,Shape code,A,B\n1,H12,1,2000,21,300,1400\n2,H12,1,2000,38,300,1400\n3,H12,1,2000,0,,\n4,H12,1,2000,,,',
    );
    expect(read.marks.map(({ whole }) => whole.spec.shape.code)).toEqual(['none', 'none', '00', 'none']);
    expect(read.found.map(({ remark }) => remark)).toEqual([
      'Shape 21: Enter C. Only its cut length is taken',
      '“38” is not a shape code of BS 8666:2020. Only its cut length is taken',
      undefined,
      undefined,
    ]);
  });

  it('computes afresh, and shows where totals and weights differ', () => {
    // 48 × 4.4 m is 211.2 m. With 41.6 m more, at 1.58 kg/m, it weighs 399.4 kg: a quarter more is 499.3.
    const read = importSchedule(
      'Mark,Size,Members,Bars in each,Total no.,Length,Total length (m),Weight (kg)\n1,H16,2,24,48,4400,213.6,417.1\n2,H16,2,13,13,1600,41.6,82.2',
    );
    expect(read.schedule.totals.netKg).toBeCloseTo(399.424, 3);
    expect(read.found.map(({ remark }) => remark)).toEqual([
      'The file’s total is 213.6 m, but count × length is 211.2 m',
      'The file’s total is 13 bars, but 2 × 13 is 26',
    ]);
    expect(read.notices.join(' ')).toMatch(/499.3 kg, 25% more/);
  });
});

it('takes an import back whole, settings and numbers included, and keeps what was done since', () => {
  const job = { ...scheduleOf([]), steel: { lap: { text: '50' } } };
  const read = importSchedule(workbookOf({ Sheet: standardRows(16) }), { job, changes: [answer('method', 'exact')] });
  expect(read.job.steel.method).toEqual({ text: 'exact' });
  expect(read.undo(read.job)).toEqual(job);
  const edited = { ...read.job, steel: { ...read.job.steel, method: { text: 'bs8666' } } };
  expect(read.undo(edited).steel).toEqual({ lap: { text: '50' }, method: { text: 'bs8666' } });
});

describe('bars of no member', () => {
  const job = scheduleOf([
    { mark: '01', size: '16 mm', A: 1000, each: 3 },
    { member: 'B1', mark: '02', size: '16 mm', A: 2000, each: 1 },
  ]);
  const FILE = 'Mark,Size,Qty,Length\n01,H16,12,4400\n07,H10,5,1250';
  const groups = ({ schedule }) => schedule.members.map(({ name, marks }) => [name, marks.map((mark) => mark.name)]);

  it('join those that the job has, and the preview still tells of the file alone', () => {
    const read = importSchedule(FILE, { job });
    expect(groups(read)).toEqual([
      ['', ['01', '01-2', '07']],
      ['B1', ['02']],
    ]);
    expect(read.found.map(({ words }) => words().title)).toEqual(['Mark 01-2', 'Mark 07']);
    // 12 × 4.4 m × 16² ÷ 162 + 5 × 1.25 m × 10² ÷ 162 = 83.44 + 3.86 kg
    expect(read.stats.map(({ text }) => text)).toEqual(['2', '17', '87.3 kg']);
  });

  it('are taken back without the marks that were there', () => {
    const read = importSchedule(FILE, { job });
    expect(read.undo(read.job)).toEqual(job);
  });

  it('keep their own count of members, whichever group has the larger', () => {
    const counted = 'Mark,Size,Members,Bars in each,Length\n11,H16,4,2,4400\n12,H10,1,5,1250';
    const counts = ({ marks }) => Object.fromEntries(marks.map(({ name, whole }) => [name, whole.count]));
    expect(counts(importSchedule(counted, { job }))).toEqual({ '01': 3, '02': 1, 11: 8, 12: 5 });
    const second = importSchedule(FILE, { job: importSchedule(counted).job });
    expect([names(second), counts(second)]).toEqual([[''], { '01': 12, '07': 5, 11: 8, 12: 5 }]);
  });

  it('do not join a member that has a shape and no name of its own', () => {
    expect(names(importSchedule(FILE, { job: freshJob('slab') }))).toEqual(['']);
  });
});

describe('a member that the job has', () => {
  const slab = (id, count, marks = []) => ({
    ...emptyMember(id, 'slab'),
    entries: typed({ length: '4 m', width: '3 m', thickness: '150 mm', count }),
    marks,
  });
  const own = { id: 'own', entries: typed({ mark: '01', size: '16 mm', A: 1000, each: 3 }) };
  const job = { ...freshJob('slab'), members: [slab('one', 2, [own]), slab('two', 1)], lastMark: 1 };
  const fileOf = (...rows) => ['Member,Mark,Size,Members,Bars in each,Length', ...rows].join('\n');
  const FILE = fileOf('slab  1,11,H16,3,4,4400', ',12,H10,2,5,1250', 'Lintel,13,H12,1,6,2000');
  const counts = ({ schedule }) =>
    schedule.members.map(({ name, marks }) => [name, marks.map(({ whole }) => whole.count)]);
  const details = ({ found }) => found.filter(({ heading }) => heading).map(({ words }) => words().detail);

  it('takes the marks, and neither its count nor the file’s quantities change', () => {
    const read = importSchedule(FILE, { job });
    expect(counts(read)).toEqual([
      ['Slab 1', [2 * 3, 3 * 4, 2 * 5]],
      ['Lintel', [6]],
    ]);
    expect(read.job.members[0].entries).toBe(job.members[0].entries);
    expect(read.stats.slice(0, 2).map(({ text }) => text)).toEqual(['3', '28']);
    expect(read.undo(read.job)).toEqual(job);
  });

  it('is named in the preview, where another name keeps it apart', () => {
    const read = importSchedule(FILE, { job });
    expect(read.notices[0]).toMatch(/^Slab 1 is already in this job, so the marks listed under it join it\./);
    expect(details(read)).toEqual([
      'Joins this job’s Slab 1, which has 1 mark. The job counts 2 of it, and these marks keep the file’s number of bars.',
      undefined,
    ]);
    const apart = importSchedule(FILE, { job, changes: [takeRow(1, { heading: 'Roof' })] });
    expect([names(apart), details(apart)]).toEqual([
      ['Slab 1', 'Roof', 'Lintel'],
      [undefined, undefined],
    ]);
    expect(apart.notices.join()).not.toMatch(/already/);
  });

  it('gives its count to marks whose file has the same', () => {
    const read = importSchedule(fileOf('Slab 1,11,H16,2,4,4400', 'Slab 2,12,H16,1,4,4400'), { job });
    expect(read.job.members.map(({ marks }) => marks.at(-1).entries.members)).toEqual([undefined, undefined]);
    expect(read.notices[0]).toMatch(/^2 of the file’s members are already in this job/);
    expect(details(read)[1]).toBe('Joins this job’s Slab 2.');
  });

  it('may be one that the same file has just made', () => {
    const read = importSchedule(FILE, { job, changes: [takeRow(1, { heading: 'Lintel' })] });
    expect(counts(read)[1]).toEqual(['Lintel', [3 * 4, 2 * 5, 6]]);
    expect(details(read)).toEqual([undefined, 'Joins the member of this name above.']);
    expect(read.undo(read.job)).toEqual(job);
  });

  it('needs no room in a job that is full of members', () => {
    const full = { ...job, members: Array.from({ length: 500 }, (_, at) => slab(`slab ${at}`, 1)) };
    expect(importSchedule(fileOf('Slab 500,11,H16,1,4,4400'), { job: full }).job.members).toHaveLength(500);
    expect(importSchedule(FILE, { job: full }).problem).toMatch(/at most 500 members/);
  });

  it('is counted in the summary as in the job’s title, beside those that are only steel', () => {
    const summaryOf = (now) => jobTakeoff(now, FRESH_BASIS).value.summary;
    expect(summaryOf(job)).toContain(' · 2 members · Steel');
    expect(summaryOf(importSchedule(FILE, { job }).job)).toContain(' · Concrete in 2 of 3 members · Steel');
  });
});
