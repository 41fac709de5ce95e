import { putItem } from '@/functions/billing/boq';
import { costOfLines } from '@/functions/billing/cost';
import { billCalculation as bill } from '@/functions/billing/follow';
import type { ItemFigures } from '@/functions/billing/items';
import type { Calculation } from '@/types/calculation';
import type { BoqItem, Project } from '@/types/project';
import type { Result } from '@/types/result';
import type { Billing } from '@/types/takeoff';
import { currentLibrary } from './materials';
import { changeProject, saveCalculation } from './projects';

/** @deprecated Use `costOfLines`. */
export const priceBilling = ({ lines }: Billing): BoqItem[] => costOfLines(lines, undefined, currentLibrary()).items;

/** @deprecated Pass the pure `billCalculation` to `saveCalculation`. */
export const billCalculation = (calculation: Calculation, { lines }: Billing): Promise<Result<Calculation>> =>
  saveCalculation(calculation, (project) => bill(project, { ...calculation, lines }, currentLibrary()));

export const saveItem = (projectId: string, id: string, item: ItemFigures): Promise<Result<Project>> =>
  changeProject(projectId, (project) => putItem(project, id, item));
