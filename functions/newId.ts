import { nanoid } from 'nanoid/non-secure';

/** An id that is unique across phones, so that a restored backup never collides with local work. */
export const newId = (): string => nanoid(16);
