import { MEASURES } from '@/data/goods';
import { goodsName } from '@/functions/billing/goods';
import type { Material } from '@/types/material';

/** What a material says it is: "Cement, 50 kg", "Rebar above 12 mm". Empty where it does not say. */
export function goodsText({ goods, pack }: Material): string {
  if (!goods) return '';
  if (goods.measure) return `Work by ${MEASURES[goods.measure].label.toLowerCase()}`;
  const any =
    goods.kind === 'steel' && !goods.size ? 'any size' : goods.kind === 'readyMix' && !goods.grade && 'any grade';
  return [goodsName(goods), any, pack].filter(Boolean).join(', ');
}

export const pricesText = (material: Material): string =>
  material.goods ? `Goods: ${goodsText(material)}` : 'Goods not stated';
