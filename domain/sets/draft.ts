import { itemsWithIds, type ItemIndex } from '../library/itemIndex';
import { matchesOfInterest } from '../library/interestMatches';
import { LIMITS } from '../limits';
import type { Item } from '../model/item';
import type { Patient } from '../model/patient';
import type { PracticeSet } from '../model/practiceSet';
import { defaultDifficulty, defaultDistractors } from './defaults';

/** A set while it is edited. `ids` holds playable and waiting items alike, in the shown order. */
export interface SetDraft extends Pick<
  PracticeSet,
  'name' | 'area' | 'difficulty' | 'distractors' | 'vetoes'
> {
  ids: string[];
}

/** Only what the therapist touched, so that the rest follows the server and the defaults. */
export type SetEdits = Partial<SetDraft>;

type Person = Pick<Patient, 'severity' | 'interests'>;

/** The interest or category that at least half of the items share. */
function topicOf(items: Item[], { interests }: Person, index: ItemIndex): string | undefined {
  const topics = [
    ...interests.map(name => ({
      name,
      count: items.filter(item => matchesOfInterest(name, index).has(item)).length,
    })),
    ...items.map(({ category }) => ({
      name: category,
      count: items.filter(item => item.category === category).length,
    })),
  ];
  return topics.find(({ count }) => 2 * count >= items.length)?.name;
}

export function toDraft(
  saved: PracticeSet | null,
  edits: SetEdits,
  { patient, index, plainName }: { patient: Person; index: ItemIndex; plainName: string },
): SetDraft {
  const area = edits.area ?? saved?.area ?? 'understanding';
  const items = itemsWithIds(
    index,
    edits.ids ?? (saved ? [...saved.itemIds, ...saved.waitingItemIds] : []),
  );
  return {
    area,
    ids: items.map(item => item.id),
    name: edits.name ?? saved?.name ?? topicOf(items, patient, index) ?? plainName,
    difficulty: edits.difficulty ?? saved?.difficulty ?? defaultDifficulty(patient.severity, area),
    distractors: edits.distractors ?? saved?.distractors ?? defaultDistractors(patient.severity),
    vetoes: edits.vetoes ?? saved?.vetoes ?? {},
  };
}

/** Appends the ids that are new, as far as the set has room. */
export function withItems(ids: readonly string[], added: readonly string[]): string[] {
  return [...new Set([...ids, ...added])].slice(0, Math.max(ids.length, LIMITS.setItems));
}

export function withItemMoved(ids: readonly string[], from: number, to: number): string[] {
  const moved = [...ids];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function withoutVeto(
  vetoes: SetDraft['vetoes'],
  itemId: string,
  distractorId: string,
): SetDraft['vetoes'] {
  const { [itemId]: struck = [], ...others } = vetoes;
  const left = struck.filter(id => id !== distractorId);
  return left.length > 0 ? { ...others, [itemId]: left } : others;
}
