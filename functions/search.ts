/** The items that every word of `query` finds, in any order and case. A plural finds its singular. */
export function search<T>(items: readonly T[], query: string, textOf: (item: T) => string): T[] {
  const words = query
    .toLowerCase()
    .split(/[\s,]+/)
    .map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));
  return items.filter((item) => {
    const text = textOf(item).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
