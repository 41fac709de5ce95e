// A schedule that has no steel yet takes the settings of its first file.
import { readFields } from '@/calculators/fields/read';
import type { Layout, TableRow } from '@/calculators/importing/layout';
import { readMark } from '@/calculators/schedule/readMark';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { scheduleRules } from '@/calculators/schedule/rules';
import { METHOD_NAMES, settingFields } from '@/calculators/schedule/settingFields';
import { NO_SHAPE } from '@/data/shapeCodes';
import { GRAIN } from '@/functions/rebar/grain';
import type { Method } from '@/functions/rebar/types';
import { labelKey } from '@/functions/table/cells';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { Entries } from '@/types/measure';
import { readRow } from './readRow';
import type { FileUnits } from './units';

const METHODS = Object.keys(METHOD_NAMES) as Method[];

/** Methods are compared on this many rows. */
const SAMPLE_ROWS = 24;

/** The settings that the app's own sheet states above its table. */
function statedSettings(facts: ReadonlyMap<string, string>, basis: Basis): Entries {
  const [name, rounded] = facts.get('method')?.split(', rounded up to ') ?? [];
  const method = METHODS.find((one) => METHOD_NAMES[one] === name);
  if (!method) return {};
  const entries: Entries = {
    method: { text: method },
    step: { text: rounded ?? facts.get('rounded up to') ?? 'None' },
  };
  const fields = settingFields(entries, basis.unitSystem);
  for (const { key, label } of fields) {
    const text = facts.get(labelKey(label));
    const [, figure, unit] = /^(\d+) (m|ft)$/.exec(text ?? '') ?? [];
    if (text && key !== 'method') entries[key] = key === 'stock' && unit ? { text: figure, unit } : { text };
  }
  const read = readFields(fields, entries, basis).fields;
  return Object.fromEntries(Object.entries(entries).filter(([key]) => read[key] && !read[key].error));
}

/** BS 8666 where most of the file's lengths are exactly its, and more of them than are the present method's. */
function closestMethod(job: JobState, basis: Basis, rows: readonly TableRow<string>[], units: FileUnits): Method {
  const present = scheduleRules(job, basis).method;
  const sample = rows.filter(({ cells }) => cells.A).slice(0, SAMPLE_ROWS);
  const agreeing = (method: Method): number => {
    const rules = scheduleRules({ ...job, steel: { ...job.steel, method: { text: method } } }, basis);
    return sample.filter((row) => {
      const read = readRow(row, units, rules, '1');
      if (!read.ok || read.value.entries.code.text === NO_SHAPE.code) return false;
      return Math.abs(readMark(read.value.entries, rules).cut!.length - (read.value.length ?? 0)) < GRAIN.metric;
    }).length;
  };
  const byBs = agreeing('bs8666');
  return byBs * 2 > sample.length && byBs > agreeing(present) ? 'bs8666' : present;
}

export function assumeSettings(
  { assume, table }: Layout<string>,
  facts: ReadonlyMap<string, string>,
  job: JobState,
  basis: Basis,
  rows: readonly TableRow<string>[],
  units: FileUnits,
): { settings: Entries; notices: string[] } {
  const present = scheduleRules(job, basis).method;
  const stated = statedSettings(facts, basis);
  const written = stated.method?.text as Method | undefined;
  if (job.members.some(hasSteel)) {
    const other = written && written !== present;
    const notice = `The file was cut by ${METHOD_NAMES[written!]}. This schedule keeps its own method, ${METHOD_NAMES[present]}.`;
    return { settings: {}, notices: other ? [notice] : [] };
  }
  const notices = written ? ['The schedule also takes the settings that stand above the file’s table.'] : [];
  if (units.letters.length === 0) return { settings: stated, notices };
  const guess = written ?? (job.steel.method || table.source.bvbs ? present : closestMethod(job, basis, rows, units));
  const method = assume<Method>({
    key: 'method',
    label: 'Method',
    options: METHODS.map((value) => ({ value, label: METHOD_NAMES[value] })),
    guess,
    why:
      written || guess === present
        ? undefined
        : 'The file’s lengths agree with it best. It becomes the schedule’s method.',
  })!;
  return { settings: method === present && !written ? {} : { ...stated, method: { text: method } }, notices };
}
