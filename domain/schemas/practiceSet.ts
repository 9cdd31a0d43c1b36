import { array, mixed, object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { AREAS, SET_STATUSES, type PracticeSet } from '../model/practiceSet';
import { oneToFive, typedLine, uuid, UUID_PATTERN } from './fields';

const MOST_VETOES_PER_ITEM = 100;

const itemIdList = array(uuid.required())
  .max(LIMITS.setItems)
  .test(
    'distinct',
    '${path} must not name an item twice',
    ids => !ids || new Set(ids).size === ids.length,
  );

function isVetoTable(value: unknown): value is PracticeSet['vetoes'] {
  const isId = (id: unknown): boolean => typeof id === 'string' && UUID_PATTERN.test(id);
  return (
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    Object.entries(value).every(
      ([itemId, ids]) =>
        isId(itemId) && Array.isArray(ids) && ids.length <= MOST_VETOES_PER_ITEM && ids.every(isId),
    )
  );
}

export const practiceSetSchema = object({
  /** A client's own id makes the call safe to repeat. */
  id: uuid,
  patientId: uuid.nullable().default(null),
  name: typedLine(LIMITS.setNameLength).required(),
  area: string().oneOf(AREAS).required(),
  /** Left out, these two follow the patient's severity. */
  difficulty: oneToFive,
  distractors: oneToFive,
  itemIds: itemIdList.min(1).required(),
  waitingItemIds: itemIdList.default([]),
  vetoes: mixed(isVetoTable)
    .typeError('vetoes must map item ids to lists of item ids')
    .default(() => ({})),
  status: string().oneOf(SET_STATUSES).default('draft'),
});
export type PracticeSetInput = InferType<typeof practiceSetSchema>;
