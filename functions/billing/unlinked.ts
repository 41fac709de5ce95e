import type { BoqItem } from '@/types/project';

/** A line that no longer follows its calculation, as if it had been typed. */
export const unlinked = (item: BoqItem): BoqItem => ({ ...item, calculationId: undefined, billingKey: undefined });
