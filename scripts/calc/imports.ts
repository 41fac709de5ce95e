import { readFileSync } from 'node:fs';
import { FRESH_BASIS } from '@/calculators/basis';
import { priceImporter, scheduleImporter } from '@/calculators/importing';
import { addImport } from '@/calculators/importing/schedule/add';
import { NO_CORRECTIONS, type Importer, type Preview } from '@/calculators/importing/types';
import { freshJob } from '@/calculators/job/freshJob';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { sumOf } from '@/functions/measure/arithmetic';
import { settle } from '@/functions/measure/rounding';
import { finished } from '@/functions/steps';
import { fail, ok, type Result } from '@/types/result';
import type { Handlers } from './job';
import { entriesOf } from './schedule';

/** A preview accepted as it opens, with the rows that it leaves out. */
function accept<Value>(importer: Importer<Value>, file: string): Result<{ value: Value; leftOut: string[] }> {
  const opened = finished(importer.open(readFileSync(file)));
  if (!opened.ok) return opened;
  const { value, problem, leftOut }: Preview<Value> = finished(importer.preview(opened.value, NO_CORRECTIONS));
  return value ? ok({ value, leftOut: leftOut.map(({ at, remark }) => `Row ${at + 1}: ${remark}`) }) : fail(problem!);
}

export const importJobs: Handlers = {
  importSchedule({ file, method }: { file: string; method?: string }) {
    const job = { ...freshJob(SCHEDULE.key), steel: entriesOf({ method }) };
    const accepted = accept(scheduleImporter(job, FRESH_BASIS), file);
    if (!accepted.ok) return accepted;
    const added = addImport(accepted.value.value, job, FRESH_BASIS);
    if (!added.ok) return added;
    const { members, totals } = readSchedule(added.value.job, FRESH_BASIS);
    const marks = members.flatMap((member) => member.marks);
    return ok({
      marks: marks.length,
      pieces: sumOf(marks, ({ whole }) => whole?.count ?? 0),
      statedM: settle(sumOf(marks, ({ whole }) => (whole?.count ?? 0) * (whole?.stated ?? 0))),
      kg: settle(totals?.netKg ?? 0),
      differ: marks.filter(({ differs }) => differs).map(({ name }) => name),
      members: members.map(({ name }) => name),
      leftOut: accepted.value.leftOut,
    });
  },
  importPrices({ file }: { file: string }) {
    const accepted = accept(priceImporter(BUILT_IN_MATERIALS, FRESH_BASIS), file);
    if (!accepted.ok) return accepted;
    const { value, leftOut } = accepted.value;
    const names = value.map(({ name, unit }) => `${name} / ${unit}`);
    return ok({ prices: value.map(({ unitPrice }) => unitPrice), names, leftOut });
  },
};
