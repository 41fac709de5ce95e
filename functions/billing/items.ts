import { roundTo } from '@/functions/measure/rounding';
import type { Goods } from '@/types/material';
import type { BoqItem, Price } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { goodsName, goodsOfLine } from './goods';
import { packedUnit } from './priceUnit';
import { figuresAt, isRepacked, QUANTITY_DECIMALS, quantityIn, type Figures } from './pricing';
import { billedAs } from './weighing';

/** A BOQ item apart from its place in a project. */
export type ItemFigures = Omit<BoqItem, 'id' | 'projectId' | 'sortOrder'>;

/** A typed rate of 0 is a price: the client supplies those goods. */
export const isUnpriced = ({ rate, price }: Pick<BoqItem, 'rate' | 'price'>): boolean => rate === 0 && !price;

export const priceOf = ({ price, rate, unit }: ItemFigures): Price | undefined =>
  price ?? (rate > 0 ? { rate, unit } : undefined);

/** The goods whose rate a line shares. A freely typed line has none, nor has one that its calculator priced. */
export function goodsOf({ source, measure, goods, description }: ItemFigures): Goods | undefined {
  if (measure) return { kind: 'work', measure, name: goods?.name ?? description };
  if (!source) return goods;
  return source.rate === undefined ? goodsOfLine(source) : undefined;
}

/** What the line asks for: its calculation's quantity, unless the user typed one. */
export function needOf(item: ItemFigures): MaterialLine {
  const { source, goods, description } = item;
  if (source && !item.typed) return source;
  const typed = item.typed ?? { quantity: item.quantity, unit: item.unit, pack: item.price?.pack };
  const { mass, length, area } = packedUnit(typed).holds;
  const kind = goods?.kind === 'steel' ? 'steel' : 'other';
  const line = source ?? { key: '', kind, description, size: goods?.size, density: item.price?.density };
  return { ...line, quantity: typed.quantity, unit: typed.unit, kgEach: mass, metresEach: length, m2Each: area };
}

function describe(item: ItemFigures, price?: Price): string {
  const { source } = item;
  if (!source || item.ownDescription || item.measure) return item.description;
  if (!price || !isRepacked(source, price)) return source.description;
  // "Premix concrete, 80 lb bag" would contradict a unit of 60 lb bags, as a roll's sides would one of other rolls.
  return source.m2Each ? goodsName(goodsOfLine(source)) : source.description.replace(/, [^,]+ bag$/, '');
}

function withFigures(item: ItemFigures, figures: Figures, price?: Price): ItemFigures {
  const { quantity, unit } = needOf(item);
  // A typed quantity keeps all of its decimals.
  const asTyped = (item.typed || !item.source) && figures.unit === unit && { quantity };
  return {
    ...item,
    ...figures,
    quantity: billedAs(item, figures.quantity, figures.unit),
    ...asTyped,
    price,
    materialId: price?.material?.id,
    description: describe(item, price),
  };
}

/** The line at a price and in its unit, or undefined where its quantity does not convert. */
export function withPrice<Item extends ItemFigures>(item: Item, price: Price): Item | undefined {
  const figures = figuresAt(needOf(item), price);
  return figures && { ...item, ...withFigures(item, figures, price) };
}

/** The line with no price, in `unit` if its quantity converts to that. */
export function withoutPrice<Item extends ItemFigures>(item: Item, unit = item.unit): Item {
  const need = needOf(item);
  const quantity = quantityIn(need, { unit });
  const figures =
    quantity === undefined
      ? { quantity: roundTo(need.quantity, QUANTITY_DECIMALS), unit: need.unit }
      : { quantity, unit };
  return { ...item, ...withFigures(item, { ...figures, rate: 0 }) };
}
