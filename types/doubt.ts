/** A reason to think that a result is not what the user meant. `S` is the typed state that its cure changes. */
export interface Doubt<S> {
  /** A few words for the pinned result: "Check thickness". */
  caution: string;
  /** The whole reason, with the field that it is about. */
  text: string;
  /** What was probably meant. Its label is the value alone: "150 mm". */
  cure?: { label: string; apply(state: S): S };
}

/** A part's doubt as a doubt of the whole. `change` changes that part, and `where` names it. */
export const liftDoubt = <Part, Whole>(
  { caution, text, cure }: Doubt<Part>,
  change: (whole: Whole, apply: (part: Part) => Part) => Whole,
  where?: string,
): Doubt<Whole> => ({
  caution,
  text: where ? `${where} – ${text}` : text,
  cure: cure && { label: cure.label, apply: (whole) => change(whole, cure.apply) },
});
