import type { Column } from './types';

/** A column of figures. */
export const right = (label: string): Column => ({ label, align: 'right' });
