import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTapGuard } from '../../hooks/useTapGuard';
import { TOUCH_SIZE } from '../../theme';

interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** How long a second tap on the same spot is ignored on patients' screens. */
  echoMs?: number;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: large enough, and it dips when pressed. */
export function Tappable({ onPress, style, echoMs, ...pressable }: TappableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const isMeant = useTapGuard();
  return (
    <Pressable
      role="button"
      onPress={event => isMeant(event, echoMs) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (reducedMotion ? styles.dimmed : styles.dipped),
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, userSelect: 'none' },
  dipped: { transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.8 },
});
