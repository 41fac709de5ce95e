import type { Calculator } from '@/calculators/types';

export const CONCRETE_CALCULATORS: Calculator[] = [];
