import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { readFields } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import { settingOf, settingsFields } from '@/calculators/records/settings';
import { phoneRegionUsesLetter } from '@/services/locale';
import { flushPending, writeSoon } from '@/stores/pending';
import { updateSettings, useSettings } from '@/stores/settings';
import type { Entry } from '@/types/measure';
import type { Settings } from '@/types/settings';
import { useBasis } from './useBasis';

interface Edit {
  entry: Entry;
  value?: string | number;
  written?: boolean;
}

interface SettingsForm {
  fields: Field[];
  reading: Reading;
  change: (key: string, entry: Entry) => void;
  /** Why the last write failed. The edits stay, and `retry` writes them again. */
  error?: string;
  retry: () => void;
}

const PENDING = 'settings';

/** The settings as a form that saves each valid change by itself. */
export function useSettingsForm(): SettingsForm {
  const settings = useSettings((store) => store.settings);
  const basis = useBasis();
  const [edits, setEdits] = useState<Record<string, Edit>>({});
  const [error, setError] = useState<string>();
  const unwritten = useRef<Record<string, Edit>>({});

  // A written edit keeps its text as typed, until the setting is changed from elsewhere, as by a restore.
  const shown = Object.entries(edits).filter(
    ([key, { written, value }]) => !written || settings[key as keyof Settings] === value,
  );
  const fields = settingsFields(settings);
  const reading = readFields(fields, Object.fromEntries(shown.map(([key, { entry }]) => [key, entry])), basis);

  async function write(): Promise<void> {
    const batch = Object.entries(unwritten.current).filter(([, { value }]) => value !== undefined);
    const saved = await updateSettings(Object.fromEntries(batch.map(([key, { value }]) => [key, value])));
    setError(saved.ok ? undefined : saved.error);
    if (!saved.ok) return;
    const done = batch.filter(([key, edit]) => unwritten.current[key] === edit);
    for (const [key] of done) delete unwritten.current[key];
    setEdits((now) => ({
      ...now,
      ...Object.fromEntries(done.map(([key, edit]) => [key, { ...edit, written: true }])),
    }));
  }

  function keep(key: string, entry: Entry): void {
    const field = fields.find((each) => each.key === key)!;
    const edit = { entry, value: settingOf(key, readFields([field], { [key]: entry }, basis)) };
    unwritten.current[key] = edit;
    setEdits((now) => ({ ...now, [key]: edit }));
  }

  function change(key: string, entry: Entry): void {
    keep(key, entry);
    // Neither says enough alone: feet are used with A4 in India, where many phones are set to the US.
    if (key === 'unitSystem' && entry.text === 'imperial' && phoneRegionUsesLetter()) keep('paper', { text: 'Letter' });
    writeSoon(PENDING, write);
    if (fields.some((field) => field.key === key && field.kind === 'choice')) void flushPending(PENDING);
  }

  // The next screen must not start work on the old settings.
  useFocusEffect(useCallback(() => () => void flushPending(PENDING), []));

  return { fields, reading, change, error, retry: () => void write() };
}
