import * as z from 'zod/mini';
import type { RecordKind, StoredRecord } from './stored';

export const BACKUP_FORMAT = 'construction-estimator-backup';

/** What a backup file has in every version. */
export const backupHeadSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().check(z.gte(1)) });

/** Records are checked one by one, so that a damaged one costs only itself. */
export const backupFileSchema = z.object({
  createdAt: z.string().check(z.refine((text) => !isNaN(Date.parse(text)))),
  logo: z.optional(z.unknown()),
  records: z.array(z.unknown()),
  unreadable: z.optional(z.record(z.string(), z.unknown())),
});

/** A file's contents, checked and safe to store. */
export interface Backup {
  createdAt: string;
  /** A PNG as a data URL. */
  logo?: string;
  records: StoredRecord[];
  /** How many things in the file cannot be restored. */
  leftOut: number;
}

/** What restoring a file would do on this phone. */
export interface RestorePlan {
  holds: Record<RecordKind, number>;
  /** The records to write. */
  changes: StoredRecord[];
  /** Whether the settings among them take the file's logo. */
  takesLogo: boolean;
  /** The names of the things of which the file has the newer copy. */
  replaced: string[];
  /** The names of the new projects that keep the BOQ lines which a newer copy would lose. */
  setAside: string[];
  /** The names of the things of which the phone has the newer copy. */
  kept: string[];
  leftOut: number;
}
