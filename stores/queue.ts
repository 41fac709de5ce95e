import { MESSAGES } from '@/constants/messages';
import { repository } from '@/services/storage';
import { limitBrokenBy } from '@/services/storage/limits';
import { fail, ok, type Result } from '@/types/result';
import type { StoredRecord } from '@/types/stored';
import { reportUnreadable } from './unreadable';

/** Thrown by a task to end it with its own message. */
export class Refusal extends Error {}

let last: Promise<unknown> = Promise.resolve();

/** The one queue for the repository: a task starts when the last has ended, so overlapping saves see each other. */
export function inTurn<T>(task: () => Promise<T>, failure: string = MESSAGES.saveFailed): Promise<Result<T>> {
  const result = last
    .then(task)
    .then(ok, (error: unknown) => fail(error instanceof Refusal ? error.message : failure))
    .finally(reportUnreadable);
  last = result;
  return result;
}

/** Ends the task if one of the records is past a limit. */
export function withinLimits(...records: StoredRecord[]): StoredRecord[] {
  const broken = records.map(limitBrokenBy).find(Boolean);
  if (broken) throw new Refusal(broken);
  return records;
}

/** Saves all of the records or none. Call it within a turn. */
export const save = async (...records: StoredRecord[]): Promise<void> => repository.put(withinLimits(...records));
