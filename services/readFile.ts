import { fail, ok, type Result } from '@/types/result';
import { pickFile, type PickedFile } from './pickFile';

export interface ChosenFile<Content> {
  name: string;
  content: Content;
}

/** Undefined if the user picks no file. */
type Choosing<Content> = Promise<Result<ChosenFile<Content>> | undefined>;

async function choose<Content>(limit: number, read: (file: PickedFile) => Promise<Content>): Choosing<Content> {
  let file: PickedFile | undefined;
  try {
    file = await pickFile();
    if (!file) return undefined;
    // A video picked by mistake would not fit in memory.
    if (file.size > limit) return fail(`This file is too large: the limit is ${limit / 1e6} MB.`);
    return ok({ name: file.name, content: await read(file) });
  } catch {
    return fail('Could not open that file. Try again.');
  } finally {
    file?.release();
  }
}

/** Lets the user pick a file of up to `limit` bytes. A larger one is refused unread. */
export const chooseBytes = (limit: number): Choosing<Uint8Array> => choose(limit, (file) => file.bytes());

/** The same, read as UTF-8. */
export const chooseText = (limit: number): Choosing<string> => choose(limit, (file) => file.text());
