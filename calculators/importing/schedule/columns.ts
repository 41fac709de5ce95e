import type { TableKind } from '@/calculators/importing/layout';
import { FREE_LEGS } from '@/calculators/schedule/markShape';
import { findShape, SHAPE_CODES } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { isNumeric, labelKey, mostly, numberIn } from '@/functions/table/cells';
import { factsAbove } from '@/functions/table/findTables';
import type { SourceCell } from '@/functions/table/types';
import { isSize } from './sizes';

/** Each of these columns is a mark's entry of the same key. */
export const HOOK_LABELS = {
  hookStart: 'Start hook',
  hookEnd: 'End hook',
  allowanceStart: 'Start allowance',
  allowanceEnd: 'End allowance',
  allowance: 'Hook allowance',
} as const;

export const LETTERS = [...FREE_LEGS, 'R'];

const LABELS: Record<string, string> = {
  member: 'Member',
  mark: 'Mark',
  size: 'Bar size',
  members: 'Members',
  each: 'Bars in each',
  total: 'Total bars',
  length: 'Cut length',
  totalLength: 'Total length',
  weight: 'Weight',
  code: 'Shape code',
  ...Object.fromEntries(LETTERS.map((letter) => [letter, letter === 'R' ? 'Radius R' : `Leg ${letter}`])),
  note: 'Note',
  stated: 'Stated length',
  bends: 'Bends',
  helixTurns: 'Helix turns',
  ...HOOK_LABELS,
  bentAs: 'Bent as',
  overStock: 'If longer than stock',
  span: 'Span',
  spacing: 'Spacing',
};

const BY_NAME = new Map(SHAPE_CODES.map((shape) => [labelKey(shape.name), shape]));

/** 21, 0 or "Straight". */
export function shapeIn(cell: SourceCell): ShapeCode | undefined {
  const number = numberIn(cell, '.');
  if (number !== undefined) return findShape(String(number).padStart(2, '0'));
  const key = labelKey(cell).replace(/^(sc|shape|code) ?/, '');
  return findShape(key) ?? BY_NAME.get(key === 'str' ? 'straight' : key);
}

const NO = '(nos?|nr|number|qty|quantity)';
const UNIT = '( (in )?(mm|cm|m|in|ft|mts?|mtrs?|rmt|met(re|er)s?|inch(es)?|feet))*';
const MEMBER = '(mbrs?|memb(er)?s?|elements?|units|sets|items|beams|columns|footings)';

const rule = (label: string, ...roles: string[]): [RegExp, ...string[]] => [new RegExp(label), ...roles];

/** The plainest wordings come first. A rule that ends in `none` holds only if the cells bear it out. */
const RULES = [
  rule('^(kg|lb)s?/|unit (weight|wt|mass)|(weight|wt|kg|lb) ?(per|/) ?(m|ft|met|rm|bar)', 'unitWeight'),
  ...LETTERS.map((letter) => rule(`^((dim|dimension|leg) )?${letter.toLowerCase()}(/r)?${UNIT}$`, letter)),
  ...Object.entries(HOOK_LABELS).map(([role, label]) => rule(`^${label.toLowerCase()}( d)?$`, role)),
  rule('^bends$', 'bends'),
  rule('^helix turns$', 'helixTurns'),
  rule('^bent as$', 'bentAs'),
  rule('^if longer than stock$', 'overStock'),
  rule(`^span${UNIT}$`, 'span'),
  rule('spacing|^c/c', 'spacing'),
  rule('^stated length', 'stated'),
  rule('\\b(weight|wt|mass|gewicht|poids|peso|kgs?|lbs?)\\b', 'weight'),
  rule('\\b(total|tot|overall) (bar |cut |cutting |rebar )?(length|len|lgth)|length total|gesamtlange', 'totalLength'),
  rule(
    '\\bcut(ting)? (length|len)|length (of |per )?(each|one|1|bar)|\\b(bar|rebar|unit) length|einzellange',
    'length',
  ),
  rule(`^((length|len|lgth|lange|longueur|longitud)${UNIT}$)`, 'length'),
  rule(`\\b${NO} (of )?${MEMBER}$|^(members|mbrs)$`, 'members'),
  rule(`\\btotal (${NO}|bars|pcs|pieces)\\b`, 'total'),
  rule('\\b(in each|each|per (member|mbr|element|unit|set))\\b', 'each'),
  rule(
    `^(qty|quantity|count|pcs|pieces|bars|anzahl|stuck|stk|nos)( (nos?|pcs))?$|\\b${NO} (of )?(re)?(bars?|rods?|pieces)\\b`,
    'count',
  ),
  rule('\\b(dia|diam|diameter|durchmesser)\\b', 'size'),
  rule('\\bsize\\b', 'size'),
  rule('\\bmarks?\\b|^(bar |rebar )?(label|id|tag)$|^pos(ition)?\\b|^bar (no|nr|number|ref)$', 'mark'),
  rule('\\bshape (code|no|number)|^code$|bend(ing)? type', 'code'),
  rule('^((name of|structural) )?(member|element|bauteil|structure)( (name|id|no|ref))?$', 'member'),
  rule('^(location|part)$', 'member', 'note'),
  rule('^notes?$', 'note'),
  rule('^(bar |rebar )?(description|particulars)', 'note', 'member'),
  rule('^(remarks?|comments?)$', 'note', 'none'),
  rule('^((bar|rebar|steel) )?type( of (re)?bars?)?$|^(re)?bar$', 'size', 'mark'),
  rule('^(bar )?shape( of bar)?$', 'code', 'none'),
  rule('^(no|nr|number|#)$', 'count', 'mark'),
  rule('^(s|sl|sr|serial|item) ?(no|n)$|^(item|ref)$', 'mark', 'none'),
  rule('^total$', 'total', 'none'),
  rule('\\blength\\b', 'length', 'none'),
];

