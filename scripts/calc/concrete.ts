import type { Handlers } from './job';

export const concreteJobs: Handlers = {};
