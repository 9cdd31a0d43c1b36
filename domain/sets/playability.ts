import type { Item } from '../model/item';
import { isPictureChoice, type Area } from '../model/practiceSet';

export type Obstacle = 'textOnlyForReading' | 'noQuestions' | 'noPicture' | 'pictureCannotDecide';

/** Why an item cannot be played in an area, or null if it can. */
export function obstacleIn(
  area: Area,
  item: Pick<Item, 'type' | 'questions' | 'photoKey' | 'vague'>,
): Obstacle | null {
  if (item.type === 'text') {
    if (area !== 'reading') {
      return 'textOnlyForReading';
    }
    return item.questions.length === 0 ? 'noQuestions' : null;
  }
  if (item.photoKey === null) {
    return 'noPicture';
  }
  return item.vague && isPictureChoice(area) ? 'pictureCannotDecide' : null;
}

/** A patient's own material is shown to nobody else. */
export function isVisibleTo(patientId: string | null, item: Pick<Item, 'patientId'>): boolean {
  return item.patientId === null || item.patientId === patientId;
}
