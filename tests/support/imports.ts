// Files as users bring them, and what the app makes of them.
import { utils, write } from '@e965/xlsx';
import { FRESH_BASIS } from '@/calculators/basis';
import { priceImporter, scheduleImporter } from '@/calculators/importing';
import { addImport } from '@/calculators/importing/schedule/add';
import { NO_CORRECTIONS } from '@/calculators/importing/types';
import { freshJob } from '@/calculators/job/freshJob';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { finished } from '@/functions/steps';

export const bytesOf = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

/** A workbook of these sheets, each a list of rows or a sheet of the library's own. */
export function workbookOf(sheets, bookType = 'xlsx'): Uint8Array {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, Array.isArray(rows) ? utils.aoa_to_sheet(rows) : rows, name);
  return new Uint8Array(write(book, { type: 'array', bookType, bookSST: true, compression: true }));
}

/** The preview after these corrections, or the refusal. */
function previewOf(importer, file, changes) {
  const opened = finished(importer.open(bytesOf(file)));
  if (!opened.ok) return { refusal: opened.error };
  const corrections = changes.reduce((all, change) => change(all), NO_CORRECTIONS);
  const preview = finished(importer.preview(opened.value, corrections));
  const reasons = Object.fromEntries(preview.leftOut.map(({ at, remark }) => [at + 1, remark]));
  return { ...preview, reasons };
}

export function importSchedule(file, { job = freshJob('schedule'), basis = FRESH_BASIS, changes = [] } = {}) {
  const preview = previewOf(scheduleImporter(job, basis), file, changes);
  if (!preview.value) return preview;
  const added = addImport(preview.value, job, basis).value;
  const schedule = readSchedule(added.job, basis);
  return { ...preview, ...added, schedule, marks: schedule.members.flatMap(({ marks }) => marks) };
}

export const importPrices = (file, { library = BUILT_IN_MATERIALS, basis = FRESH_BASIS, changes = [] } = {}) =>
  previewOf(priceImporter(library, basis), file, changes);

const SIZES = [10, 12, 16];

/** A schedule on the standard form: eight L bars a beam, stated by BS 8666's formula A + B − 0.5r − d with r = 2d. */
export function standardRows(marks: number) {
  const rows = Array.from({ length: marks }, (_, at) => {
    const [d, A, B, each] = [SIZES[at % 3], 400 + 25 * (at % 9), 2000 + 25 * (at % 120), 2 + (at % 7)];
    const member = at % 8 ? null : `Beam ${at / 8 + 1}`;
    return [
      member,
      String(at + 1).padStart(2, '0'),
      `H${d}`,
      2,
      each,
      2 * each,
      Math.ceil((A + B - 2 * d) / 25) * 25,
      11,
      A,
      B,
    ];
  });
  return [
    ['Bar schedule'],
    [],
    [
      'Member',
      'Bar mark',
      'Type and size',
      'No. of mbrs',
      'No. of bars in each',
      'Total no.',
      'Length of each bar',
      'Shape code',
      'A',
      'B',
      'C',
    ],
    [null, null, null, null, null, null, 'mm', null, 'mm', 'mm', 'mm'],
    ...rows,
  ];
}
