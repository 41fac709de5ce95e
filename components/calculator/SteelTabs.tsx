import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Segments } from '@/components/common/Segments';
import { steady } from '@/components/common/steady';

const JOBS = [
  { value: 'barWeight', label: 'Weight' },
  { value: 'lapSpacing', label: 'Lap, spacing' },
  { value: 'schedule', label: 'Schedule' },
];

/** One tab for each steel job. Each keeps its own unfinished work. */
export const SteelTabs = steady(function SteelTabs({ current }: { current: string }): ReactElement {
  return (
    <Segments
      label="Steel"
      options={JOBS}
      value={current}
      onChange={(calculatorKey) => router.setParams({ calculatorKey })}
    />
  );
});
