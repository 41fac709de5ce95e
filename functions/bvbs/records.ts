// BVBS guideline 3.1: one record a line, each field ended by @.
import { roundTo } from '@/functions/measure/rounding';
import { fail, ok, type Result } from '@/types/result';
import type { Stretch } from './outline';

/** Lengths are in millimetres. */
export interface BvbsRecord {
  /** A flat bar, a bar in three dimensions, or a helix. */
  kind: 'BF2D' | 'BF3D' | 'BFWE';
  project: string;
  drawing: string;
  revision: string;
  mark: string;
  /** The plain sum of the legs. */
  length: number;
  count: number;
  /** Of one bar. */
  kg: number;
  diameter: number;
  grade: string;
  mandrel: number;
  /** Absent where the shape is not described. */
  outline?: Stretch[];
}

/** Text as a machine takes it: ASCII with no @. */
export const machineText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -?A-~]/gu, '_');

/** Of a record up to and including its C. */
function checksumOf(record: string): number {
  let sum = 0;
  for (let at = 0; at < record.length; at++) sum += record.charCodeAt(at);
  return 96 - (sum % 32);
}

const stretchText = (one: Stretch): string =>
  'length' in one ? `l${one.length}@w${one.turn}@` : `r${one.radius}@w${one.angle}@w${one.turn}@`;

export function writeRecord(record: BvbsRecord): string {
  const { project, drawing, revision, mark, length, count, kg, diameter, grade, mandrel, outline } = record;
  const header = {
    j: project,
    r: drawing,
    i: revision,
    p: mark,
    l: roundTo(length, 0),
    n: count,
    e: kg.toFixed(3),
    d: roundTo(diameter, 1),
    g: grade,
    s: roundTo(mandrel, 0),
    v: '',
  };
  const fields = Object.entries(header).map(([key, value]) => `${key}${machineText(String(value))}@`);
  const body = `${record.kind}@H${fields.join('')}${outline ? `G${outline.map(stretchText).join('')}` : ''}C`;
  return `${body}${checksumOf(body)}@\r\n`;
}

const NOT_BARS: Record<string, string> = { BFMA: 'A mesh', BFGT: 'A lattice girder', BFAU: 'A fitting' };

const numberOf = (text = ''): number => (/^[+-]?\d*[.,]?\d+$/.test(text) ? Number(text.replace(',', '.')) : NaN);

function readOutline(fields: readonly string[]): Stretch[] | undefined {
  const outline: Stretch[] = [];
  const keys = fields.map((field) => field[0]).join('');
  const values = fields.map((field) => numberOf(field.slice(1)));
  // The last turn may be missing.
  if (!/^(lw|rww)*(lw?|rww?)$/.test(keys) || values.some(Number.isNaN)) return undefined;
  for (let at = 0; at < fields.length; at += keys[at] === 'l' ? 2 : 3) {
    const [size, first = 0, second = 0] = values.slice(at, at + 3);
    const last = outline.at(-1);
    if (keys[at] === 'r') outline.push({ radius: size, angle: first, turn: second });
    else if (last && 'length' in last && last.turn === 0)
      Object.assign(last, { length: last.length + size, turn: first });
    else outline.push({ length: size, turn: first });
  }
  return outline;
}

/** Reads one line, given as Latin-1. A figure that is missing is NaN. */
export function readRecord(line: string): Result<BvbsRecord> {
  const kind = /^(BF\w\w)@H/.exec(line)?.[1];
  if (kind && kind in NOT_BARS) return fail(`${NOT_BARS[kind]}, not a bar`);
  if (kind !== 'BF2D' && kind !== 'BF3D' && kind !== 'BFWE') return fail('Not a BVBS record');
  const [, summed, checksum] = /^(.*@C)(\d+)@$/.exec(line) ?? [];
  if (!summed) return fail('It has no checksum, so it may be cut short');
  if (checksumOf(summed) !== Number(checksum)) return fail('Its checksum is wrong, so it may be damaged');
  const blocks = new Map(
    line
      .slice(5, -1)
      .split(/@(?=[A-Z])/)
      .map((block) => [block[0], block.slice(1).split('@')]),
  );
  const header = Object.fromEntries(blocks.get('H')!.map((field) => [field[0], field.slice(1)]));
  const { j = '', r = '', i = '', p = '', g = '' } = header;
  const [length, count, kg, diameter, mandrel] = [...'lneds'].map((key) => numberOf(header[key]));
  const outline = kind === 'BF2D' ? readOutline(blocks.get('G') ?? []) : undefined;
  return ok({
    kind,
    project: j,
    drawing: r,
    revision: i,
    mark: p,
    length,
    count,
    kg,
    diameter,
    grade: g,
    mandrel,
    outline,
  });
}
