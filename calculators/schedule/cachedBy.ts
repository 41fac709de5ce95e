function areSame(some: unknown[], others: unknown[]): boolean {
  for (let at = 0; at < some.length; at++) if (some[at] !== others[at]) return false;
  return true;
}

/** Keeps an answer for as long as its subject lives and the values that `dependsOn` picks stay the same. */
export function cachedBy<Subject extends object, Rest extends unknown[], Answer>(
  find: (subject: Subject, ...rest: Rest) => Answer,
  dependsOn: (...rest: NoInfer<Rest>) => unknown[],
): typeof find {
  const answers = new WeakMap<Subject, { values: unknown[]; answer: Answer }>();
  return (subject, ...rest) => {
    const values = dependsOn(...rest);
    const known = answers.get(subject);
    if (known && areSame(known.values, values)) return known.answer;
    const answer = find(subject, ...rest);
    answers.set(subject, { values, answer });
    return answer;
  };
}
