import { format } from 'date-fns/format';
import type { Backup, RestorePlan } from '@/types/backup';
import type { RecordKind, Unreadable } from '@/types/stored';

const NOUNS: Record<RecordKind, string> = {
  project: 'project',
  calculation: 'calculation',
  note: 'note',
  material: 'material',
  customCalc: 'custom calculator',
  draft: 'unsaved calculation',
  settings: 'settings',
};
const KINDS = Object.keys(NOUNS) as RecordKind[];
const NAMES_SHOWN = 3;

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

const listed = (things: string[]): string =>
  things.length > 1 ? `${things.slice(0, -1).join(', ')} and ${things.at(-1)}` : things.join('');

const byKind = (count: (kind: RecordKind) => number): string[] =>
  KINDS.filter(count).map((kind) => (kind === 'settings' ? 'your settings' : counted(count(kind), NOUNS[kind])));

function named(names: string[]): string {
  const rest = names.length - NAMES_SHOWN;
  return listed([...names.slice(0, NAMES_SHOWN).map((name) => `“${name}”`), ...(rest > 0 ? [`${rest} more`] : [])]);
}

export const whenMade = (timestamp: string): string => format(new Date(timestamp), 'd MMM yyyy, HH:mm');

/** What a file holds, and what restoring it would do. */
export function describeRestore(backup: Backup, plan: RestorePlan): string {
  const holds = [...byKind((kind) => plan.holds[kind]), ...(backup.logo ? ['your logo'] : [])];
  return [
    `Made ${whenMade(backup.createdAt)}. It holds ${listed(holds) || 'nothing that can be restored'}.`,
    plan.replaced.length > 0 && `Its newer copy replaces this phone’s: ${named(plan.replaced)}.`,
    plan.kept.length > 0 && `Newer on this phone, and kept: ${named(plan.kept)}.`,
    plan.leftOut > 0 && `${counted(plan.leftOut, 'item')} in it cannot be read and will be left out.`,
    plan.changes.length > 0 ? 'Nothing on this phone is deleted.' : 'There is nothing in it that this phone lacks.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function describeUnreadable(unreadable: Unreadable[]): string {
  const things = listed(byKind((kind) => unreadable.filter((each) => each.kind === kind).length));
  const has = (cause: Unreadable['cause']): boolean => unreadable.some((each) => each.cause === cause);
  return [
    `Could not read ${things}. The stored data is kept untouched and goes into your backups.`,
    has('newer') && 'Update the app to open what a newer version saved.',
    has('failedRead') && 'Restarting the app may help.',
    has('damaged') && 'Restoring an earlier backup can bring back a good copy.',
  ]
    .filter(Boolean)
    .join(' ');
}
