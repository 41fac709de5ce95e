/** A description makes its fields anew at each keystroke, so a field is compared by what it says. */
export function sameProps<P extends { field: object }>(before: P, after: P): boolean {
  return (Object.keys(after) as (keyof P)[]).every(
    (name) =>
      before[name] === after[name] ||
      (name === 'field' && JSON.stringify(before.field) === JSON.stringify(after.field)),
  );
}
