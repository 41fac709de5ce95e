import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { scheduleReport } from '@/reports/schedule';
import { scheduleWorkbook } from '@/reports/scheduleSheets';
import { IMPERIAL, scheduleOf } from './typing';

function made(write, marks, basis = FRESH_BASIS, settings = {}) {
  const { totals, rules } = readSchedule(scheduleOf(marks, settings), basis);
  return write(totals, rules, 'Garage');
}

/** The first mark's cells by their columns' labels. */
const firstRow = ({ columns, rows }) => Object.fromEntries(columns.map(({ label }, at) => [label, rows[0][at]]));

describe('the printed schedule', () => {
  it('heads the page with the saved project, unless another is typed, and names the method', () => {
    const facts = (settings) =>
      made(scheduleReport, [{ A: 900, each: 1 }], FRESH_BASIS, settings).facts.flatMap(({ value }) => value || []);
    expect(facts({ step: '10 mm' })).toEqual(['Garage', 'Site rule, rounded up to 10 mm']);
    expect(facts({ project: 'Shed', method: 'bs8666', step: '10 mm' })).toEqual(['Shed', 'BS 8666:2020']);
  });

  it('gives R its column, and flags a bar longer than stock', () => {
    const row = firstRow(made(scheduleReport, [{ code: '67', A: 13_000, R: 9000, each: 2 }]).blocks[0]);
    expect(row).toMatchObject({ A: '13,000', 'F/R': '9,000', 'Length (m)': '26.00', 'Weight (kg)': { text: '23.09' } });
    expect(row['Shape (code)'].note).toBe('CHECK: Longer than the 12 m stock');
  });

  it('lists the legs in one column where fractions are too wide for their own', () => {
    const leg = `12' 11 15/16"`;
    const row = firstRow(made(scheduleReport, [{ code: '21', A: leg, B: leg, C: leg, each: 1 }], IMPERIAL).blocks[0]);
    expect(row.Legs.replace(/\s/g, ' ')).toBe(`A ${leg} · B ${leg} · C ${leg}`);
  });
});

it('writes a sheet in inches, feet and pounds whose formulas give its values', () => {
  const { sheets } = made(scheduleWorkbook, [{ size: '#5', A: '20 ft', each: 5, members: 2 }], IMPERIAL);
  expect(firstRow(sheets[0])).toMatchObject({
    'A (in)': 240,
    'Total bars': { value: 10, formula: 'RC[-2]*RC[-1]' },
    'Cut length (in)': { value: 240 },
    'Total length (ft)': { value: 200, formula: 'RC[-2]*RC[-1]/12' },
    'lb/ft': { value: 1.043 },
    'Weight (lb)': { value: 208.6, formula: 'RC[-2]*RC[-1]' },
  });
});
