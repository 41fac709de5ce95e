import { choicesIn, mixKey } from '@/functions/history/choices';
import { countEdits, includes, join, NO_EDITS, startFrom } from '@/functions/history/edits';
import { freeSuffix, withSuffix } from '@/functions/history/names';
import type { Outcome } from '@/types/backup';
import type { Edits } from '@/types/history';
import { CHOICE_KEYS, type Alternative, type Settings } from '@/types/settings';
import type { Stored } from '@/types/stored';

type Value = string | number | undefined;

interface Side {
  value: Value;
  edits: Edits;
}

const isBlank = (value: Value): boolean => value === undefined || value === '';

/** What becomes of the file's value for one setting. Undefined if it has nothing to give. */
function fateOf(ours: Side, theirs: Side, isNewPhone: boolean): Outcome['fate'] | undefined {
  if (ours.value === theirs.value) return undefined;
  const [ahead, behind] = [includes(theirs.edits, ours.edits), includes(ours.edits, theirs.edits)];
  const taken = isBlank(ours.value) ? 'added' : 'replaced';
  if (ahead && !behind) return taken;
  // Each has only what its region gave it.
  if (countEdits(theirs.edits) === 0) return ahead && isNewPhone ? taken : undefined;
  if (behind && !ahead) return 'kept';
  if (isBlank(theirs.value)) return undefined;
  return isBlank(ours.value) ? 'added' : 'twice';
}

/**
 * Each setting and each saved mix is settled by itself. Where both sides changed a setting, the phone's stands and the
 * file's waits as an alternative. The app's bookkeeping is no change, and the phone keeps its own.
 */
export function mergeSettings(
  phone: Stored<'settings'>,
  file: Stored<'settings'>,
  isNewPhone: boolean,
): { merged: Stored<'settings'>; outcomes: Outcome[] } {
  const [ours, theirs] = [choicesIn(phone.data), choicesIn(file.data)];
  const fields = { ...phone.history?.fields };
  const outcomes: Outcome[] = [];
  function settle(key: string): Outcome['fate'] | undefined {
    const [own, edits] = [fields[key] ?? NO_EDITS, file.history?.fields?.[key] ?? NO_EDITS];
    const fate = fateOf({ value: ours[key], edits: own }, { value: theirs[key], edits }, isNewPhone);
    const agreed = fate === 'added' || fate === 'replaced' || ours[key] === theirs[key];
    if (agreed && countEdits(edits) > 0) fields[key] = join(own, edits);
    return fate;
  }

  let settings: Settings = phone.data;
  const offered: Alternative[] = [];
  for (const key of CHOICE_KEYS) {
    const [fate, value] = [settle(key), file.data[key]];
    if (fate === 'twice') offered.push({ key, value: value! });
    else if (fate) outcomes.push({ kind: 'settings', name: key, fate });
    if (fate === 'added' || fate === 'replaced') settings = { ...settings, [key]: value };
  }
  const alternatives = (settings.alternatives ?? []).filter(({ key, value }) => settings[key] !== value);
  for (const { key, value } of [...offered, ...(file.data.alternatives ?? [])]) {
    if (settings[key] === value || alternatives.some((one) => one.key === key && one.value === value)) continue;
    alternatives.push({ key, value });
    outcomes.push({ kind: 'settings', name: key, fate: 'twice' });
  }

  const mixes = new Map(settings.savedMixes.map(({ name, ratio }) => [name, ratio]));
  for (const { name, ratio } of file.data.savedMixes) {
    const settled = settle(mixKey(name));
    const fate = ours[mixKey(name)] === undefined ? 'added' : settled;
    const copy = withSuffix(name, freeSuffix(name, 'from backup', new Set(mixes.keys())));
    if (fate === 'twice' || (fate === 'added' && mixes.has(name))) {
      if ([...mixes].some(([other, its]) => its === ratio && other.startsWith(name))) continue;
      mixes.set(copy, ratio);
      fields[mixKey(copy)] = startFrom([copy, ratio]);
      outcomes.push({ kind: 'mix', name, fate: 'twice', copy });
    } else if (fate) {
      if (fate !== 'kept') mixes.set(name, ratio);
      outcomes.push({ kind: 'mix', name, fate });
    }
  }

  const data = {
    ...settings,
    alternatives: alternatives.length > 0 ? alternatives : undefined,
    savedMixes: [...mixes].map(([name, ratio]) => ({ name, ratio })),
    remembered: { ...file.data.remembered, ...settings.remembered },
    offerUsUnits: settings.offerUsUnits && file.data.offerUsUnits,
  };
  return { merged: { kind: 'settings', data, history: { ...NO_EDITS, fields } }, outcomes };
}
