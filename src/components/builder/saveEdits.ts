import type { PracticeSet, SetStatus } from '../../../domain/model/practiceSet';
import { practiceSetSchema, type PracticeSetInput } from '../../../domain/schemas/practiceSet';
import type { SetEdits } from '../../../domain/sets/draft';
import { sortIntoSet } from '../../../domain/sets/editing';
import { itemIndexQuery } from '../../services/items';
import { queryClient } from '../../services/queryClient';
import { changeSet, createSet } from '../../services/sets';
import type { SetEditor } from './useSetEditor';

const SETTINGS = ['name', 'difficulty', 'distractors'] as const;

/** Saves the builder's set without undoing a setting or a photo from another device. */
export async function saveEdits(
  { set, draft, saved, index }: SetEditor,
  edits: SetEdits,
  status: SetStatus,
): Promise<PracticeSet> {
  const latest =
    set.waitingItemIds.length > 0
      ? await queryClient.fetchQuery({ ...itemIndexQuery, staleTime: 0 })
      : index;
  const input = practiceSetSchema.cast(
    { ...set, ...sortIntoSet(draft.ids, set, latest), status },
    { stripUnknown: true },
  );
  if (!saved) {
    return createSet(input);
  }
  const changes: Partial<PracticeSetInput> = { ...input };
  SETTINGS.filter(name => edits[name] === undefined).forEach(name => delete changes[name]);
  return changeSet(saved.id, changes);
}
