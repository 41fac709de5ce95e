import { useRef, useState } from 'react';
import { useStableCallback } from './useStableCallback';

/** Runs one task at a time. A task started while another runs is dropped, so a double tap does nothing twice. */
export function useBusy(): [busy: boolean, run: (task: () => Promise<unknown>) => void] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = useStableCallback((task: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void task().finally(() => {
      running.current = false;
      setBusy(false);
    });
  });
  return [busy, run];
}
