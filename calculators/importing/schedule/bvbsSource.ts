// A BVBS file as a table with the app's own columns, so that it has the same preview as any other.
import { strFromU8 } from 'fflate';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { LIMITS } from '@/constants/limits';
import { FREE_SHAPE } from '@/data/shapeCodes';
import { recogniseBar } from '@/functions/bvbs/recognise';
import { readRecord, type BvbsRecord } from '@/functions/bvbs/records';
import { roundTo } from '@/functions/measure/rounding';
import type { BarSpec } from '@/functions/rebar/types';
import type { Steps } from '@/functions/steps';
import { tidy } from '@/functions/table/cells';
import { REFUSALS } from '@/functions/table/refusals';
import type { Source, SourceCell } from '@/functions/table/types';
import { fail, ok, type Result } from '@/types/result';
import { HOOK_LABELS } from './columns';
import { sizeOfDiameter } from './sizes';

type Cells = Record<string, SourceCell>;

const FIRST = ['Mark', 'Size', 'Total bars', 'Cut length (mm)', 'Shape code'];

export const isBvbs = (bytes: Uint8Array): boolean => /^[^\w]*BF\w\w@H/m.test(strFromU8(bytes.subarray(0, 2000), true));

function shapeCells({ shape, sizes, hooks, allowances, asLink }: BarSpec): Cells {
  const cells: Cells = { 'Shape code': shape.code };
  for (const letter in sizes) cells[`${letter} (mm)`] = roundTo(sizes[letter] * 1000, 1);
  if (shape.code === FREE_SHAPE.code) cells.Bends = shape.turns.map(({ degrees }) => degrees).join(' ');
  const own = shape.link ? [0, 0, allowances[0]] : [...allowances, 0];
  Object.values(HOOK_LABELS).forEach((label, at) => {
    const value = [...hooks, ...own][at];
    if (value) cells[label] = value;
  });
  if (asLink) cells['Bent as'] = 'Tie';
  return cells;
}

function cellsOf(record: BvbsRecord, rules: ScheduleRules): Cells {
  const { mark, diameter, count, length } = record;
  const size = sizeOfDiameter(diameter);
  const spec = size && recogniseBar(record, size, rules);
  const figures = [tidy(mark), size?.id ?? (diameter ? `${diameter} mm` : ''), count || '', length || ''];
  return { ...Object.fromEntries(figures.map((cell, at) => [FIRST[at], cell])), ...(spec && shapeCells(spec)) };
}

export function* bvbsSource(bytes: Uint8Array, rules: ScheduleRules): Steps<Result<Source[]>> {
  const lines = strFromU8(bytes, true)
    .replace(/^\xef\xbb\xbf/, '')
    .trimEnd()
    .split(/\r\n?|\n/);
  if (lines.length > LIMITS.importRows) return fail(REFUSALS.rows);
  const remarks: Source['remarks'] = new Map();
  const records: (Cells | string)[] = [];
  for (const [at, line] of lines.map((one) => one.trim()).entries()) {
    const read = readRecord(line);
    const cells = read.ok ? cellsOf(read.value, rules) : undefined;
    records.push(cells ?? tidy(line.slice(0, 200)));
    if (!read.ok) remarks.set(at, { text: read.error, unusable: true });
    else if (!cells!['Shape code'])
      remarks.set(at, {
        text: `${read.value.outline ? 'The app cannot bend this shape' : 'The file gives no flat shape'}. Only its length is taken`,
      });
    yield at / lines.length;
  }
  const labels = [
    ...new Set([...FIRST, ...records.flatMap((cells) => (typeof cells === 'string' ? [] : Object.keys(cells)))]),
  ];
  const rows = records.map((cells) =>
    typeof cells === 'string' ? [cells].filter(Boolean) : labels.map((label) => cells[label] ?? ''),
  );
  return ok([{ name: '', rows, labels, remarks, bvbs: true }]);
}