const isWhole = (cell: SourceCell): boolean => Number.isInteger(numberIn(cell, '.'));

const isSerial = (cells: readonly SourceCell[]): boolean =>
  cells.length > 2 && mostly(cells.slice(1), (cell, at) => Number(cell) === Number(cells[at]) + 1, 0.8);

function fits(role: string, cells: readonly SourceCell[]): boolean {
  if (role === 'none') return false;
  if (role === 'size') return mostly(cells, isSize) && !isSerial(cells);
  if (role === 'count') return mostly(cells, isWhole) && !isSerial(cells);
  if (role === 'code') return mostly(cells, shapeIn, 0.3);
  if (role === 'mark')
    return mostly(cells, (cell) => String(cell).length <= 12) && new Set(cells).size * 3 > cells.length;
  if (['members', 'each', 'total'].includes(role)) return mostly(cells, isWhole);
  if (['length', 'totalLength', 'weight'].includes(role)) return mostly(cells, isNumeric);
  return true;
}

const mean = (cells: readonly SourceCell[]): number =>
  cells.reduce<number>((sum, cell) => sum + (numberIn(cell, '.') ?? 0), 0) / cells.length;

export const SCHEDULE_TABLE: TableKind<string> = {
  labels: LABELS,
  essential: ['mark', 'size', 'length'],
  rare: [
    ...FREE_LEGS.slice(6),
    'bends',
    'helixTurns',
    'allowanceStart',
    'allowanceEnd',
    'allowance',
    'bentAs',
    'overStock',
    'span',
    'spacing',
  ],
  rules: RULES,
  fits,
  refine(roles, samples, table) {
    const find = (role: string, test: (cells: readonly SourceCell[]) => boolean): void => {
      const column = samples.findIndex((cells, at) => !roles[at] && fits(role, cells) && test(cells));
      if (column >= 0 && !roles.includes(role)) roles[column] = role;
    };
    // Legs run on from A. Without that, D, N and L are a diameter, a number and a length.
    const legs = FREE_LEGS.findIndex((letter) => !roles.includes(letter));
    roles.forEach((role = '', at) => {
      if (!LETTERS.includes(role) || legs < 0 || FREE_LEGS.slice(0, legs).includes(role)) return;
      const meant = { D: 'size', N: 'count', L: 'length' }[role];
      if (meant && !roles.includes(meant) && fits(meant, samples[at])) roles[at] = meant;
      else if (legs === 0) roles[at] = undefined;
    });
    const headed = table.labels.length > 0;
    // H16 is a size under any header, but R10 may be a mark: sizes repeat.
    find('size', (cells) => !cells.some(isWhole) && (!headed || new Set(cells).size < cells.length));
    if (!headed) {
      find('size', (cells) => cells.every(isSize) && mean(cells) >= 6);
      find('length', (cells) => !cells.every(isWhole) || mean(cells) > 300);
      find('mark', (cells) => isSerial(cells) || cells.some((cell) => !isWhole(cell) || /^0/.test(String(cell))));
      find('count', () => true);
    }
    const has = (role: string): boolean => roles.includes(role);
    const isOurs = factsAbove(table).has('method');
    roles.forEach((role, at) => {
      if (role === 'count')
        roles[at] = has('each')
          ? has('total')
            ? undefined
            : 'total'
          : has('total') || has('members')
            ? 'each'
            : 'total';
      const idle =
        role === 'unitWeight' || (role === 'spacing' && !has('span')) || (role === 'span' && !has('spacing'));
      // The remarks in the app's own sheet are its flags, which it makes again.
      if (idle || (isOurs && table.labels[at] === 'Remarks')) roles[at] = undefined;
    });
  },
};
