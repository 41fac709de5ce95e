import type { Result } from '@/types/result';

/** Answers one kind of job. Jobs are the caller's own JSON, so each handler declares the shape that it expects. */
export type Handler = (job: never) => Result<object>;

export type Handlers = Record<string, Handler>;
