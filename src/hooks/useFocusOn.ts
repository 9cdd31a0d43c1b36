import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard focus to the ref's element whenever `occasion` changes to something truthy. */
export function useFocusOn(occasion: unknown): RefObject<View | null> {
  const target = useRef<View>(null);
  useEffect(() => {
    if (occasion) {
      target.current?.focus();
    }
  }, [occasion]);
  return target;
}
