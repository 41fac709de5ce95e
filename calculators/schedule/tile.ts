import type { OwnScreenCalculator } from '@/calculators/types';

export const SCHEDULE: OwnScreenCalculator = {
  key: 'schedule',
  title: 'Bar schedule',
  group: 'Steel',
  icon: 'list',
  tone: 'steel',
  keywords:
    'bbs bar bending schedule rebar reinforcement tmt shape code cut length stirrup link tonnage cutting plan lap',
  screen: 'schedule',
};
