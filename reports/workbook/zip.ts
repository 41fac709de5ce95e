import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Pausing } from '@/functions/steps';

/** One time on every part, so that the same files are the same bytes. */
const TIME = new Date(2000, 0, 1);

const BYTES_A_STEP = 16_384;

/** Packs texts by their paths, a little at a time. */
export function* zipOf(files: readonly (readonly [path: string, text: string])[]): Pausing<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, text] of files) {
    const part = Object.assign(new ZipDeflate(path, { level: 1 }), { mtime: TIME });
    zip.add(part);
    const bytes = strToU8(text);
    for (let at = 0; at < bytes.length; at += BYTES_A_STEP) {
      part.push(bytes.subarray(at, at + BYTES_A_STEP), at + BYTES_A_STEP >= bytes.length);
      yield;
    }
  }
  zip.end();

  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  chunks.reduce((at, chunk) => (whole.set(chunk, at), at + chunk.length), 0);
  return whole;
}
