import type { Calculator } from '@/calculators/types';

export const PLAIN_CALCULATORS: Calculator[] = [];
