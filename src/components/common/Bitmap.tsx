import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export interface BitmapProps {
  uri: string;
}

/** Fits a picture into its parent. */
export function Bitmap({ uri }: BitmapProps): ReactElement {
  return (
    <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={StyleSheet.absoluteFill} />
  );
}
