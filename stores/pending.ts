const DELAY_MS = 500;

const waiting = new Map<string, { write: () => unknown; timer: ReturnType<typeof setTimeout> }>();

/** Runs `write` once typing pauses, or at once if the app goes to the background. A later call with this key replaces it. */
export function writeSoon(key: string, write: () => unknown): void {
  cancelPending(key);
  waiting.set(key, { write, timer: setTimeout(() => void flushPending(key), DELAY_MS) });
}

export function cancelPending(key: string): void {
  clearTimeout(waiting.get(key)?.timer);
  waiting.delete(key);
}

/** Runs this key's waiting write now, or every waiting write. */
export async function flushPending(key?: string): Promise<void> {
  const writes = (key === undefined ? [...waiting.keys()] : [key]).map((each) => {
    const write = waiting.get(each)?.write;
    cancelPending(each);
    return write?.();
  });
  await Promise.all(writes);
}
