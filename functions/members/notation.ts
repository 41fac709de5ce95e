import { findBarSize, type BarSize } from '@/data/barSizes';
import { SHORT_UNIT } from '@/data/units';
import { normalise } from '@/functions/measure/normalise';
import { parseLength } from '@/functions/measure/parseLength';
import type { Display } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

/** One term of a drawing's note: `3-16`, `8@150`, or a size alone. */
export interface Callout {
  size: BarSize;
  /** The size of the other system that the same text can mean: `#8` is 8 mm on some metric drawings. */
  other?: BarSize;
  count?: number;
  spacing?: number;
}

const SIGN = '[øφϕ⌀∅]|dia\\.?|tor|tmt';
const SIZE = `(?:us ?)?(?:(?:#|${SIGN}|[thyrbnd]) ?)?\\d+(?: ?mm)?(?: ?(?:#|${SIGN}))?(?: ?us)?(?: bars?)?`;
const form = (pattern: string): RegExp => new RegExp(`^${pattern}$`);

const SIZE_ALONE = form(`(${SIZE})(?: ?[@x×*])?`);
const AT_SPACING = form(`(${SIZE}) ?(?:@|at|/) ?(.+)`);
const COUNT_FIRST = form(`\\(?(\\d+)(?!\\d)\\)?(?:[ -]?(?:nos?|pcs)\\.?)? ?(?:of|[-x×*])? ?(${SIZE})`);
const SIZE_FIRST = form(`(${SIZE}) ?[x×*] ?(\\d+)`);
const DASHED_SPACING = form(`(${SIZE})-(.+)`);
const CENTRES = / ?(c\/c|c\.?c\.?|cts|crs|ctrs|cent(re|er)s?|o\.? ?c\.?|o\/c|on cent(re|er))\.?$/;

/** No bar is thicker than this many millimetres, and none is spaced closer; few are spaced wider in inches. */
export const SIZES_END = 50;

function readSize(text: string, system: UnitSystem): Result<Callout> {
  const number = Number(/\d+/.exec(text)![0]);
  const [us, metric] = [findBarSize(`#${number}`), findBarSize(`${number} mm`)];
  const japanese = /^d ?\d/.test(text) && findBarSize(`D${number}`);
  if (japanese) return ok({ size: japanese });
  if (text.includes('us')) return us ? ok({ size: us }) : fail(`There is no #${number} bar`);
  const hashed = text.includes('#') && !text.includes('mm');
  const bareInFeet = system === 'imperial' && /^\d+( bars?)?$/.test(text);
  if (hashed && us) return ok({ size: us, other: system === 'metric' ? metric : undefined });
  if (metric) return ok({ size: metric, other: bareInFeet ? us : undefined });
  if (bareInFeet && us) return ok({ size: us });
  if (hashed || bareInFeet) return fail(`There is no #${number} bar`);
  return fail(`There is no ${number} mm bar${us ? `. For the US size, type #${number}` : ''}`);
}

/** A bare spacing is in the job's unit. Where the bar is of the other system, its magnitude tells. */
function readSpacing(typed: string, size: BarSize, { unitSystem, decimalMark }: Display): Result<number> {
  const text = typed.replace(CENTRES, '');
  const likely = Number(/\d+/.exec(text)?.[0]) < SIZES_END ? 'in' : 'mm';
  const spacing = parseLength(text, size.system === unitSystem ? SHORT_UNIT[unitSystem] : likely, decimalMark);
  if (!spacing.ok) return fail(`“${text}” cannot be read as a spacing`);
  return spacing.value > 0 ? spacing : fail('The spacing must be greater than 0');
}

function splitTerm(term: string): { size: string; count?: string; spacing?: string } | undefined {
  let parts = SIZE_ALONE.exec(term) ?? AT_SPACING.exec(term);
  if (parts) return { size: parts[1], spacing: parts[2] };
  parts = COUNT_FIRST.exec(term);
  if (parts && !(Number(parts[2]) > SIZES_END && term.includes('-'))) return { count: parts[1], size: parts[2] };
  parts = SIZE_FIRST.exec(term);
  if (parts) return { size: parts[1], count: parts[2] };
  parts = DASHED_SPACING.exec(term);
  // After a bare number, a dash and a small number are a count and a size, however the rest is spelled.
  const isSpacing = parts && (/\D/.test(parts[1]) || Number(/^\d+/.exec(parts[2])?.[0]) > SIZES_END);
  return parts && isSpacing ? { size: parts[1], spacing: parts[2] } : undefined;
}

/** Reads bars as drawings write them. Text in no known form gives no callouts, for the caller to say what it wants. */
export function parseBars(typed: string, display: Display): Result<Callout[]> {
  const callouts: Callout[] = [];
  for (const term of normalise(typed).split(/[+&]/)) {
    const parts = splitTerm(term.trim());
    if (!parts) return ok([]);
    const sized = readSize(parts.size, display.unitSystem);
    if (!sized.ok) return sized;
    const spacing = parts.spacing === undefined ? undefined : readSpacing(parts.spacing, sized.value.size, display);
    if (spacing && !spacing.ok) return spacing;
    callouts.push({ ...sized.value, count: parts.count ? Number(parts.count) : undefined, spacing: spacing?.value });
  }
  return ok(callouts);
}
