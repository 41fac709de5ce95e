import { GOODS } from '@/data/goods';
import { GOODS_WORDS, type GoodsWords } from '@/data/goodsWords';
import type { Goods, GoodsKind, Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import { readUnit, statedSize } from './priceUnit';
import { barSizesIn, sidesIn } from './sizes';
import { countAlike, spellUnit } from './unitNames';

type Understood = Pick<Material, 'goods' | 'pack'>;

const SIZE_READERS: Partial<Record<GoodsKind, (text: string) => unknown>> = {
  steel: barSizesIn,
  brick: sidesIn,
  block: sidesIn,
  tile: sidesIn,
};

export const hasSizes = (kind: GoodsKind): boolean => kind in SIZE_READERS;

export const isSizeOf = (kind: GoodsKind, text: string): boolean => SIZE_READERS[kind]?.(text) !== undefined;

/** Takes out the words, grade and pack that these goods are known by. What is left must be their size, or nothing. */
function readAs({ kind, noun, words, grade, pack }: GoodsWords, name: string): Understood | undefined {
  if (name.search(noun) < 0) return undefined;
  const goods: Goods = { kind };
  let rest = name;
  const [graded] = grade?.exec(rest) ?? [];
  if (graded) [goods.grade, rest] = [graded, rest.replace(graded, ' ')];
  const stated = pack && statedSize(rest);
  const packed = stated && stated.holds[pack.holds] ? stated.text : undefined;
  if (stated && packed) {
    const [before, after] = [rest.slice(0, stated.at), rest.slice(stated.at + packed.length)];
    rest = `${before.replace(/(\bx|×) ?$/i, '')} ${after}`.replace(pack.words, ' ');
  }
  const size = rest
    .replace(noun, ' ')
    .replace(words, ' ')
    .replace(/[():]|\s\.(?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,./–-]+|[ ,./–-]+$/g, '');
  if (size && !isSizeOf(kind, size)) return undefined;
  return { goods: size ? { ...goods, size } : goods, ...(packed && { pack: packed }) };
}

/**
 * The goods and pack that a material's name states. One word that is not known for those goods, and it states nothing:
 * "Cement 25 kg" is cement, and "Carriage for cement" is not.
 */
export function readName(name: string, unit: string): Understood {
  const text = name.replace(/\s+/g, ' ').replace(/(\d)[ -]?gal(lon)?s?\b/i, '$1 US gal');
  const readings = GOODS_WORDS.flatMap((words) => readAs(words, text) ?? []);
  if (readings.length < 2) return readings[0] ?? {};
  // Bagged and trucked concrete go by each other's names. Their units tell them apart.
  const { noun, holds } = readUnit(unit);
  const kind = holds.volume ? 'readyMix' : holds.mass || countAlike(noun ?? '', 'bag') ? 'premix' : 'other';
  return readings.find(({ goods }) => goods?.kind === kind) ?? {};
}

/** A material with all that its name states, as the editor would fill it in. `system` settles a bare ton. */
export function understandMaterial<Typed extends Pick<Material, 'name' | 'unit' | 'category'>>(
  material: Typed,
  system: UnitSystem,
): Typed & Understood {
  const unit = spellUnit(material.unit, system);
  const understood = readName(material.name, unit);
  const usual = understood.goods && GOODS[understood.goods.kind].category;
  return { ...material, ...understood, unit, category: (material.category === 'other' && usual) || material.category };
}
