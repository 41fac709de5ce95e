import { useEffect, useState } from 'react';

const PAUSE_MS = 600;

/**
 * Holds a new message back until `text` has stopped changing, so that "0." on the way to 0.15 is not called an error.
 * A message goes away at once.
 */
export function useSettled(message: string | undefined, text: unknown, typing: boolean): string | undefined {
  const [shown, setShown] = useState(message);
  if (message !== shown && (message === undefined || shown !== undefined || !typing)) setShown(message);
  const waiting = message !== undefined && shown === undefined;
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setShown(message), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waiting, message, text]);
  return shown;
}
