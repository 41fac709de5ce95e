export const MESSAGES = {
  saveFailed: 'Could not save – try again',
  reportFailed: 'Could not create report – try again',
} as const;
