/** A value that changes, for `hooks/useSource.ts` to follow. `get` gives the same object until it does change. */
export interface Source<T> {
  get: () => T;
  subscribe: (onChange: () => void) => () => void;
}

type Watched = Pick<Source<unknown>, 'subscribe'>;

/** A value that is read from these stores. */
export const sourceOn = <T>(stores: readonly Watched[], get: () => T): Source<T> => ({
  get,
  subscribe(onChange) {
    const stops = stores.map((store) => store.subscribe(onChange));
    return () => stops.forEach((stop) => stop());
  },
});

export const fixedSource = <T>(value: T): Source<T> => sourceOn([], () => value);

/** Works something out once for each value of a source, however many ask. */
export function deriveSource<T, D>(source: Source<T>, derive: (value: T) => D): Source<D> {
  let last: { value: T; derived: D } | undefined;
  return sourceOn([source], () => {
    const value = source.get();
    if (!last || last.value !== value) last = { value, derived: derive(value) };
    return last.derived;
  });
}
