import { AccessibilityInfo } from 'react-native';
import { createObservable } from '../services/observable';
import { useObservable } from './useObservable';

const reducedMotion = createObservable(true);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export function useReducedMotion(): boolean {
  return useObservable(reducedMotion);
}
