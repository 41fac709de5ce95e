/** A second tap this soon and this near is half of a double tap. The middles of two controls are 48 points apart or more. */
export const DOUBLE_TAP = { ms: 300, points: 24 } as const;

/** Longer than the gap between two digits of one number. */
export const TYPING_PAUSE_MS = 350;
