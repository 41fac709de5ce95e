import { useRef, useState } from 'react';
import { NO_CORRECTIONS, type Corrections, type Importer, type Preview } from '@/calculators/importing/types';
import { LIMITS } from '@/constants/limits';
import { inSlices } from '@/functions/steps';
import { REFUSALS } from '@/functions/table/refusals';
import type { Source } from '@/functions/table/types';
import { chooseBytes } from '@/services/readFile';
import { fail, ok, type Result } from '@/types/result';

type Importers = typeof import('@/calculators/importing');

export type ChooseImporter<Value> = (importers: Importers) => Importer<Value>;

interface Opened<Value> {
  name: string;
  importer: Importer<Value>;
  sources: Source[];
  corrections: Corrections;
  preview: Preview<Value>;
}

export interface Importing<Value> {
  /** The file that is being previewed. */
  opened?: Pick<Opened<Value>, 'name' | 'corrections' | 'preview'>;
  /** From 0 to 100 while a file is read or a correction is worked through. */
  percent?: number;
  /** Why the last file was refused. */
  error?: string;
  chooseFile: () => Promise<void>;
  readText: (text: string) => Promise<void>;
  correct: (change: (corrections: Corrections) => Corrections) => Promise<void>;
  /** Drops the file, and any work on it. */
  discard: () => void;
}

/** The library reads a file in one go, so the screen is given time to say so first. */
const PAINT_MS = 50;

/** The byte order mark says UTF-8. Rows from a spreadsheet are split at their tabs, however many commas they hold. */
const fileOfText = (text: string): Uint8Array =>
  new TextEncoder().encode(`\ufeff${text.includes('\t') ? 'sep=\t\n' : ''}${text}`);

async function open<Value>(
  choose: ChooseImporter<Value>,
  name: string,
  bytes: Uint8Array,
  onProgress: (share: number) => void,
): Promise<Result<Opened<Value>>> {
  const [importers] = await Promise.all([
    import('@/calculators/importing'),
    new Promise((painted) => setTimeout(painted, PAINT_MS)),
  ]);
  const importer = choose(importers);
  const read = await inSlices(importer.open(bytes), (share) => onProgress(share / 2));
  if (!read.ok) return read;
  const preview = await inSlices(importer.preview(read.value, NO_CORRECTIONS), (share) => onProgress(0.5 + share / 2));
  return ok({ name, importer, sources: read.value, corrections: NO_CORRECTIONS, preview });
}

/** Reads a file or pasted rows into a preview, and keeps that up with the user's corrections. It stores nothing. */
export function useImport<Value>(choose: ChooseImporter<Value>): Importing<Value> {
  const [opened, setOpened] = useState<Opened<Value>>();
  const [percent, setPercent] = useState<number>();
  const [error, setError] = useState<string>();
  const latest = useRef({ run: 0, corrections: NO_CORRECTIONS });

  /** Only the last work begun may show its outcome. */
  async function run(work: (onProgress: (share: number) => void) => Promise<Result<Opened<Value>>>): Promise<void> {
    const own = latest.current.run + 1;
    latest.current.run = own;
    const isLatest = (): boolean => latest.current.run === own;
    setError(undefined);
    setPercent(0);
    const done = await work((share) => isLatest() && setPercent(5 * Math.floor(share * 20))).catch(() =>
      fail(REFUSALS.unreadable),
    );
    if (!isLatest()) return;
    setPercent(undefined);
    setOpened(done.ok ? done.value : undefined);
    if (done.ok) latest.current.corrections = done.value.corrections;
    else setError(done.error);
  }

  return {
    opened,
    percent,
    error,
    async chooseFile() {
      const file = await chooseBytes(LIMITS.importBytes);
      if (file)
        await run(async (onProgress) =>
          file.ok ? open(choose, file.value.name, file.value.content, onProgress) : file,
        );
    },
    readText: (text) => run((onProgress) => open(choose, 'Pasted rows', fileOfText(text), onProgress)),
    async correct(change) {
      if (!opened) return;
      const corrections = change(latest.current.corrections);
      latest.current.corrections = corrections;
      await run(async (onProgress) =>
        ok({
          ...opened,
          corrections,
          preview: await inSlices(opened.importer.preview(opened.sources, corrections), onProgress),
        }),
      );
    },
    discard() {
      latest.current.run += 1;
      setOpened(undefined);
      setPercent(undefined);
    },
  };
}
