import { parseAmount } from '@/functions/measure/parseNumber';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

export type Operator = '+' | '-' | '*' | '/' | '^';

/** `text` is as typed, and `at` counts characters from 1. */
export type Token = { text: string; at: number } & (
  { kind: 'number'; value: number } | { kind: Operator | '(' | ')' | 'sqrt' | 'name' }
);

// Latin letters and those of other scripts, without × and ÷, which sit among the accented ones.
const LETTERS = 'A-Za-z_\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';
const NAME = `[${LETTERS}][${LETTERS}\\d]*`;
const WHOLE_NAME = new RegExp(`^${NAME}$`);
const PIECE = new RegExp(`${NAME}|[\\d.,]+|[\\ud800-\\udbff].|\\S`, 'g');

const SPELLINGS = new Map(
  Object.entries({ '+': '+', '-': '-−–—', '*': '*×', '/': '/÷', '^': '^', '(': '(', ')': ')' }).flatMap(
    ([kind, signs]) => [...signs].map((sign) => [sign, kind as Operator | '(' | ')']),
  ),
);

const isPi = (word: string): boolean => /^(pi|π)$/i.test(word);
const isRoot = (word: string): boolean => /^sqrt$/i.test(word);

/** Why `name` cannot name a variable, if it cannot. */
export function nameProblem(name: string): string | undefined {
  if (!WHOLE_NAME.test(name)) return 'Start with a letter, and use only letters, digits and _';
  return isPi(name) || isRoot(name) ? `${name} already has a meaning in formulas` : undefined;
}

function tokenOf(text: string, at: number, mark: DecimalMark): Result<Token> {
  const sign = SPELLINGS.get(text);
  if (sign) return ok({ kind: sign, text, at });
  if (isPi(text)) return ok({ kind: 'number', value: Math.PI, text, at });
  if (WHOLE_NAME.test(text)) return ok({ kind: isRoot(text) ? 'sqrt' : 'name', text, at });
  if (!/\d/.test(text)) return fail(`“${text}” at character ${at} cannot be used in a formula`);
  // Doubting 1,500 keeps a stored formula from changing its meaning on a phone with the other decimal mark.
  const amount = parseAmount(text, mark, true);
  return amount.ok
    ? ok({ kind: 'number', value: amount.value, text, at })
    : fail(`At character ${at}: ${amount.error}`);
}

export function tokensOf(formula: string, mark: DecimalMark): Result<Token[]> {
  const tokens: Token[] = [];
  for (const piece of formula.matchAll(PIECE)) {
    const token = tokenOf(piece[0], piece.index + 1, mark);
    if (!token.ok) return token;
    tokens.push(token.value);
  }
  return ok(tokens);
}
