import { counted } from '@/functions/measure/format';
import type { Outcome } from '@/types/backup';
import type { ChoiceKey } from '@/types/settings';
import { NOUNS } from './wording';

export const SETTING_NAMES: Record<ChoiceKey, string> = {
  unitSystem: 'Unit system',
  currency: 'Currency symbol',
  wastagePct: 'Wastage',
  lapMultiplier: 'Lap length',
  bagMass: 'Cement bag',
  companyName: 'Company name',
  logoPath: 'Logo',
  contactLines: 'Contact lines',
  footer: 'Footer',
  paper: 'Paper size',
};

const FATES: Record<Outcome['fate'], string> = {
  twice: 'Changed on both sides: kept twice',
  replaced: 'Changed only in the file: replaced',
  added: 'Added',
  kept: 'Changed only on this phone: stays',
};

const MOST_NAMED = 8;

function lineFor(kind: Outcome['kind'], outcomes: Outcome[]): string {
  if (kind === 'settings') {
    const names = [...new Set(outcomes.map(({ name }) => SETTING_NAMES[name as ChoiceKey]))].join(', ');
    return `Settings: ${names}${outcomes[0].fate === 'twice' ? '. You choose between the two afterwards.' : ''}`;
  }
  const names = outcomes
    .slice(0, MOST_NAMED)
    .map(({ name, copy }) => `“${name || 'Untitled'}”${copy ? `, with the file’s as “${copy}”` : ''}`);
  const rest = outcomes.length - names.length;
  const things = kind === 'mix' ? 'Saved mixes' : counted(outcomes.length, NOUNS[kind]);
  return `${things}: ${names.join(outcomes[0].copy ? '; ' : ', ')}${rest > 0 ? ` and ${rest} more` : ''}`;
}

/** What a restore would do, under a heading for each fate, with a line for each kind of thing. */
export function describeOutcomes(outcomes: Outcome[]): { fate: Outcome['fate']; title: string; lines: string[] }[] {
  return (Object.keys(FATES) as Outcome['fate'][]).flatMap((fate) => {
    const all = outcomes.filter((outcome) => outcome.fate === fate);
    const lines = [...new Set(all.map(({ kind }) => kind))].map((kind) =>
      lineFor(
        kind,
        all.filter((outcome) => outcome.kind === kind),
      ),
    );
    return lines.length > 0 ? [{ fate, title: FATES[fate], lines }] : [];
  });
}
