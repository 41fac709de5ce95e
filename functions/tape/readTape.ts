import { ok, type Result } from '@/types/result';
import { combine, NEEDS_UNIT, type Amount, type Sign } from './amount';
import { NEEDS_FRACTION, readOperand } from './operand';

export interface TapeLine {
  /** Absent on the first line of a sum. */
  sign?: Sign | '=';
  /** Empty on a total, and after a sign that still waits for its operand. */
  operand: string;
  /** The running result after this line, if it can be worked out. */
  running?: Amount;
}

export interface Tape {
  lines: TapeLine[];
  /** The running result of the last line that could be worked out. */
  running?: Amount;
  /** Why the last line could not be worked out. */
  problem?: string;
  /** The problem is only that the operand is half keyed. */
  unfinished: boolean;
}

export const isSign = (key: string | undefined): key is Sign | '=' => /^[-+*/=]$/.test(key ?? '');

function linesOf(keys: readonly string[]): TapeLine[] {
  const lines: TapeLine[] = [];
  for (const key of keys) {
    const last = lines.at(-1);
    if (isSign(key)) lines.push({ sign: key, operand: '' });
    else if (last && last.sign !== '=' && !last.operand) last.operand = key;
    else lines.push({ operand: key });
  }
  return lines;
}

function after(running: Amount | undefined, { sign, operand }: TapeLine): Result<Amount | undefined> {
  if (!operand) return ok(running);
  const amount = readOperand(operand);
  return amount.ok && running && sign && sign !== '=' ? combine(running, sign, amount.value) : amount;
}

/** Works the tape from left to right. After =, a sign carries on from the total and an operand starts a new sum. */
export function readTape(keys: readonly string[]): Tape {
  const lines = linesOf(keys);
  let running: Amount | undefined;
  for (const line of lines) {
    const result = after(running, line);
    if (!result.ok) {
      const unfinished = result.error === NEEDS_UNIT || result.error === NEEDS_FRACTION;
      return { lines, running: line.sign && running, problem: result.error, unfinished };
    }
    running = result.value;
    if (line.operand || line.sign === '=') line.running = running;
  }
  return { lines, running, unfinished: false };
}
