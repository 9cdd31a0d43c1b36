import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ItemIndex } from '../../../domain/library/itemIndex';
import { isOwn } from '../../../domain/library/names';
import { isVisibleTo } from '../../../domain/sets/playability';
import type { SetEditor } from './useSetEditor';

/**
 * Own items made between `expect()` and the return to this screen join the set. An item whose
 * upload is slow may arrive after the return, so the watch lasts until one has.
 */
export function useNewOwnItems(
  { index, patient }: SetEditor,
  add: (ids: string[]) => void,
): { expect: () => void; stop: () => void } {
  const before = useRef<ItemIndex | null>(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    const known = before.current?.byId;
    if (!known || !isFocused) {
      return;
    }
    const made = index.items.filter(
      item => !known.has(item.id) && isOwn(item) && isVisibleTo(patient.id, item),
    );
    if (made.length > 0) {
      before.current = null;
      add(made.map(item => item.id));
    }
  }, [add, index, isFocused, patient.id]);

  return { expect: () => (before.current = index), stop: () => (before.current = null) };
}
