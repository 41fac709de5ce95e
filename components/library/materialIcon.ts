import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import type { GoodsKind, Material } from '@/types/material';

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

const OWN_LOOKS: Partial<Record<GoodsKind, Look>> = {
  sand: { icon: 'layers', tone: 'sand' },
  work: { icon: 'hammer', tone: 'steel' },
};

export const materialIcon = ({ goods, category }: Material): Look =>
  (goods && OWN_LOOKS[goods.kind]) ?? LOOKS[category];
