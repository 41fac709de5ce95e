import { layOut, type Layout } from '@/calculators/importing/layout';
import { checkSize, openTable } from '@/calculators/importing/open';
import type { Corrections, Importer, Preview, PreviewRow, RowWords } from '@/calculators/importing/types';
import { barTitle, markTitle } from '@/calculators/schedule/describe';
import { checkRoom } from '@/calculators/schedule/editMarks';
import type { ListedMark } from '@/calculators/schedule/listMark';
import { lastNumber } from '@/calculators/schedule/numbering';
import { readSchedule, totalStated, totalSteel } from '@/calculators/schedule/readSchedule';
import type { MemberSteel } from '@/calculators/schedule/readSteel';
import { scheduleRules } from '@/calculators/schedule/rules';
import { showLength, showWeight } from '@/calculators/schedule/show';
import { sumBySize } from '@/calculators/schedule/subtotals';
import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/functions/measure/arithmetic';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Steps } from '@/functions/steps';
import { quoted } from '@/functions/table/cells';
import { factsAbove } from '@/functions/table/findTables';
import type { Source } from '@/functions/table/types';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { addImport, type Imported, type ScheduleImport } from './add';
import { bvbsSource, isBvbs } from './bvbsSource';
import { checkRowTotals, checkWeights } from './checks';
import { SCHEDULE_TABLE } from './columns';
import { describeJoins, type Joins } from './joins';
import { barRows, readMembers, type FileMember } from './members';
import { assumeSettings } from './settings';
import { assumeUnits } from './units';

function markRow(
  { row, remarks }: FileMember['marks'][number],
  listed: ListedMark,
  source: Source,
  basis: Basis,
): PreviewRow {
  const { name, whole, differs, flags, read } = listed;
  const given = row.cells.mark;
  const all = [
    ...remarks,
    given !== undefined &&
      String(given) !== name &&
      `Its mark ${quoted(given)} is ${String(given).length > name.length ? 'too long' : 'taken'}`,
    source.remarks?.get(row.at)?.text,
    // In BVBS every bent bar differs, which one notice says.
    differs && !source.bvbs && flags[0],
    read.doubts[0]?.text,
  ].filter(Boolean);
  return {
    at: row.at,
    remark: all.length ? all.map((text) => String(text).replace(/\.$/, '')).join('. ') : undefined,
    words: () => ({
      title: markTitle(name),
      detail: whole && `${formatNumber(whole.count, basis.decimalMark)} × ${whole.size.id} · ${barTitle(whole.spec)}`,
      value: whole && showLength(whole.cutLength, basis),
    }),
  };
}

function foundRows(
  members: readonly FileMember[],
  listed: readonly MemberSteel[],
  joins: Joins,
  source: Source,
  basis: Basis,
): PreviewRow[] {
  return members.flatMap(({ name, count = 1, heading, first, marks }, at): PreviewRow[] => {
    const rows = marks.map((mark, place) => markRow(mark, listed[at].marks[place], source, basis));
    const words = (): RowWords => ({ title: count > 1 ? `${name} × ${count}` : name, detail: joins.details[at] });
    const cells = [{ role: 'heading', label: 'Member', text: name }];
    return first && name ? [{ at: first.at, heading: true, named: !heading, cells, words }, ...rows] : rows;
  });
}

/** Each of the file's members as the schedule lists it, without any other marks that it stands among. */
function listImported({ job, appended }: Imported, basis: Basis): MemberSteel[] {
  const byId = new Map(readSchedule(job, basis).members.map((member) => [member.id, member]));
  return appended.map(({ memberId, marks: own }) => {
    const member = byId.get(memberId)!;
    if (member.marks.length === own.length) return member;
    const start = member.marks.findIndex(({ id }) => id === own[0].id);
    const marks = member.marks.slice(start, start + own.length);
    const bySize = sumBySize(marks.flatMap(({ bars }) => bars));
    return { ...member, marks, bySize, kg: sumOf(bySize, ({ kg }) => kg) };
  });
}

