/** Now, but later than each of `previous`: an edit counts as newer work even if the phone's clock was set back. */
export const timestampAfter = (...previous: (string | undefined)[]): string =>
  new Date(Math.max(Date.now(), ...previous.map((time) => Date.parse(time ?? '') + 1 || 0))).toISOString();
