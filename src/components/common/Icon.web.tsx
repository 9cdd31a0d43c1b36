import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import glyphs from 'virtual:icon-glyphs';
import type { IconProps } from './Icon';

export type { IconName, IconProps } from './Icon';

export const Icon = memo(function IconContent({ name, size, color }: IconProps): ReactElement {
  const box = { width: size, height: size, fontSize: size, lineHeight: size, color };
  return (
    <Text aria-hidden selectable={false} style={[styles.glyph, box]}>
      {String.fromCodePoint(glyphs[name] ?? 0x20)}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', flexShrink: 0 },
});
