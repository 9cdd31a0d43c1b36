import {
  chooseDistractors,
  playableItems,
  type SetOutline,
} from '../distractors/chooseDistractors';
import { itemsWithIds, type ItemIndex } from '../library/itemIndex';
import { isOwn } from '../library/names';
import type { Item } from '../model/item';

export interface MediaGaps {
  spokenCount: number;
  /** A synthetic voice speaks these. */
  withoutRecording: Item[];
  withoutVideo: Item[];
}

/** What a set lacks, to be shown before it is assigned. */
export function mediaGaps(
  set: Pick<SetOutline, 'patientId' | 'area' | 'itemIds'>,
  index: ItemIndex,
): MediaGaps {
  const spoken = playableItems(set, index).filter(item => item.type !== 'text');
  return {
    spokenCount: spoken.length,
    withoutRecording: spoken.filter(item => item.audioKey === null),
    withoutVideo: spoken.filter(item => item.videoKey === null),
  };
}

export interface ChoiceReview {
  distractors: Item[];
  /** The only photo among drawings, which gives the answer away. */
  isLonePhoto: boolean;
  /** Fewer valid distractors exist than the set asks for. */
  hasFewerChoices: boolean;
}

/** By item id, the distractors that the patient will get and what the therapist should know. */
export function reviewChoices(set: SetOutline, index: ItemIndex): Map<string, ChoiceReview> {
  const isPhoto = (item: Item | undefined): boolean => item?.pictureKind === 'photo';
  return new Map(
    [...chooseDistractors(set, index)].map(([itemId, distractors]) => [
      itemId,
      {
        distractors,
        isLonePhoto: isPhoto(index.byId.get(itemId)) && !distractors.some(isPhoto),
        hasFewerChoices: distractors.length < set.distractors,
      },
    ]),
  );
}

/** The own photos that would stand alone among drawings. */
export function lonePhotos(set: SetOutline, index: ItemIndex): Item[] {
  const own = itemsWithIds(index, set.itemIds).filter(isOwn);
  const reviews = own.length > 0 ? reviewChoices(set, index) : null;
  return own.filter(item => reviews?.get(item.id)?.isLonePhoto);
}
