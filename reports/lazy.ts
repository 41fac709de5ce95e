import type { Lazy } from './types';

export const made = <T extends object>(lazy: Lazy<T>): T => (typeof lazy === 'function' ? lazy() : lazy);
