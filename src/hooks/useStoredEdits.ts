import { useCallback, useEffect, useRef, useState } from 'react';
import { readDraft, removeDraft, writeDraft } from '../services/storage/drafts';

export interface StoredEdits<Edits> {
  /** Undefined while the device is read; null where there are none. */
  edits: Edits | null | undefined;
  /** The edits are those of an earlier visit. */
  restored: boolean;
  failure: unknown;
  change: (next: (edits: Edits | null) => Edits | null) => void;
}

/** Unsaved edits that survive a reload or a sign-out. Each change is stored at once. */
export function useStoredEdits<Edits>(patientId: string, name: string): StoredEdits<Edits> {
  const [state, setState] = useState<{ edits?: Edits | null; restored: boolean }>({
    restored: false,
  });
  const [failure, setFailure] = useState<unknown>(null);
  const latest = useRef<Edits | null>(null);

  useEffect(() => {
    void readDraft<Edits>(patientId, name)
      .catch(error => {
        setFailure(error);
        return null;
      })
      .then(edits => {
        latest.current = edits;
        setState({ edits, restored: edits !== null });
      });
  }, [patientId, name]);

  const change = useCallback<StoredEdits<Edits>['change']>(
    next => {
      const edits = next(latest.current);
      latest.current = edits;
      setState({ edits, restored: false });
      (edits === null ? removeDraft(patientId, name) : writeDraft(patientId, name, edits)).then(
        () => setFailure(null),
        setFailure,
      );
    },
    [patientId, name],
  );

  return { edits: state.edits, restored: state.restored, failure, change };
}
