import type { StarDay } from '../progress/stars';
import type { WeekTally } from '../progress/tally';
import type { Area, PracticeSet } from './practiceSet';
import type { SessionDigest, Tally } from './session';

export type Suggestion = 'raise' | 'lower';

export interface SetAdvice {
  suggestion: Suggestion | null;
  /** The pooled sessions that it rests on; null until there are two at the current difficulty. */
  basis: Tally | null;
  /** First tries were no better than guessing. */
  atChance: boolean;
}

export interface SetReport
  extends SetAdvice, Pick<PracticeSet, 'id' | 'name' | 'area' | 'difficulty' | 'status'> {
  /** Its latest finished sessions, without repeats of mistakes, oldest first. */
  rounds: (Tally & Pick<SessionDigest, 'difficulty'>)[];
}

/** Counted over an item's latest attempts, in whichever area. */
export interface ItemMisses {
  attempts: number;
  incorrect: number;
  firstTryMisses: number;
  missedOften: boolean;
  /** Where it was not right at the first try. */
  areas: Area[];
}

export interface MissedItem extends ItemMisses {
  itemId: string;
  text: string;
  photoKey: string | null;
}

export interface PatientReport {
  /** The latest ones, newest first. */
  sessions: SessionDigest[];
  sets: SetReport[];
  /** The latest days with practice, oldest first. */
  stars: (StarDay & { patientId: string })[];
  weeks: Record<Area, WeekTally[]>;
  /** Over the charted weeks. */
  tally: Tally;
  activeSeconds: number;
  missedItems: MissedItem[];
}
