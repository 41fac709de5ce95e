/** Now, but always later than `previous`: an edit counts as newer work even if the phone's clock was set back. */
export const timestampAfter = (previous?: string): string =>
  new Date(Math.max(Date.now(), Date.parse(previous ?? '') + 1 || 0)).toISOString();
