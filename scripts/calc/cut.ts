import type { Handlers } from './job';

export const cutJobs: Handlers = {};
