import { useEffect, useState } from 'react';

const PAUSE_MS = 600;

/**
 * Holds a new message back until `text` has stopped changing, so that "0." on the way to 0.15 is not called an error.
 * A message goes away at once, and so does the wait when the messages come to be about another `subject`.
 */
export function useSettled(message: string | undefined, text?: string, subject?: string): string | undefined {
  const [shown, setShown] = useState({ message, subject });
  const waiting = message !== undefined && shown.message === undefined && subject === shown.subject;
  if (!waiting && (message !== shown.message || subject !== shown.subject)) setShown({ message, subject });
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setShown({ message, subject }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waiting, message, text, subject]);
  return waiting ? undefined : message;
}
