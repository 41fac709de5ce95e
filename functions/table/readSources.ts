import { read, type CellObject, type WorkBook } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { LIMITS } from '@/constants/limits';
import { fail, ok, type Result } from '@/types/result';
import { isNothing, tidy } from './cells';
import { REFUSALS } from './refusals';
import type { Source, SourceCell } from './types';

/** The library stops a little past the limit, so that a gap at the limit does not hide the rows after it. */
const ROWS_READ = LIMITS.importRows + 100;

/** Every format in one call. It calculates no formula and loads no macro, and `raw` keeps 01 and 1-2 as text. */
export const readWorkbook = (bytes: Uint8Array): WorkBook =>
  read(strFromU8(bytes, true), {
    type: 'binary',
    raw: true,
    dense: true,
    cellDates: true,
    cellFormula: false,
    cellHTML: false,
    sheetRows: ROWS_READ,
  });

/** From the archive's directory, with nothing unpacked. */
function unpackedSize(bytes: Uint8Array): number {
  let size = 0;
  if (bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 9)
    unzipSync(bytes, { filter: ({ originalSize }) => (size += originalSize) < 0 });
  return size;
}

/** The library takes whatever it does not know for text, a photograph too. */
function isBinary(bytes: Uint8Array): boolean {
  const start = bytes.subarray(0, 2000);
  const isUtf16 = start[0] === 0xff && start[1] === 0xfe;
  return !isUtf16 && start.filter((byte) => byte < 9).length > 2 + start.length / 100;
}

/** The library reads text that has no byte order mark as Latin-1, which loses nothing: a UTF-8 character is a run of these. */
const UTF8_RUN = /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}/g;

const asUtf8 = (run: string): string => strFromU8(Uint8Array.from(run, (byte) => byte.charCodeAt(0)));

function cellOf({ t, v, w }: CellObject, separated: boolean): SourceCell {
  // A mark that is stored as 1 and shown as 01 is 01.
  if (t === 'n') return w?.[0] === '0' && /^0\d+$/.test(w) ? w : (v as number);
  if (t === 'e') return w ?? '#ERROR';
  if (v instanceof Date) return `${v.toJSON()?.slice(0, 10)} (a date)`;
  const text = String(v ?? '');
  return tidy(separated ? text.replace(UTF8_RUN, asUtf8) : text);
}

function sourcesOf({ SheetNames, Sheets, bookType, Workbook }: WorkBook): Source[] {
  const separated = !bookType && !Workbook;
  return SheetNames.map((name) => ({
    name: separated ? '' : tidy(name),
    separated,
    rows: Array.from(Sheets[name]?.['!data'] ?? [], (cells: (CellObject | undefined)[] = []) => {
      const row: SourceCell[] = [];
      const width = Math.min(cells.length, LIMITS.importColumns);
      for (let at = 0; at < width; at++) row.push(cells[at] ? cellOf(cells[at]!, separated) : '');
      while (row.length && isNothing(row.at(-1)!)) row.pop();
      return row;
    }),
  }));
}

/** The sheets of a workbook, or the rows of separated text. */
export function readSources(bytes: Uint8Array): Result<Source[]> {
  let sources: Source[];
  try {
    if (unpackedSize(bytes) > LIMITS.importUnpackedBytes) return fail(REFUSALS.unpacked);
    sources = sourcesOf(readWorkbook(bytes));
  } catch (error) {
    return fail(/password|encrypt/i.test(String(error)) ? REFUSALS.locked : REFUSALS.notATable);
  }
  if (sources[0]?.separated && isBinary(bytes)) return fail(REFUSALS.notATable);
  const filled = sources.filter(({ rows }) => rows.some((row) => row.length));
  if (filled.some(({ rows }) => rows.slice(LIMITS.importRows).some((row) => row.length))) return fail(REFUSALS.rows);
  return filled.length ? ok(filled) : fail(REFUSALS.empty);
}
