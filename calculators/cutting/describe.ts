import { showFine, showLength } from '@/calculators/schedule/show';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Display } from '@/types/basis';
import type { Stock } from './lists';
import type { BarCut, BarPattern, Purchase } from './order';

export const isFewest = ({ bars, bound }: Purchase): boolean => bars <= bound;

/** Says "fewest possible" only where the lower bound proves it. */
export const proofText = (purchase: Purchase, { decimalMark }: Display): string =>
  isFewest(purchase)
    ? 'Fewest possible'
    : `At most ${counted(purchase.bars - purchase.bound, 'bar', decimalMark)} over the minimum`;

/** The share of the steel bought that is in no piece, saw cuts included. */
export const offcutText = ({ kg, netKg }: Purchase, { decimalMark }: Display): string =>
  `${formatNumber(Math.max(0, 100 - (100 * netKg) / kg), decimalMark, 1, 1)}%`;

export const stockText = ({ label, sawCut }: Stock, display: Display): string =>
  `${label} stock, ${sawCut ? `${showFine(sawCut, display)} saw cut` : 'no saw cut'}`;

export const leftText = ({ offcut }: BarPattern, display: Display): string =>
  offcut ? `${showLength(offcut, display)} left` : 'No offcut';

/** "4 × 2,950 mm" */
export const piecesText = ({ copies, length }: BarCut, display: Display): string =>
  `${formatNumber(copies, display.decimalMark)} × ${showLength(length, display)}`;

const nameOf = ({ mark }: BarCut['marks'][number]): string => mark || 'unnamed';

/** "mark 03", or where marks share the length, each with its number of pieces: "marks 03 (120), 07 (40)". */
export const marksText = ({ marks }: BarCut, { decimalMark }: Display): string =>
  marks.length === 1
    ? `mark ${nameOf(marks[0])}`
    : `marks ${marks.map((one) => `${nameOf(one)} (${formatNumber(one.count, decimalMark)})`).join(', ')}`;
