import { useCallback, useLayoutEffect, useRef } from 'react';

/** One lasting function that calls the latest `callback`, so that a memoised child is not drawn again. */
export function useSteadyCallback<Argument>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback(argument => latest.current(argument), []);
}
