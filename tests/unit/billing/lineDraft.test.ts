import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { readFields } from '@/calculators/fields/read';
import {
  BLANK_LINE,
  editLine,
  keepFigures,
  lineDraft,
  lineFields,
  lineFigures,
  type LineDraft,
} from '@/calculators/records/boqLine';

const type = (draft: LineDraft, ...edits: [string, string][]) =>
  edits.reduce((last, [key, text]) => editLine(last, key, { text }, FRESH_BASIS), draft);
const read = (draft: LineDraft) => readFields(lineFields(draft, FRESH_BASIS), draft.entries, FRESH_BASIS);
const figures = (draft: LineDraft) => {
  const { quantity, unit, rate } = lineFigures(draft, read(draft));
  return [quantity, unit, rate];
};

describe('editing a BOQ line', () => {
  const steel = lineDraft({ description: 'Steel', quantity: 1234.4, unit: 'kg', rate: 0.9 }, '.');

  it('converts as a unit is typed, and comes back to the same figures', () => {
    const tonnes = type(steel, ['unit', ''], ['unit', 't'], ['unit', 'to'], ['unit', 'ton'], ['unit', 'tonne']);
    expect(figures(tonnes)).toEqual([1.234, 'tonne', 900]);
    expect(figures(type(tonnes, ['unit', 'lb'], ['unit', 'kg']))).toEqual([1234.4, 'kg', 0.9]);
  });

  it('converts from the figures last typed', () =>
    expect(figures(type(steel, ['unit', 'tonne'], ['rate', '1,000'], ['unit', 'kg']))).toEqual([1234, 'kg', 1]));

  it('leaves the figures alone for a unit that does not convert', () =>
    expect(figures(type(steel, ['unit', 'tonne'], ['unit', 'load']))).toEqual([1234.4, 'load', 0.9]));

  it('can keep the figures and correct only the unit', () =>
    expect(figures(keepFigures(type(steel, ['unit', 'lb']), '.'))).toEqual([1234.4, 'lb', 0.9]));

  it('does not convert a quantity that was typed before its unit', () => {
    const typed = type(lineDraft(BLANK_LINE, '.'), ['description', 'Conduit 3 m'], ['quantity', '30'], ['unit', 'm']);
    expect(figures(typed)).toEqual([30, 'm', 0]);
  });

  it('refuses negative and unreadable figures', () => {
    const { fields, valid } = read(type(steel, ['quantity', '-1'], ['rate', 'abc']));
    expect([valid, fields.quantity.error]).toEqual([false, 'Cannot be negative']);
    expect(fields.rate.error).toMatch('Enter a number');
  });
});
