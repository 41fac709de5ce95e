const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** The one meaning of "changed": the two would not be stored alike. Parts that an edit left alone are not looked into. */
export function isChanged(now: unknown, before: unknown): boolean {
  if (now === before) return false;
  if (!isObject(now) || !isObject(before)) return true;
  for (const key in now) if (isChanged(now[key], before[key])) return true;
  for (const key in before) if (before[key] !== undefined && now[key] === undefined) return true;
  return false;
}
