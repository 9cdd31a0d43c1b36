import { useEffect, useState } from 'react';
import { currentUser } from '../services/account/currentUser';

/** Where a media file is on the device: undefined while it loads, null if it cannot be had. */
export function useMediaUri(key: string | null): string | null | undefined {
  const { media } = currentUser();
  const [missingKey, setMissingKey] = useState<string | null>(null);
  const [, setLoadedKey] = useState<string | null>(null);
  const uri = key === null ? null : media.peek(key);

  useEffect(() => {
    if (key === null || uri !== undefined) {
      return;
    }
    let wanted = true;
    void media
      .load(key)
      .then(loaded => wanted && (loaded ? setLoadedKey(key) : setMissingKey(key)));
    return () => {
      wanted = false;
    };
  }, [media, key, uri]);

  return uri ?? (key === missingKey ? null : uri);
}
