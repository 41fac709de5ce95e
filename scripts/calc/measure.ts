import type { Handlers } from './job';

export const measureJobs: Handlers = {};
