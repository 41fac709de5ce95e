import * as z from 'zod/mini';
import type { RecordKind, Removal, StoredRecord } from './stored';

export const BACKUP_FORMAT = 'construction-estimator-backup';

/** What a backup file has in every version. */
export const backupHeadSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().check(z.gte(1)) });

/** Records are checked one by one, so that a damaged one costs only itself. */
export const backupFileSchema = z.object({
  createdAt: z.string().check(z.refine((text) => !isNaN(Date.parse(text)))),
  /** Set in the file of one shared project. */
  handover: z.optional(z.enum(['priced', 'unpriced'])),
  logo: z.optional(z.unknown()),
  records: z.array(z.unknown()),
  unreadable: z.optional(z.record(z.string(), z.unknown())),
});

export type Handover = z.infer<typeof backupFileSchema>['handover'];

/** A file's contents, checked and safe to store. Where its settings would name a logo's file, they hold its data URL. */
export interface Backup {
  createdAt: string;
  handover?: Handover;
  records: StoredRecord[];
  /** How many things in the file cannot be restored. */
  leftOut: number;
}

/** What a restore does with one thing in the file. `kept` is the phone's, which is the later. */
export interface Outcome {
  kind: RecordKind | 'mix';
  /** A setting goes by its key. */
  name: string;
  fate: 'added' | 'replaced' | 'twice' | 'kept';
  /** The name of the second copy. */
  copy?: string;
}

/** What restoring a file would do on this phone. The things that both have alike have no outcome. */
export interface RestorePlan {
  outcomes: Outcome[];
  changes: StoredRecord[];
  removals: Removal[];
  /** Where each of the file's projects is on the phone afterwards, and how many of its edits the file has. */
  projects: { id: string; edits: number }[];
}
