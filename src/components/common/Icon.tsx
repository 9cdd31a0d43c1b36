import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

/** Write names as whole string literals in src/: the web build ships only those glyphs. */
export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

export function Icon({ name, size, color }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color}
      allowFontScaling={false}
      accessible={false}
      aria-hidden
    />
  );
}
