import { type PropsWithChildren, type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

function subscribe(onChange: () => void): () => void {
  window.visualViewport?.addEventListener('resize', onChange);
  return () => window.visualViewport?.removeEventListener('resize', onChange);
}

/** Safari lays its keyboard over the page. Scaling keeps a pinch zoom from counting as one. */
function coveredHeight(): number {
  const viewport = window.visualViewport;
  const pageHeight = document.documentElement.clientHeight;
  return viewport ? Math.max(0, Math.floor(pageHeight - viewport.height * viewport.scale)) : 0;
}

export function KeyboardSafeView({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useSyncExternalStore(subscribe, coveredHeight);

  useEffect(() => {
    if (paddingBottom > 0) {
      // Safari has pushed the whole page up to show the field, which now fits without that.
      window.scrollTo(0, 0);
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  }, [paddingBottom]);

  return <View style={[styles.fill, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
