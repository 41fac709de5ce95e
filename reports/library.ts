import { GOODS, MEASURES } from '@/data/goods';
import type { Material } from '@/types/material';
import { right } from './columns';
import type { WorksheetCell, Workbook } from './types';

const COLUMNS: [label: string, cell: (material: Material) => WorksheetCell | undefined, figure?: true][] = [
  ['Name', ({ name }) => name],
  ['Unit', ({ unit }) => unit],
  ['Price', ({ currency, unitPrice }) => (currency === undefined ? '' : unitPrice), true],
  ['Currency', ({ currency }) => currency],
  ['Category', ({ category }) => category[0].toUpperCase() + category.slice(1)],
  ['Goods', ({ goods }) => goods && GOODS[goods.kind].label],
  ['Size', ({ goods }) => goods?.size],
  ['Grade', ({ goods }) => goods?.grade],
  ['Pack', ({ pack }) => pack],
  ['Follows', ({ goods }) => goods?.measure && MEASURES[goods.measure].label],
  ['Result', ({ goods }) => goods?.name],
  ['Density (kg/m³)', ({ density }) => density, true],
];

/** One plain table, to be edited and imported again. */
export const libraryWorkbook = (materials: readonly Material[]): Workbook => ({
  title: 'Library',
  subject: '',
  facts: [],
  bare: true,
  worksheets: [
    {
      name: 'Library',
      columns: COLUMNS.map(([label, , figure]) => (figure ? right(label) : { label })),
      rows: materials.map((material) => () => COLUMNS.map(([, cell]) => cell(material) ?? '')),
    },
  ],
});
