import { SCHEDULE } from '@/calculators/schedule/tile';
import type { Calculator } from '@/calculators/types';
import { BAR_WEIGHT } from './barWeight';
import { LAP_SPACING } from './lapSpacing';

export const STEEL_CALCULATORS: Calculator[] = [BAR_WEIGHT, LAP_SPACING, SCHEDULE];
