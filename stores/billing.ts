import { mergeLines, putItem, checkQuantities } from '@/functions/billing/boq';
import type { ItemFigures } from '@/functions/billing/items';
import { outputKey, priceLines, type BilledLine } from '@/functions/billing/pricing';
import type { Calculation } from '@/types/calculation';
import type { Project } from '@/types/project';
import { fail, type Result } from '@/types/result';
import type { Billing } from '@/types/takeoff';
import { useMaterials } from './materials';
import { changeProject, saveCalculation } from './projects';
import { updateSettings, useSettings } from './settings';

/** A billing's lines at the library's present prices. */
export function priceBilling({ lines }: Billing): BilledLine[] {
  const { lastMaterials, unitSystem } = useSettings.getState().settings;
  return priceLines(lines, useMaterials.getState().materials, lastMaterials, unitSystem);
}

/** Only a convenience for the next bill, so a failure here does not undo or delay this one. */
function rememberMaterials(lines: readonly ItemFigures[]): void {
  const known = useSettings.getState().settings.lastMaterials;
  const used = lines.flatMap(({ source, materialId }) =>
    source && materialId && known[outputKey(source)] !== materialId ? [[outputKey(source), materialId]] : [],
  );
  if (used.length === 0) return;
  void updateSettings(({ lastMaterials }) => ({ lastMaterials: { ...lastMaterials, ...Object.fromEntries(used) } }));
}

/** Saves a calculation and brings its lines into the project's BOQ: both, or neither. */
export async function billCalculation(calculation: Calculation, billing: Billing): Promise<Result<Calculation>> {
  const lines = priceBilling(billing);
  const refusal = checkQuantities(lines);
  if (refusal) return fail(refusal);
  const origin = { calculationId: calculation.id, billingKey: billing.key };
  const { unitSystem } = useSettings.getState().settings;
  const saved = await saveCalculation(calculation, (project) => mergeLines(project, origin, lines, unitSystem));
  if (saved.ok) rememberMaterials(lines);
  return saved;
}

/** Saves one line. A material that was newly chosen for it prices that output from now on. */
export async function saveItem(projectId: string, id: string, item: ItemFigures): Promise<Result<Project>> {
  let chosen = false;
  const saved = await changeProject(projectId, (project) => {
    chosen = project.items.find((each) => each.id === id)?.materialId !== item.materialId;
    return putItem(project, id, item);
  });
  if (saved.ok && chosen) rememberMaterials([item]);
  return saved;
}
