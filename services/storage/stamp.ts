import { isChanged } from '@/calculators/work/changed';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { choicesIn } from '@/functions/history/choices';
import { advance, join, newWriter, NO_EDITS } from '@/functions/history/edits';
import type { History } from '@/types/history';
import type { Settings } from '@/types/settings';
import type { Stored, StoredRecord } from '@/types/stored';
import { projectIdOf } from './keys';

/** What one write does to one key. Without `after`, the record is removed. */
export interface Step {
  key: string;
  before?: StoredRecord;
  after?: StoredRecord;
}

/** What the app notes in a record by itself. A change to it is no edit. */
export const BOOKKEEPING = { updatedAt: undefined, onTile: undefined, preferredAt: undefined };

const isEdit = ({ before, after }: Step): boolean =>
  isChanged({ ...after?.data, ...BOOKKEEPING }, { ...before?.data, ...BOOKKEEPING });

function settingsHistory(settings: Settings, before: Stored<'settings'> | undefined, writer: string): History {
  const [now, was] = [choicesIn(settings), choicesIn(before?.data ?? DEFAULT_SETTINGS)];
  const fields = { ...before?.history?.fields };
  for (const key in now) if (now[key] !== was[key]) fields[key] = advance(fields[key] ?? NO_EDITS, writer);
  return { ...NO_EDITS, fields };
}

interface Write {
  steps: Step[];
  /** The history of each draft that it removes or replaces, by id. */
  drafts: Map<string, History | undefined>;
}

function historyAfter(
  step: Step,
  { kind, data }: StoredRecord,
  { steps, drafts }: Write,
  writer: string,
): History | undefined {
  const history = step.before?.history ?? NO_EDITS;
  switch (kind) {
    case 'settings':
      return settingsHistory(data, step.before as Stored<'settings'> | undefined, writer);
    case 'project': {
      const edited = steps.some((each) => projectIdOf(each.key) === data.id && isEdit(each));
      return edited ? advance(history, writer) : history;
    }
    case 'calculation': {
      // It notes the drafts that were saved into it, so that an old backup does not bring them back.
      const draft = drafts.get(data.id);
      return draft ? join(history, draft) : step.before?.history;
    }
    case 'note':
      return undefined;
    default:
      return isEdit(step) ? advance(history, writer) : history;
  }
}

/** Counts each write's edits in the histories of its records. */
export class Stamper {
  /** By key. Writers are never stored, so even a store that was copied whole to another phone goes its own way. */
  private readonly writers = new Map<string, string>();

  /** A record that brings its own history, as from a file, keeps it. */
  stamp(steps: Step[]): Step[] {
    const drafts = new Map(
      steps.flatMap(({ before }) => (before?.kind === 'draft' ? [[before.data.id, before.history]] : [])),
    );
    return steps.map((step) => {
      const { key, before, after } = step;
      if (!before || after?.history) this.writers.delete(key);
      if (!after || after.history) return step;
      if (!this.writers.has(key)) this.writers.set(key, newWriter());
      return {
        ...step,
        after: { ...after, history: historyAfter(step, after, { steps, drafts }, this.writers.get(key)!) },
      };
    });
  }
}
