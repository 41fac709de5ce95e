import * as z from 'zod/mini';
import { calculationSchema } from './calculation';
import { customCalcSchema } from './customCalc';
import type { History } from './history';
import { materialSchema } from './material';
import { noteSchema } from './note';
import { projectSchema } from './project';
import { settingsSchema } from './settings';
import { draftSchema } from './work';

/** Raise it when an older app would misread a record, or drop what a user put in it. Later versions must still open this one. */
export const FORMAT_VERSION = 2;

/** Each kind of thing that is saved whole: a project holds its BOQ items, and a calculation its BBS bars. */
export const recordSchemas = {
  // Lazy, so that the start builds only the schemas of the kinds that it reads.
  settings: z.lazy(() => settingsSchema),
  material: z.lazy(() => materialSchema),
  customCalc: z.lazy(() => customCalcSchema),
  project: z.lazy(() => projectSchema),
  calculation: z.lazy(() => calculationSchema),
  note: z.lazy(() => noteSchema),
  draft: z.lazy(() => draftSchema),
};

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;

/** A record that is written without a history gets one from the repository. */
export type Stored<Kind extends RecordKind> = { kind: Kind; data: RecordOf<Kind>; history?: History };
export type StoredRecord = { [Kind in RecordKind]: Stored<Kind> }[RecordKind];

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

/** Names a record that is to be removed. A project goes only with all that is in it. */
export type Removal = [kind: Exclude<RecordKind, 'project'>, ...path: string[]];

/** A project with all that is saved in it. */
export interface WholeProject {
  project: RecordOf<'project'>;
  calculations: RecordOf<'calculation'>[];
  notes: RecordOf<'note'>[];
}

/** A record that is in the store but cannot be shown. */
export interface Unreadable {
  key: string;
  kind: RecordKind;
  /** The project that it is, or belongs to. */
  projectId?: string;
  cause: 'damaged' | 'newer' | 'failedRead';
}
