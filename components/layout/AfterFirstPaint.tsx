import { useDeferredValue, type ReactNode } from 'react';

/** For what starts below the fold: the screen appears first, and this follows without holding it up. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
