import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/functions/measure/format';
import type { BoqItem, Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import type { ItemFigures } from './items';

export const withItems = (project: Project, items: BoqItem[]): Project => ({
  ...project,
  items: items.map((item, sortOrder) => (item.sortOrder === sortOrder ? item : { ...item, sortOrder })),
});

/** One of the lines that this calculation yields, and not one that the user tied to it. */
export const isLineOf = (item: ItemFigures, calculationId: string): boolean =>
  item.calculationId === calculationId && item.source !== undefined && !item.measure;

/** What a calculation's line is known by: its key, and its place in each of its members. */
export const namesOf = ({ key, kind, memberIds = [] }: MaterialLine): string[] => [
  key,
  ...memberIds.map((id) => `${kind}@${id}`),
];

/** Replaces the item with this id. A new one follows the lines of its calculation, or else goes to the end. */
export function putItem(project: Project, id: string, figures: ItemFigures): Project {
  const items = [...project.items];
  const item = { ...figures, id, projectId: project.id, sortOrder: -1 };
  const found = items.findIndex((other) => other.id === id);
  const last = item.calculationId ? items.findLastIndex((other) => other.calculationId === item.calculationId) : -1;
  if (found >= 0) items[found] = item;
  else items.splice(last < 0 ? items.length : last + 1, 0, item);
  return withItems(project, items);
}

/** A calculation's line stays deleted through later saves. With its last line, the calculation leaves the bill. */
export function removeItem(project: Project, id: string): Project {
  const gone = project.items.find((item) => item.id === id);
  const rest = withItems(
    project,
    project.items.filter((item) => item !== gone),
  );
  const calculationId = gone?.calculationId;
  if (!calculationId || !gone.source || gone.measure) return rest;
  const { [calculationId]: own, ...others } = project.billed ?? {};
  if (!rest.items.some((item) => isLineOf(item, calculationId))) return { ...rest, billed: others };
  const deleted = [...(own?.deleted ?? []), ...namesOf(gone.source)];
  return { ...rest, billed: { ...others, [calculationId]: { deleted } } };
}

/** Why these lines cannot be in a BOQ, if they cannot. */
export function checkQuantities(lines: readonly Pick<BoqItem, 'description' | 'quantity'>[]): string | undefined {
  const wrong = lines.find(({ quantity }) => !(quantity >= 0 && quantity <= LIMITS.quantity));
  return wrong && `${wrong.description}: a quantity must be from 0 to ${formatNumber(LIMITS.quantity, '.')}`;
}
