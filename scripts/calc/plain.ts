import type { Handlers } from './job';

export const plainJobs: Handlers = {};
