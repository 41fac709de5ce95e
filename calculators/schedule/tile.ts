import type { OwnScreenCalculator } from '@/calculators/types';
import { findShape } from '@/data/shapeCodes';
import { sketchShape } from '@/functions/rebar/sketch';

export const SCHEDULE: OwnScreenCalculator = {
  key: 'schedule',
  title: 'Bar schedule',
  group: 'Steel',
  icon: 'list',
  tone: 'steel',
  keywords:
    'bbs bar bending schedule rebar reinforcement tmt shape code cut length stirrup link tonnage cutting plan lap',
  screen: 'job',
  thumbnail: () => sketchShape(findShape('52')!),
};
