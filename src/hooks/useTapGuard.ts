import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { createTapGuard, ECHO_MS } from '../../domain/exercise/tapGuard';

/** True on the screens that patients use, where a trembling second tap is ignored. */
export const SteadyTapsContext = createContext(false);

// One guard for the whole app: the second tap often lands on the next screen.
const guard = createTapGuard();

type IsMeant = (event?: GestureResponderEvent, echoMs?: number) => boolean;

const isMeant: IsMeant = (event, echoMs = ECHO_MS) => {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return guard(
    { at: Date.now(), point: pageX && pageY ? { x: pageX, y: pageY } : undefined },
    echoMs,
  );
};
const always: IsMeant = () => true;

export function useTapGuard(): IsMeant {
  return useContext(SteadyTapsContext) ? isMeant : always;
}
