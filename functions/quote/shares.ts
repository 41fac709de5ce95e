import { GOODS } from '@/data/goods';
import { goodsOf } from '@/functions/billing/items';
import { centsIn, centsOf, moneyOf, type Money } from '@/functions/billing/money';
import type { BoqItem, Project } from '@/types/project';
import { outlineOf, TYPED, type Titled } from './outline';

/** A part of the cost, before markup and tax. */
export interface Share {
  name: string;
  cost: Money;
}

function sharesOf(named: readonly (readonly [name: string, item: BoqItem])[]): Share[] {
  const sums = new Map<string, bigint>();
  for (const [name, item] of named) sums.set(name, (sums.get(name) ?? 0n) + centsOf(item));
  return [...sums].filter(([, cents]) => cents > 0n).map(([name, cents]) => ({ name, cost: moneyOf(cents) }));
}

/** In the bill's order. Where it has no sections, each calculation stands for one. */
export const costBySection = (project: Project, calculations: readonly Titled[]): Share[] =>
  sharesOf(
    outlineOf(project, calculations).flatMap(({ name, groups }) =>
      groups.flatMap(({ title, places }) => places.map((at) => [name ?? title ?? TYPED, project.items[at]] as const)),
    ),
  );

function materialName(item: BoqItem): string {
  const kind = goodsOf(item)?.kind ?? 'other';
  if (kind === 'work') return 'Work';
  return kind === 'other' ? TYPED : GOODS[kind].label;
}

/** Dearest first. */
export const costByMaterial = ({ items }: Project): Share[] =>
  sharesOf(items.map((item) => [materialName(item), item])).sort((a, b) => Number(b.cost) - Number(a.cost));

/** At most `most` shares: the smallest are gathered into the last. */
export function foldShares(shares: readonly Share[], most: number): readonly Share[] {
  if (shares.length <= most) return shares;
  const small = new Set([...shares].sort((a, b) => Number(b.cost) - Number(a.cost)).slice(most - 1));
  const rest = [...small].reduce((sum, { cost }) => sum + centsIn(cost), 0n);
  return [...shares.filter((share) => !small.has(share)), { name: `${small.size} smaller ones`, cost: moneyOf(rest) }];
}
