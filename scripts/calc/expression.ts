import type { Handlers } from './job';

export const expressionJobs: Handlers = {};
