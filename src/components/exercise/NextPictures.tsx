import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Trial } from '../../../domain/exercise/trials';
import { ItemPicture } from '../common/ItemPicture';

/** Once the current trial is on screen, and before anyone can have answered it. */
const PRELOAD_AFTER_MS = 100;

interface NextPicturesProps {
  trial: Trial | undefined;
}

/** Loads the next trial's pictures out of sight, so that "Weiter" shows them at once. */
export const NextPictures = memo(function NextPicturesContent({
  trial,
}: NextPicturesProps): ReactElement {
  const [next, setNext] = useState<Trial>();
  useEffect(() => {
    const timer = setTimeout(() => setNext(trial), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [trial]);
  const pictures = next ? [next.item, ...next.options.filter(({ id }) => id !== next.item.id)] : [];
  return (
    <View aria-hidden style={styles.unseen}>
      {pictures.map(({ id, photoKey }) => (
        <ItemPicture key={id} photoKey={photoKey} style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 256,
    height: 256,
    opacity: 0,
    pointerEvents: 'none',
  },
});
