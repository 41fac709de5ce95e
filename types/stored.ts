import * as z from 'zod/mini';
import { calculationSchema } from './calculation';
import { customCalcSchema } from './customCalc';
import { materialSchema } from './material';
import { noteSchema } from './note';
import { projectSchema } from './project';
import { settingsSchema } from './settings';
import { draftSchema } from './work';

/** Raise it when an older app would misread a record, or drop what a user put in it. Later versions must still open this one. */
export const FORMAT_VERSION = 1;

/** Each kind of thing that is saved whole: a project holds its BOQ items, and a calculation its BBS bars. */
export const recordSchemas = {
  settings: settingsSchema,
  material: materialSchema,
  customCalc: customCalcSchema,
  project: projectSchema,
  calculation: calculationSchema,
  note: noteSchema,
  draft: draftSchema,
};

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;
export type StoredRecord = { [Kind in RecordKind]: { kind: Kind; data: RecordOf<Kind> } }[RecordKind];

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

/** A record that is in the store but cannot be shown. */
export interface Unreadable {
  key: string;
  kind: RecordKind;
  /** The project that it is, or belongs to. */
  projectId?: string;
  cause: 'damaged' | 'newer' | 'failedRead';
}
