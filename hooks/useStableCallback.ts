import { useCallback, useInsertionEffect, useRef } from 'react';

/** One function for the component's life that calls the latest `callback`, so that memoised children stay as they are. */
export function useStableCallback<A extends unknown[], R>(callback: (...args: A) => R): (...args: A) => R {
  const latest = useRef(callback);
  useInsertionEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: A) => latest.current(...args), []);
}
