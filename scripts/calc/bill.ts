import type { Handlers } from './job';

export const billJobs: Handlers = {};
