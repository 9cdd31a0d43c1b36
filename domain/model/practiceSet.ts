import type { Item, Picture } from './item';
import type { PatientSettings } from './patient';

export const AREAS = ['understanding', 'speaking', 'reading', 'writing'] as const;
export type Area = (typeof AREAS)[number];

export const SET_STATUSES = ['draft', 'assigned', 'archived'] as const;
export type SetStatus = (typeof SET_STATUSES)[number];

export const LEVELS = [1, 2, 3, 4, 5] as const;
export const LOWEST_LEVEL = 1;
export const HIGHEST_LEVEL = 5;

export interface PracticeSet {
  id: string;
  therapistId: string;
  patientId: string | null;
  name: string;
  area: Area;
  difficulty: number;
  distractors: number;
  itemIds: string[];
  /** Items the therapist wants in the set that still lack a picture. Patients never get them. */
  waitingItemIds: string[];
  /** Per item id, the distractors that the therapist has struck out. */
  vetoes: Record<string, string[]>;
  status: SetStatus;
  /** Rises when the task changes; a rename or new media leaves it. */
  revision: number;
  updatedAt: string;
}

/** A set with everything a device needs to play it offline. */
export interface PlayableSet extends PracticeSet {
  items: Item[];
  distractorsByItem: Record<string, Picture[]>;
}

/** A patient's answer to `GET /sets?since=`. `sets` is empty when nothing has changed. */
export interface SetFeed {
  cursor: string;
  sets: PlayableSet[];
  removedSetIds: string[];
  patient: PatientSettings;
}

export function isPictureChoice(area: Area): boolean {
  return area === 'understanding' || area === 'reading';
}
