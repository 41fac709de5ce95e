import type { ScheduleState } from '@/types/schedule';

export const EMPTY_SCHEDULE: ScheduleState = { kind: 'schedule', entries: {}, marks: [] };
