// The records that releases 1.0 and 1.1 wrote. Where a schema is borrowed, today's still takes all that theirs did.
import * as z from 'zod/mini';
import { hasDates } from '@/services/storage/checks';
import { calculationSchema } from '@/types/calculation';
import { customCalcSchema } from '@/types/customCalc';
import { formStateSchema } from '@/types/form';
import { materialSchema } from '@/types/material';
import { entriesSchema, unitSystemSchema } from '@/types/measure';
import { noteSchema } from '@/types/note';
import { SHAPE_KEYS } from '@/types/pour';
import { boqItemSchema, projectSchema } from '@/types/project';
import { markSchema } from '@/types/schedule';
import { settingsSchema } from '@/types/settings';
import type { RecordKind } from '@/types/stored';
import { tapeStateSchema } from '@/types/tape';

const [system, text] = [z.optional(unitSystemSchema), z.optional(z.string())];

const pourSchema = z.object({
  kind: z.literal('pour'),
  system,
  /** A void is among them, with the role `void`. */
  members: z
    .array(z.object({ id: z.string(), shape: z.enum(SHAPE_KEYS), entries: entriesSchema }))
    .check(z.minLength(1)),
  entries: entriesSchema,
});
export type OldPour = z.infer<typeof pourSchema>;

const scheduleSchema = z.object({
  kind: z.literal('schedule'),
  system,
  entries: entriesSchema,
  /** Each names its member. */
  marks: z.array(markSchema),
  /** The mark that was open in the editor. */
  editing: z.optional(markSchema),
});
export type OldSchedule = z.infer<typeof scheduleSchema>;

const state = z.discriminatedUnion('kind', [formStateSchema, pourSchema, scheduleSchema, tapeStateSchema]);
export type OldState = z.infer<typeof state>;

const itemSchema = z.extend(boqItemSchema, { billingKey: text, density: z.optional(z.number().check(z.positive())) });

const SCHEMAS = {
  settings: z.extend(settingsSchema, { lastMaterials: z.record(z.string(), z.string()) }),
  material: materialSchema,
  customCalc: customCalcSchema,
  project: z.extend(z.omit(projectSchema, { currency: true, items: true }), { items: z.array(itemSchema) }),
  calculation: z.extend(z.omit(calculationSchema, { state: true, defaults: true, lines: true, measures: true }), {
    state,
    /** The keys of the lines that it last offered to the BOQ. */
    billedKeys: z.optional(z.array(z.string())),
  }),
  note: noteSchema,
  /** Its id is its calculator's key, or `saved:` and the id of the calculation that it edits. */
  draft: z.object({ id: z.string(), state }),
};

export type Old<Kind extends RecordKind> = z.infer<(typeof SCHEMAS)[Kind]>;

export function checkedOld<Kind extends RecordKind>(kind: Kind, data: unknown): Old<Kind> | undefined {
  const parsed = SCHEMAS[kind].safeParse(data).data;
  return parsed && hasDates(parsed) ? (parsed as Old<Kind>) : undefined;
}
