import type { Handlers } from './job';

export const memberJobs: Handlers = {};
