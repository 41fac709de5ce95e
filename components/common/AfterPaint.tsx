import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Updates its children one painted frame late. Drawings and detail stand in it, so that a key shows its main result first. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState(children);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => startTransition(() => setShown(children)))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [children]);
  return shown;
}
