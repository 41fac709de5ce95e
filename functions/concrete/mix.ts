import { NOMINAL_MIXES, type Mix } from '@/data/mixes';
import { typedText } from '@/functions/measure/format';
import { normalise } from '@/functions/measure/normalise';
import { parseNumber } from '@/functions/measure/parseNumber';
import { settle } from '@/functions/measure/rounding';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

const NOT_A_MIX = 'Enter cement:sand:gravel, such as 1:2:4';

function gradeMix(text: string): Result<Mix> {
  const typed = text.replace(/[ -]/g, '').replace(',', '.').toUpperCase();
  const nominal = NOMINAL_MIXES.find(({ grade }) => grade === typed);
  return nominal ? ok(nominal.mix) : fail('Only M5 to M25 have a nominal ratio. Enter the ratio, such as 1:2:4');
}

/** Reads a mix as people write it: 1:1.5:3, 1:1½:3, 1-2-4 or M20. */
export function parseMix(typed: string, mark: DecimalMark): Result<Mix> {
  const text = normalise(typed.replace(/[：∶]/g, ':'));
  if (/^m[ -]?\d/.test(text)) return gradeMix(text);
  const separator = [':', '-', ' '].find((candidate) => text.includes(candidate));
  const texts = separator ? text.split(separator) : [];
  if (texts.length !== 3 || texts.some((part) => !part.trim())) return fail(NOT_A_MIX);
  const parts: number[] = [];
  for (const part of texts) {
    const parsed = parseNumber(part.trim(), mark);
    if (!parsed.ok) return fail(NOT_A_MIX);
    if (parsed.value <= 0) return fail('Every part must be greater than 0');
    parts.push(parsed.value);
  }
  return ok([parts[0], parts[1], parts[2]]);
}

/** The same for mixes in the same proportion, as 1:2:4 and 2:4:8 are. */
export const mixKey = ([cement, sand, gravel]: Mix): string => `${settle(sand / cement)}:${settle(gravel / cement)}`;

export const ratioText = (mix: Mix, mark: DecimalMark): string => mix.map((part) => typedText(part, mark)).join(':');

export function gradeOf(mix: Mix): string | undefined {
  const key = mixKey(mix);
  return NOMINAL_MIXES.find((nominal) => mixKey(nominal.mix) === key)?.grade;
}

/** "M20 (1:1.5:3)", or the ratio alone where it has no grade. */
export function mixName(mix: Mix, mark: DecimalMark): string {
  const grade = gradeOf(mix);
  return grade ? `${grade} (${ratioText(mix, mark)})` : ratioText(mix, mark);
}

/** The leanest concrete in use is about 1:6:12, and none has much more sand than gravel. */
export const isLikelyMix = ([cement, sand, gravel]: Mix): boolean =>
  sand <= 8 * cement && gravel <= 14 * cement && sand <= 2.5 * gravel && sand + gravel >= cement;

/** The mix that an unlikely one becomes when a lost decimal point is put back, as 1:15:3 becomes 1:1.5:3. */
export const guessMix = ([cement, sand, gravel]: Mix): Mix | undefined =>
  (
    [
      [cement, sand / 10, gravel],
      [cement, sand, gravel / 10],
      [cement, sand / 10, gravel / 10],
    ] as Mix[]
  ).find((mix) => mix[1] >= cement && mix[2] >= cement && isLikelyMix(mix));
