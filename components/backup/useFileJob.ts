import { useState } from 'react';
import { useBusy } from '@/hooks/useBusy';
import type { Progress } from '@/stores/progress';
import type { Result } from '@/types/result';

export interface FileJob {
  progress?: { label: string; share: number };
  /** Why the last job failed. */
  error?: string;
  /** A job that the user cancels gives nothing. */
  run<T>(label: string, job: (on: Progress) => Promise<Result<T> | undefined>, done?: (value: T) => void): void;
}

/** Writes or reads one file at a time, and tells how far it is. */
export function useFileJob(): FileJob {
  const [progress, setProgress] = useState<FileJob['progress']>();
  const [error, setError] = useState<string>();
  const [, runAlone] = useBusy();
  const run: FileJob['run'] = (label, job, done) =>
    runAlone(async () => {
      setError(undefined);
      const result = await job((share) => setProgress({ label, share }));
      setProgress(undefined);
      if (result?.ok) done?.(result.value);
      else setError(result?.error);
    });
  return { progress, error, run };
}
