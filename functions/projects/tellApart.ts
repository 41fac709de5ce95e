import type { ProjectSummary } from '@/types/summary';

/** Of projects that have one name, the first made keeps it in lists, and the others are numbered after it. */
export function tellApart(summaries: readonly ProjectSummary[]): ProjectSummary[] {
  const [names, met] = [new Set(summaries.map(({ name }) => name)), new Set<string>()];
  const order = ({ createdAt, id }: ProjectSummary): string => createdAt + id;
  return [...summaries]
    .sort((a, b) => (order(a) < order(b) ? -1 : 1))
    .map((summary) => {
      const isFirst = !met.has(summary.name);
      met.add(summary.name);
      if (isFirst) return summary;
      let number = 2;
      while (names.has(`${summary.name} (${number})`)) number++;
      const name = `${summary.name} (${number})`;
      names.add(name);
      return { ...summary, name };
    });
}
