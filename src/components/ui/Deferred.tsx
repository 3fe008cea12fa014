import { useDeferredValue, type ReactNode } from 'react';

/** Mounts decoration, or content that is not visible, after the screen's first frame. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
