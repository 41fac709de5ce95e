import type { ScheduleState } from '@/types/schedule';

export const EMPTY_SCHEDULE = { kind: 'schedule', entries: {}, marks: [] } as ScheduleState;
