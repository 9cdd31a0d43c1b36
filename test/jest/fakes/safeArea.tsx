import { useEffect } from 'react';
import { Dimensions, View, type ViewProps } from 'react-native';

type Props = ViewProps & { onInsetsChange(event: unknown): void };

/** The native view that reports the insets; until it has, the provider shows nothing. */
export function NativeSafeAreaProvider({ onInsetsChange, ...props }: Props) {
  useEffect(() => {
    const { width, height } = Dimensions.get('window');
    const insets = { top: 24, right: 0, bottom: 16, left: 0 };
    onInsetsChange({ nativeEvent: { insets, frame: { x: 0, y: 0, width, height } } });
  }, [onInsetsChange]);
  return <View {...props} />;
}
