import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import { newId } from '@/functions/newId';
import type { UnitSystem } from '@/types/measure';
import type { BoqItem, Project } from '@/types/project';
import { isUnpriced, itemUnit, type ItemFigures } from './items';
import { readUnit, sameThing, unitRatio } from './priceUnit';
import { lineUnit, quantityIn, type BilledLine } from './pricing';

const withItems = (project: Project, items: BoqItem[]): Project => ({
  ...project,
  items: items.map((item, sortOrder) => (item.sortOrder === sortOrder ? item : { ...item, sortOrder })),
});

/** Replaces the item with this id, or adds it at the end. */
export function putItem(project: Project, id: string, figures: ItemFigures): Project {
  const items = [...project.items];
  const found = items.findIndex((item) => item.id === id);
  const sortOrder = found < 0 ? items.length : found;
  items[sortOrder] = { ...figures, id, projectId: project.id, sortOrder };
  return withItems(project, items);
}

export const removeItem = (project: Project, id: string): Project => ({
  ...project,
  items: project.items.filter((item) => item.id !== id),
});

/** The item's price on the line's new quantity, or undefined where that price no longer says what the line costs. */
function keptPrice(item: BoqItem, line: BilledLine, system: UnitSystem): Partial<ItemFigures> | undefined {
  const { source } = line;
  if (isUnpriced(item) || source.rate !== item.source?.rate || source.size !== item.source?.size) return undefined;
  if (source.kind !== item.source?.kind) return undefined;
  const [was, now] = [itemUnit(item, item.unit, system), lineUnit(source, system)];
  const price = { materialId: item.materialId, density: item.density };
  // A bare "bag" means the calculation's bag, so it cannot be kept once that is another size.
  const bare = Object.keys(readUnit(item.unit, system).holds).length === 0;
  const quantity = bare && !sameThing(was, now) ? undefined : quantityIn(source, was, system, item.density);
  if (quantity !== undefined) return { ...price, quantity, unit: item.unit, rate: item.rate };
  const ratio = unitRatio(was, now, item.density ?? source.density);
  if (ratio === undefined) return undefined;
  return { ...price, quantity: quantityIn(source, now, system), unit: source.unit, rate: settle(item.rate / ratio) };
}

function updated(item: BoqItem, line: BilledLine, system: UnitSystem): ItemFigures {
  const kept = keptPrice(item, line, system);
  const reworded = item.description !== item.source?.description;
  const description = reworded ? item.description : (kept ? line.source : line).description;
  return { ...line, ...kept, description };
}

/** Why these lines cannot enter a BOQ, if they cannot. */
export function checkQuantities(lines: readonly BilledLine[]): string | undefined {
  const faulty = lines.find(({ quantity }) => !(quantity >= 0 && quantity <= LIMITS.quantity));
  return faulty && `${faulty.description}: a quantity must be from 0 to ${formatNumber(LIMITS.quantity, '.')}`;
}

/**
 * Brings a calculation's lines into a BOQ. Its earlier items are updated in place and keep their rates, those that it
 * no longer yields are dropped, and new ones follow the last of its own.
 */
export function mergeLines(
  project: Project,
  origin: Required<Pick<BoqItem, 'calculationId' | 'billingKey'>>,
  lines: readonly BilledLine[],
  system: UnitSystem,
): Project {
  const waiting = new Map(lines.map((line) => [line.source.key, line]));
  const placed = (figures: ItemFigures, id = newId()): BoqItem => ({
    ...figures,
    ...origin,
    id,
    projectId: project.id,
    sortOrder: 0,
  });
  const items: BoqItem[] = [];
  let end: number | undefined;
  for (const item of project.items) {
    if (item.calculationId !== origin.calculationId || !item.source) {
      items.push(item);
      continue;
    }
    const line = waiting.get(item.source.key);
    waiting.delete(item.source.key);
    if (line) items.push(placed(updated(item, line, system), item.id));
    end = items.length;
  }
  items.splice(end ?? items.length, 0, ...[...waiting.values()].map((line) => placed(line)));
  return withItems(project, items);
}
