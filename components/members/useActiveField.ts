import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A browser blurs a field as the next control goes down. Its chips must stay until that comes up, or it moves from under the tap. */
const LINGER_MS = Platform.OS === 'web' ? 300 : 0;

/** The key of the field being edited, and the handler that follows it. */
export function useActiveField(): [string | undefined, (key: string | undefined) => void] {
  const [active, setActive] = useState<string>();
  const [left, setLeft] = useState(false);
  useEffect(() => {
    if (!left) return undefined;
    const timer = setTimeout(() => setActive(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [left]);
  const follow = (key: string | undefined): void => {
    setLeft(key === undefined);
    if (key) setActive(key);
  };
  return [active, follow];
}
