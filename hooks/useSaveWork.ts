import { useState } from 'react';
import { newId } from '@/functions/newId';
import { successFeedback } from '@/services/haptics';
import { billCalculation } from '@/stores/billing';
import { createProject, openProject, saveCalculation } from '@/stores/projects';
import type { Calculation } from '@/types/calculation';
import type { BoqItem, Project } from '@/types/project';
import type { Result } from '@/types/result';
import type { Billing, Takeoff } from '@/types/takeoff';
import type { Work } from './useWork';

/** A calculator's work as it stood when Save was tapped. */
export interface Snapshot {
  work: Work;
  takeoff: Takeoff;
  /** The record that this work was last saved as, if it still exists. */
  earlier?: {
    calculation: Calculation;
    project: Project;
    /** Its lines in the project's BOQ. */
    items: BoqItem[];
    /** The inputs are no longer those that were saved. */
    differs: boolean;
  };
}

/** What was typed and what it was computed from. Which member or mark is open is no part of a job. */
const fingerprint = ({ state, basis }: Pick<Work, 'state' | 'basis'>): string =>
  JSON.stringify([
    { ...state, editing: undefined },
    basis.bagMass,
    basis.densities,
    basis.wastagePct,
    basis.unitSystem,
  ]);

export async function snapshotOf(work: Work, takeoff: Takeoff): Promise<Snapshot> {
  const { saved } = work;
  const opened = saved && (await openProject(saved.projectId));
  if (!saved || !opened?.ok || !opened.value.calculations.some(({ id }) => id === saved.id)) return { work, takeoff };
  const { project } = opened.value;
  const items = project.items.filter(({ calculationId }) => calculationId === saved.id);
  const differs = fingerprint(work) !== fingerprint(saved);
  return { work, takeoff, earlier: { calculation: saved, project, items, differs } };
}

/** Where the work goes: over its earlier record, into a project, or into a project still to be made. */
export type Destination = { to: 'earlier' } | { to: 'project'; id: string } | { to: 'new'; name: string };

interface Choices {
  title: string;
  ownTitle: boolean;
  billing?: Billing;
}

/** New inputs update the lines that are in the BOQ, and do not bring back one that the user deleted. */
function withoutDeleted(billing: Billing, { calculation, items, differs }: NonNullable<Snapshot['earlier']>): Billing {
  if (!differs || items.length === 0) return billing;
  const isDeleted = (key: string): boolean =>
    Boolean(calculation.billedKeys?.includes(key)) && !items.some(({ source }) => source?.key === key);
  return { ...billing, lines: billing.lines.filter(({ key }) => !isDeleted(key)) };
}

/** Stores a snapshot. Its ids are made once, so trying again after a failure never makes a second record. */
export function useSaveWork({
  work,
  takeoff,
  earlier,
}: Snapshot): (destination: Destination, choices: Choices) => Promise<Result<Calculation>> {
  const [fresh] = useState(() => ({ id: newId(), projectId: newId() }));

  return async (destination, { title, ownTitle, billing }) => {
    if (destination.to === 'new') {
      const created = await createProject({ id: fresh.projectId, name: destination.name });
      if (!created.ok) return created;
    }
    const now = new Date().toISOString();
    const over = destination.to === 'earlier' ? earlier : undefined;
    const { id, projectId, createdAt } = over?.calculation ?? {
      id: fresh.id,
      projectId: destination.to === 'project' ? destination.id : fresh.projectId,
      createdAt: now,
    };
    const { calculatorKey, state, basis } = work;
    const { summary, inputs, outputs } = takeoff;
    const bars = takeoff.bars?.map((bar) => ({ ...bar, calculationId: id }));
    const record = {
      id,
      projectId,
      calculatorKey,
      title,
      ownTitle,
      summary,
      inputs,
      outputs,
      state,
      basis,
      bars,
      billedKeys: billing?.lines.map(({ key }) => key) ?? over?.calculation.billedKeys,
      createdAt,
      updatedAt: now,
    };
    const saved = await (billing
      ? billCalculation(record, over ? withoutDeleted(billing, over) : billing)
      : saveCalculation(record));
    if (saved.ok) {
      work.markSaved(saved.value);
      successFeedback();
    }
    return saved;
  };
}
