import { BASE } from './base';
import { MEMBRANE, MESH } from './sheets';
import type { Layer } from './types';

/** From the ground up. */
export const LAYERS: readonly Layer[] = [BASE, MEMBRANE, MESH];
