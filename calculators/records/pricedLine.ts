import { goodsKey, goodsName } from '@/functions/billing/goods';
import { goodsOf, isUnpriced, priceOf, type ItemFigures } from '@/functions/billing/items';
import { hasRival, materialFor } from '@/functions/billing/learn';
import { materialWithId } from '@/functions/billing/library';
import { inEverySize } from '@/functions/billing/rates';
import { canShare, canSpanSizes, isSamePrice, linesReached, usualReach, type Reach } from '@/functions/billing/reach';
import { perUnit } from '@/functions/billing/units';
import type { Material } from '@/types/material';
import type { BoqItem, Project } from '@/types/project';

/** What the user chose beside a line's figures. Whatever is left out is as usual. */
export interface PriceChoices {
  reach?: Reach;
  toLibrary?: boolean;
}

/** A line that is ready to be saved, with all else that saving it does. */
export interface PricedLine {
  id: string;
  item: ItemFigures;
  reach: Reach;
  /** The ways in which its rate could reach, where there is a choice. */
  reaches: Reach[];
  /** What the Library can learn from this price, and whether it will. Without `chosen`, why it cannot. */
  lesson?: { text: string; chosen?: boolean };
  /** To be written to the Library. */
  material?: Material;
  /** That material becomes the first choice for its goods. */
  isPreferred?: boolean;
}

function reachesOf(project: Project, id: string, item: ItemFigures, usual: Reach): Reach[] {
  if (!canShare(item)) return [];
  const hasOthers = linesReached(project, id, item, 'goods').length > 0;
  const sizes: Reach[] = canSpanSizes(item) ? [usual === 'otherSizes' ? usual : 'sizes'] : [];
  const reaches: Reach[] = [...sizes, 'goods', ...(hasOthers || usual === 'line' ? ['line' as const] : [])];
  return reaches.length > 1 ? reaches : [];
}

/** `newId` is the id of a material that has to be made. */
export function priceLine(
  project: Project,
  id: string,
  item: ItemFigures,
  choices: PriceChoices,
  materials: readonly Material[],
  newId: string,
): PricedLine {
  const usual = usualReach(project, id, item);
  const reaches = reachesOf(project, id, item, usual);
  const reach = choices.reach && reaches.includes(choices.reach) ? choices.reach : usual;
  const line: PricedLine = { id, item, reach, reaches };
  const before = project.items.find((other) => other.id === id);
  const [own, given] = [goodsOf(item), priceOf(item)];
  const wasUnpriced = !before || isUnpriced(before);
  if (!own || !canShare(item) || (!wasUnpriced && (!given || isSamePrice(given, priceOf(before))))) return line;
  // The choice is shown before a rate is typed, so that no button moves under the thumb.
  const price = given ?? { ...perUnit(item, item.unit), rate: 0 };

  const goods = reach === 'sizes' || reach === 'otherSizes' ? inEverySize(own) : own;
  const library = { materials, currency: project.currency };
  const chosen = materialWithId(materials, price.material?.id);
  if (chosen?.goods) {
    const isPreferred = reach !== 'line' && price.rate === chosen.unitPrice && hasRival(chosen, own, library);
    return isPreferred ? { ...line, material: chosen, isPreferred } : line;
  }
  if (chosen) {
    if (goods.kind === 'work') return line;
    const lesson = { text: `Use it for ${goodsName(goods)} from now on`, chosen: choices.toLibrary ?? false };
    const material = { ...chosen, goods, pack: price.pack };
    return lesson.chosen ? { ...line, lesson, material, isPreferred: true } : { ...line, lesson };
  }
  // A rate of 0 is for what this client supplies, and would give the goods away in the next job.
  if (given?.rate === 0) return { ...line, lesson: { text: 'A rate of 0 stays in this project' } };
  if (price.material) return line;
  const material = materialFor(goods, price, library, newId, materialWithId(materials, before?.price?.material?.id));
  const replaces = materialWithId(materials, material.id)?.currency !== undefined;
  const lesson = {
    text: replaces ? `Change ${material.name} in the Library too` : `Save to the Library as ${material.name}`,
    chosen: choices.toLibrary ?? (!replaces && reach !== 'line' && wasUnpriced),
  };
  if (!given || !lesson.chosen) return { ...line, lesson };
  const linked = { ...price, material: { id: material.id, name: material.name } };
  const isPreferred = hasRival(material, own, library);
  return { ...line, item: { ...item, price: linked, materialId: material.id }, lesson, material, isPreferred };
}

/** What one prompt prices: the line's goods in every size, or the line alone if it shares no rate. */
export function promptKey(item: BoqItem): string {
  const goods = item.ownPrice ? undefined : goodsOf(item);
  return goods ? goodsKey(goods.kind === 'steel' ? inEverySize(goods) : goods) : item.id;
}
