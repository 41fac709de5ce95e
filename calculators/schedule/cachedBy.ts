function areSame(some: unknown[], others: unknown[]): boolean {
  if (some === others) return true;
  if (some.length !== others.length) return false;
  for (let at = 0; at < some.length; at++) if (some[at] !== others[at]) return false;
  return true;
}

/** Keeps an answer for as long as its subject lives and the values that `dependsOn` picks stay the same. */
export function cachedBy<Subject extends object, Rest extends unknown[], Answer>(
  find: (subject: Subject, ...rest: Rest) => Answer,
  dependsOn: (...rest: NoInfer<Rest>) => unknown[],
): typeof find {
  const answers = new WeakMap<Subject, { values: unknown[]; answer: Answer }>();
  // A schedule's marks are asked about one after another, with the same rules.
  let last: { rest: Rest; values: unknown[] } | undefined;
  return (subject, ...rest) => {
    if (!last || !areSame(last.rest, rest)) last = { rest, values: dependsOn(...rest) };
    const { values } = last;
    const known = answers.get(subject);
    if (known && areSame(known.values, values)) return known.answer;
    const answer = find(subject, ...rest);
    answers.set(subject, { values, answer });
    return answer;
  };
}
