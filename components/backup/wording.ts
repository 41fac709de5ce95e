import { format } from 'date-fns/format';
import { counted } from '@/functions/measure/format';
import type { RecordKind, Unreadable } from '@/types/stored';

export const NOUNS: Record<RecordKind, string> = {
  project: 'project',
  calculation: 'calculation',
  note: 'note',
  material: 'material',
  customCalc: 'custom calculator',
  draft: 'unsaved calculation',
  settings: 'settings',
};
const KINDS = Object.keys(NOUNS) as RecordKind[];

const listed = (things: string[]): string =>
  things.length > 1 ? `${things.slice(0, -1).join(', ')} and ${things.at(-1)}` : things.join('');

const byKind = (count: (kind: RecordKind) => number): string[] =>
  KINDS.filter(count).map((kind) => (kind === 'settings' ? 'your settings' : counted(count(kind), NOUNS[kind])));

export const whenMade = (timestamp: string): string => format(new Date(timestamp), 'd MMM yyyy, HH:mm');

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
