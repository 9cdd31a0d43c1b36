import { useEffect, useEffectEvent } from 'react';
import { hardwareKeys } from '../device/hardwareKeys';

/** Keys pressed on a PC, outside text fields. */
export function useKeys(onKey: (key: string) => void): void {
  const handleKey = useEffectEvent(onKey);
  useEffect(() => hardwareKeys.onKey(key => handleKey(key)), []);
}
