import { View } from 'react-native';

export function MaterialDesignIcons({ name }: { name: string }) {
  return <View testID={`icon-${name}`} aria-hidden />;
}
