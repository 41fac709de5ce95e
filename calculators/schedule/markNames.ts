/** A name as its series and its number: B07 is B and 07. */
export function splitName(name = ''): { series: string; digits: string } {
  const [, series = '', digits = ''] = /^(|.*\D)(\d{1,6})$/.exec(name.trim()) ?? [];
  return { series, digits };
}

/** The number that a name uses up. 07a uses up 07. */
export const numberIn = (name = ''): number => Number(/(?:^|\D)(\d{1,6})[a-z]?\s*$/i.exec(name)?.[1] ?? 0);
