/** A refusal, worded for the user. `field` is the key of the input at fault, where there is one. */
export interface Failure {
  ok: false;
  error: string;
  field?: string;
}

export type Result<T> = { ok: true; value: T } | Failure;

export const ok = <T>(value: T): Result<T> => ({ ok: true, value });

export const fail = (error: string, field?: string): Failure => ({ ok: false, error, field });
