import type { Calculator } from '@/calculators/types';

export const STEEL_CALCULATORS: Calculator[] = [];
