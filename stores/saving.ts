import { finishCuttingPlan } from '@/calculators/cutting/turns';
import { choicesToRemember } from '@/calculators/work/defaults';
import { describeEffect, withCalculation, type Intent } from '@/calculators/work/intent';
import { ownBasis, takeoffOf } from '@/calculators/work/kinds';
import { billingFor, copyOf, NO_PLAN, recordOf } from '@/calculators/work/record';
import { checkQuantities } from '@/functions/billing/boq';
import { newId } from '@/functions/newId';
import { timestampAfter } from '@/functions/timestamp';
import { phoneDecimalMark } from '@/services/locale';
import { repository } from '@/services/storage';
import type { Calculation, Inputs } from '@/types/calculation';
import { fail, ok, type Result } from '@/types/result';
import type { Takeoff } from '@/types/takeoff';
import { dropDraft, renameDraft } from './drafts';
import { currentLibrary } from './materials';
import { changeCalculation, newProject, openProject, saveCalculation } from './projects';
import { inTurn } from './queue';
import { updateSettings, useSettings } from './settings';

/** Work as it stood when Save or Add to BOQ was tapped, with what the user chose in the sheet. */
export interface Saving {
  work: Inputs & { id: string; saved?: Calculation };
  takeoff: Takeoff;
  intent: Intent;
  /** The user's own. */
  title?: string;
  billingKey?: string;
}

/** Over its own record, into a project as a new calculation, or into a project still to be made. */
export type Destination = { to: 'saved' } | { to: 'project'; id: string } | { to: 'new'; name: string };

/** Steel that may be billed as bars to buy waits here for its cutting plan. */
export async function prepareSaving(work: Saving['work'], takeoff: Takeoff, intent: Intent): Promise<Result<Saving>> {
  if (intent === 'boq' && takeoff.billings.every(({ lines }) => lines.length === 0))
    return fail('This result has no material to add to a BOQ');
  const { state, saved } = work;
  const billingKey = saved?.billingKey;
  const mayCut = state.kind === 'job' && takeoff.bars?.length && (intent === 'boq' || billingKey === 'stock');
  const plan = mayCut ? await finishCuttingPlan(state, ownBasis(work)) : undefined;
  const planned = plan?.ok ? takeoffOf(work, plan.value) : ok(takeoff);
  return planned.ok ? ok({ work, takeoff: planned.value, intent, billingKey }) : planned;
}

function placeOf({ id, saved }: Saving['work'], destination: Destination): Pick<Calculation, 'id' | 'projectId'> {
  if (destination.to === 'saved' && saved) return { id, projectId: saved.projectId };
  return { id: saved ? newId() : id, projectId: destination.to === 'project' ? destination.id : newId() };
}

/** What saving there would do to that project's total, in words. */
export async function previewSaving(saving: Saving, destination: Destination): Promise<string | undefined> {
  const { work, takeoff, intent, billingKey } = saving;
  const { id, projectId } = placeOf(work, destination);
  const stored = await inTurn(() => repository.get('project', projectId));
  const billing = billingFor(takeoff, billingKey);
  if (!stored.ok || !billing) return undefined;
  const before = stored.value ?? newProject({ name: '' }, useSettings.getState().settings);
  const calculation = { id, lines: billing.lines, measures: takeoff.measures ?? {} };
  const after = withCalculation(before, calculation, intent, currentLibrary());
  return describeEffect(before, after, id, phoneDecimalMark());
}

const write = (calculation: Calculation, intent: Intent, created?: { name: string }): Promise<Result<Calculation>> =>
  saveCalculation(calculation, (project) => withCalculation(project, calculation, intent, currentLibrary()), created);

export async function saveWork(saving: Saving, destination: Destination): Promise<Result<Calculation>> {
  const { work, takeoff, intent, title, billingKey } = saving;
  const billing = billingFor(takeoff, billingKey);
  if (!billing) return fail(NO_PLAN);
  const error = checkQuantities(billing.lines);
  if (error) return fail(error);
  const createdAt = (destination.to === 'saved' && work.saved?.createdAt) || timestampAfter();
  const record = recordOf(work, takeoff, billing, { ...placeOf(work, destination), title, billingKey, createdAt });
  const written = await write(record, intent, destination.to === 'new' ? destination : undefined);
  if (!written.ok) return written;

  await openProject(record.projectId);
  await dropDraft(work.id);
  // Only a start for the next work, so a failure here does not undo the save.
  const chosen = choicesToRemember(work, work.saved);
  if (Object.keys(chosen).length > 0)
    await updateSettings(({ remembered }) => ({ remembered: { ...remembered, ...chosen } }));
  return written;
}

export async function renameCalculation({ projectId, id }: Calculation, title: string): Promise<Result<Calculation>> {
  const renamed = await changeCalculation(projectId, id, (calculation) => ({ ...calculation, title, ownTitle: true }));
  if (renamed.ok) await renameDraft(id, title);
  return renamed;
}

/** The copy stands in the same project. It has no BOQ lines until it is added to the BOQ. */
export const duplicateCalculation = (calculation: Calculation, title: string): Promise<Result<Calculation>> =>
  write(copyOf(calculation, newId(), title, timestampAfter()), 'save');
