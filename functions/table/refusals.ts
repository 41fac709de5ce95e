import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/functions/measure/format';

const megabytes = (bytes: number): string => `${bytes / 1e6} MB`;

/** Why a file is not read at all. */
export const REFUSALS = {
  empty: 'This file is empty.',
  locked: 'This file is locked with a password. Save a copy without one, and import that.',
  notATable: 'No table can be read in this file. Choose a spreadsheet, a CSV or a BVBS file.',
  size: `This file is over ${megabytes(LIMITS.importBytes)}. Save the table alone in a new file, and import that.`,
  unpacked: `This file unpacks to over ${megabytes(LIMITS.importUnpackedBytes)}. Save the table alone in a new file, and import that.`,
  rows: `This file has over ${formatNumber(LIMITS.importRows, '.')} rows. Split it, and import each part.`,
  unreadable: 'The file could not be opened. Try again.',
} as const;
