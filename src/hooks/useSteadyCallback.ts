import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * One lasting function that calls the latest `callback`, for effects and memoised children.
 * React 19.2's `useEffectEvent` goes stale inside a memoised component.
 */
export function useSteadyCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
