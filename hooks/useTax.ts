import { useEffect, useState } from 'react';
import { readFields } from '@/calculators/fields/read';
import { TAX } from '@/calculators/records/project';
import { typedText } from '@/functions/measure/format';
import { cancelPending, flushPending, writeSoon } from '@/stores/pending';
import { changeProject } from '@/stores/projects';
import type { Project } from '@/types/project';
import { useBasis } from './useBasis';

export interface Tax {
  text: string;
  /** As typed, ahead of the store; the stored rate while the text cannot be read. */
  pct: number;
  error?: string;
  type: (text: string) => void;
}

/** A project's tax rate as a field. It is saved once typing pauses, or the screen is left. */
export function useTax({ id, taxPct }: Project, onFailure: (message: string) => void): Tax {
  const basis = useBasis();
  const [text, setText] = useState(() => typedText(taxPct, basis.decimalMark));
  const key = `tax:${id}`;
  useEffect(() => () => void flushPending(key), [key]);

  const read = (typed: string): { pct?: number; error?: string } => {
    const { values, fields } = readFields([TAX], { [TAX.key]: { text: typed } }, basis);
    return { pct: values[TAX.key], error: fields[TAX.key].error };
  };
  const type = (typed: string): void => {
    setText(typed);
    const { pct } = read(typed);
    if (pct === undefined) return cancelPending(key);
    writeSoon(key, async () => {
      const saved = await changeProject(id, (project) => ({ ...project, taxPct: pct }));
      if (!saved.ok) onFailure(saved.error);
    });
  };
  const { pct = taxPct, error } = read(text);
  return { text, pct, error, type };
}
