import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { findProblem, readFields } from '@/calculators/fields/read';
import type { Reading } from '@/calculators/fields/types';
import { QUOTE_FIELDS, quoteEntries, quoteSettings } from '@/calculators/records/quote';
import { cancelPending, writeSoon } from '@/stores/pending';
import { changeProject } from '@/stores/projects';
import type { Basis } from '@/types/basis';
import type { Entries, Entry } from '@/types/measure';
import type { Project } from '@/types/project';
import { useBasis } from './useBasis';
import { useStableCallback } from './useStableCallback';

export interface QuoteForm {
  reading: Reading;
  /** The project with all that is typed and readable, ahead of the store. */
  project: Project;
  /** The first field's error. Nothing may be exported or issued while there is one. */
  problem?: string;
  change: (key: string, entry: Entry) => void;
}

const read = (project: Project, edits: Entries, basis: Basis): Reading =>
  readFields(QUOTE_FIELDS, { ...quoteEntries(project, basis.decimalMark), ...edits }, basis);

function withEdits(project: Project, edits: Entries, basis: Basis): Project {
  const { fields } = read(project, edits, basis);
  const readable = Object.entries(edits).filter(([key]) => !fields[key].error);
  if (readable.length === 0) return project;
  return { ...project, ...quoteSettings(read(project, Object.fromEntries(readable), basis)) };
}

/** A project's tax, markup, discount and client's copy as one form. It is saved once typing pauses, or the screen is left. */
export function useQuoteForm(stored: Project, onFailure: (message: string) => void): QuoteForm {
  const basis = useBasis();
  const [edits, setEdits] = useState<Entries>({});
  const unwritten = useRef<Entries>({});
  const reading = read(stored, edits, basis);
  const { problem } = findProblem(QUOTE_FIELDS, reading);
  const pending = `quote:${stored.id}`;

  async function write(): Promise<boolean> {
    const batch = unwritten.current;
    if (Object.keys(batch).length === 0) return true;
    const saved = await changeProject(stored.id, (project) => withEdits(project, batch, basis));
    if (!saved.ok) onFailure(saved.error);
    else if (unwritten.current === batch) unwritten.current = {};
    return saved.ok;
  }

  function change(key: string, entry: Entry): void {
    unwritten.current = { ...unwritten.current, [key]: entry };
    setEdits((now) => ({ ...now, [key]: entry }));
    writeSoon(pending, write);
  }

  // Away from this screen the project can be replaced, as by a restore, so no edit outlives a visit.
  const leave = useStableCallback(async () => {
    cancelPending(pending);
    if (problem) onFailure(`Not saved. ${problem}`);
    if (await write()) setEdits({});
  });
  useFocusEffect(useCallback(() => () => void leave(), [leave]));

  return { reading, project: withEdits(stored, edits, basis), problem, change };
}
