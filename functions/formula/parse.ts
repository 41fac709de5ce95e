import { LIMITS } from '@/constants/limits';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { tokensOf, type Operator, type Token } from './tokens';

export type Formula =
  | { kind: 'number'; value: number }
  | { kind: 'variable'; name: string }
  | { kind: 'negate' | 'sqrt'; of: Formula }
  | { kind: Operator; left: Formula; right: Formula };

/** How tightly each operator binds. A leading minus binds looser than ^, so that -2^2 is -4. */
const BINDING: Record<Operator, number> = { '+': 1, '-': 1, '*': 2, '/': 2, '^': 3 };

const isOperator = (kind: string): kind is Operator => kind in BINDING;

const where = ({ text, at }: Token): string => `“${text}” at character ${at}`;

function bracketProblem(tokens: Token[]): string | undefined {
  const open: Token[] = [];
  for (const token of tokens) {
    if (token.kind === '(' && open.push(token) > LIMITS.formulaDepth)
      return `Brackets can go at most ${LIMITS.formulaDepth} levels deep`;
    if (token.kind === ')' && !open.pop()) return `The bracket at character ${token.at} was never opened`;
  }
  return open.length ? `The bracket at character ${open.at(-1)!.at} is never closed` : undefined;
}

function unknownName(token: Token, names: readonly string[]): string {
  const near = names.find((name) => name.toLowerCase() === token.text.toLowerCase());
  return `${where(token)} is not one of the variables${near ? `. Did you mean ${near}?` : ''}`;
}

/** Precedence climbing over tokens whose brackets are known to match. */
function treeOf(tokens: Token[], names: readonly string[]): Result<Formula> {
  let next = 0;

  function operand(): Result<Formula> {
    const token: Token | undefined = tokens[next++];
    if (!token) return fail(`A number or variable must follow ${where(tokens[next - 2])}`);
    switch (token.kind) {
      case 'number':
        return ok({ kind: 'number', value: token.value });
      case 'name':
        return names.includes(token.text)
          ? ok({ kind: 'variable', name: token.text })
          : fail(unknownName(token, names));
      case '(':
        return group();
      case '+':
        return chain(BINDING['^']);
      case '-':
        return applied('negate', chain(BINDING['^']));
      case 'sqrt':
        return tokens[next]?.kind === '('
          ? applied('sqrt', operand())
          : fail(`${where(token)} needs brackets, as in sqrt(2)`);
      default:
        return fail(`A number or variable must come before ${where(token)}`);
    }
  }

  function chain(loosest: number): Result<Formula> {
    let left = operand();
    while (left.ok && next < tokens.length) {
      const { kind } = tokens[next];
      if (!isOperator(kind) || BINDING[kind] < loosest) break;
      next++;
      // Only ^ groups from the right: 2^3^2 is 512.
      const right = chain(BINDING[kind] + (kind === '^' ? 0 : 1));
      left = right.ok ? ok({ kind, left: left.value, right: right.value }) : right;
    }
    return left;
  }

  /** Reads up to a closing bracket or the end. */
  function group(): Result<Formula> {
    const inside = chain(1);
    const after: Token | undefined = tokens[next++];
    return inside.ok && after && after.kind !== ')'
      ? fail(`Put an operator, such as ×, before ${where(after)}`)
      : inside;
  }

  return group();
}

const applied = (kind: 'negate' | 'sqrt', of: Result<Formula>): Result<Formula> =>
  of.ok ? ok({ kind, of: of.value }) : of;

/** Reads a formula over the variables in `names`. A refusal says where the fault is. */
export function parseFormula(text: string, names: readonly string[], mark: DecimalMark): Result<Formula> {
  if (text.length > LIMITS.formulaLength) return fail(`A formula can have at most ${LIMITS.formulaLength} characters`);
  const tokens = tokensOf(text, mark);
  if (!tokens.ok) return tokens;
  if (tokens.value.length === 0) return fail('Enter a formula');
  const unbalanced = bracketProblem(tokens.value);
  return unbalanced ? fail(unbalanced) : treeOf(tokens.value, names);
}
