import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { deriveSource, type Source } from '@/stores/source';

/** Draws the component at every change. */
export const useSource = <T>({ subscribe, get }: Source<T>): T => useSyncExternalStore(subscribe, get);

/** Draws the component only when the part changes or, if it is an object or a list, one of its own values does. */
export function useSourcePart<T, P>(source: Source<T>, select: (value: T) => P): P {
  const part = deriveSource(source, useShallow(select));
  return useSyncExternalStore(source.subscribe, part.get);
}
