import type { Handlers } from './job';

export const barJobs: Handlers = {};
