const HALF = 36 ** 5;

const digits = (hash: number): string => ((hash >>> 0) % HALF).toString(36).padStart(5, '0');

/** Ten letters and digits that stand for a text. It tells texts apart, and guards no secret. */
export function fingerprint(text: string): string {
  let [first, second] = [0x811c9dc5, 0x9e3779b9];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x85ebca6b);
    second ^= second >>> 13;
  }
  return digits(first) + digits(second);
}
