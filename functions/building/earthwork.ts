import { plusPercent } from '@/functions/measure/arithmetic';

/** What soil in the ground swells to once it is dug. */
export const looseSoil = (bankM3: number, bulkingPct: number): number => plusPercent(bankM3, bulkingPct);

/** The loose fill that fills a space once it is rammed. */
export const fillToBring = (spaceM3: number, compactionPct: number): number => spaceM3 / (1 - compactionPct / 100);