function findMissingColumn({ labelOf, rows }: Layout<string>): string | undefined {
  const lacks = (...roles: string[]): boolean => roles.every((role) => labelOf(role) === undefined);
  if (!rows.some(({ place }) => place === 'body')) return undefined;
  if (lacks('each', 'total')) return 'No column holds the number of bars. Choose it among the columns.';
  return lacks('length', 'stated', 'totalLength', 'A')
    ? 'No column holds the length. Choose it among the columns.'
    : undefined;
}

function* preview(
  sources: readonly Source[],
  corrections: Corrections,
  job: JobState,
  basis: Basis,
): Steps<Preview<ScheduleImport>> {
  const layout = layOut(sources, SCHEDULE_TABLE, corrections);
  const { source } = layout.table;
  const nothing = { found: [], stats: [], notices: [], action: 'Add marks' };
  const bars = barRows(layout.rows);
  // Far past the limit, no row need be read to know it.
  const crowded = bars.length > 2 * LIMITS.scheduleMarks && checkRoom(job, bars.length);
  if (crowded)
    return layout.finish({ ...nothing, problem: `The table has ${counted(bars.length, 'row')}. ${crowded.error}` });

  const units = assumeUnits(layout, bars);
  const facts = factsAbove(layout.table);
  const { settings, notices } = assumeSettings(layout, facts, job, basis, bars, units);
  const rules = scheduleRules({ ...job, steel: { ...job.steel, ...settings } }, basis);
  const members = yield* readMembers(layout, bars, units, rules, {
    fillDown: !facts.has('method'),
    lastNumber: lastNumber(job),
  });
  const marks = members.flatMap((member) => member.marks);
  if (marks.length === 0) {
    const problem = findMissingColumn(layout) ?? layout.explainNone('a bar');
    return layout.finish({ ...nothing, problem });
  }

  const value = {
    settings,
    members: members.map(({ name, count, marks: own }) => ({ name, count, marks: own.map(({ entries }) => entries) })),
  };
  const added = addImport(value, job, basis);
  if (!added.ok)
    return layout.finish({ ...nothing, problem: `The table has ${counted(marks.length, 'mark')}. ${added.error}` });
  yield 1;
  const listed = listImported(added.value, basis);
  const joins = describeJoins(members, added.value.appended, job, basis);
  const { netKg } = totalSteel(listed, rules);
  const stated = totalStated(listed);
  const wrongTotals = checkRowTotals(marks, units, rules);
  const bare = marks.filter(({ entries }) => entries.code.text === 'none').length;
  const some = (count: number, noun: string, one: string, many: string): string[] =>
    count ? [`${counted(count, noun, basis.decimalMark)} ${count === 1 ? one : many}`] : [];
  return layout.finish({
    value,
    action: `Add ${counted(marks.length, 'mark', basis.decimalMark)}`,
    found: foundRows(members, listed, joins, source, rules.basis),
    stats: [
      { label: 'Marks', text: formatNumber(marks.length, basis.decimalMark) },
      {
        label: 'Bars',
        text: formatNumber(
          marks.reduce((sum, mark) => sum + mark.members * mark.each, 0),
          basis.decimalMark,
        ),
      },
      {
        label: 'Weight',
        text: showWeight(netKg, rules.basis),
        note: stated?.differing ? `File: ${showWeight(stated.kg, rules.basis)}` : undefined,
      },
    ],
    notices: [
      ...notices,
      ...joins.notices,
      ...(source.bvbs && stated?.differing
        ? ['BVBS states the plain sum of a bar’s legs, so bent marks will be flagged as longer than they are cut.']
        : some(stated?.differing ?? 0, 'stated length', 'differs from ours.', 'differ from ours.')),
      ...some(wrongTotals, 'row total', 'is not its count × length.', 'are not their count × length.'),
      ...checkWeights(layout, marks, units, rules),
      ...some(
        bare,
        'mark',
        'has only a length: it is cut and billed, but not drawn.',
        'have only a length: they are cut and billed, but not drawn.',
      ),
    ],
  });
}

export const scheduleImporter = (job: JobState, basis: Basis): Importer<ScheduleImport> => ({
  *open(bytes) {
    const refused = checkSize(bytes);
    if (refused) return refused;
    return isBvbs(bytes) ? yield* bvbsSource(bytes, scheduleRules(job, basis)) : openTable(bytes, SCHEDULE_TABLE.rules);
  },
  preview: (sources, corrections) => preview(sources, corrections, job, basis),
});
