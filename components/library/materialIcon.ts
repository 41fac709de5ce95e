import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import { isOfKind } from '@/functions/billing/materialFit';
import type { Material } from '@/types/material';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<Material['category'], Look> = {
  cement: { icon: 'cube', tone: 'brand' },
  aggregate: { icon: 'diamond', tone: 'gravel' },
  steel: { icon: 'barbell', tone: 'steel' },
  masonry: { icon: 'square', tone: 'brick' },
  finish: { icon: 'brush', tone: 'sand' },
  other: { icon: 'pricetag', tone: 'brand' },
};

export const materialIcon = (material: Material): Look =>
  isOfKind(material, 'sand') ? { icon: 'layers', tone: 'sand' } : LOOKS[material.category];
