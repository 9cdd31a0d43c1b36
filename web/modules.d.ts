declare module 'virtual:icon-glyphs' {
  /** The code point of each icon that the source names. */
  const glyphs: Record<string, number>;
  export default glyphs;
}

declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** A DOM element that takes React Native styles. */
  export function unstable_createElement(tag: string, props: object): ReactElement;
}
