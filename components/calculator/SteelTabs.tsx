import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Segments } from '@/components/common/Segments';

const JOBS = [
  { value: 'barWeight', label: 'Weight' },
  { value: 'lapSpacing', label: 'Lap, spacing' },
  { value: 'schedule', label: 'Schedule' },
];

/** One tab for each steel job. Each keeps its own unfinished work. */
export function SteelTabs({ current }: { current: string }): ReactElement {
  return (
    <Segments
      label="Steel"
      options={JOBS}
      value={current}
      onChange={(calculatorKey) => router.setParams({ calculatorKey })}
    />
  );
}
