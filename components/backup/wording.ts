import { format } from 'date-fns/format';
import { counted } from '@/functions/measure/format';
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

const listed = (things: string[]): string =>
  things.length > 1 ? `${things.slice(0, -1).join(', ')} and ${things.at(-1)}` : things.join('');

const byKind = (count: (kind: RecordKind) => number): string[] =>
  KINDS.filter(count).map((kind) => (kind === 'settings' ? 'your settings' : counted(count(kind), NOUNS[kind])));

function named(names: string[]): string {
  const rest = names.length - NAMES_SHOWN;
  return listed([...names.slice(0, NAMES_SHOWN).map((name) => `“${name}”`), ...(rest > 0 ? [`${rest} more`] : [])]);
}

export const whenMade = (timestamp: string): string => format(new Date(timestamp), 'd MMM yyyy, HH:mm');

export const holdingsOf = (backup: Backup, plan: RestorePlan): string[] =>
  [...byKind((kind) => plan.holds[kind]), ...(backup.logo ? ['your logo'] : [])].map(
    (holding) => holding[0].toUpperCase() + holding.slice(1),
  );

export function cautionsOf({ replaced, setAside, leftOut }: RestorePlan): string[] {
  const copies = setAside.length > 0 ? ` This phone’s BOQ lines are kept in ${named(setAside)}.` : '';
  return [
    ...(replaced.length > 0 ? [`Its newer copy replaces ${named(replaced)}.${copies}`] : []),
    ...(leftOut > 0 ? [`${counted(leftOut, 'item')} in it cannot be read and will be left out.`] : []),
  ];
}

export function outlookOf({ changes, kept }: RestorePlan): string {
  const outlook = changes.length > 0 ? 'Your other work stays as it is.' : 'This phone has all of it already.';
  return kept.length > 0 ? `Newer on this phone, and kept: ${named(kept)}. ${outlook}` : outlook;
}

export function describeUnreadable(unreadable: Unreadable[]): string {
  const things = listed(byKind((kind) => unreadable.filter((each) => each.kind === kind).length));
  const has = (cause: Unreadable['cause']): boolean => unreadable.some((each) => each.cause === cause);
  return [
    `Could not read ${things}. The data is kept, and goes into your backups.`,
    has('newer') && 'Update the app to open what a newer version saved.',
    has('failedRead') && 'Restarting the app may help.',
    has('damaged') && 'An earlier backup may have a good copy.',
  ]
    .filter(Boolean)
    .join(' ');
}
