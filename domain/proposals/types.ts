import type { Item, ItemType } from '../model/item';
import type { Area } from '../model/practiceSet';

/** Per area and item id, whether each of the last attempts scored, oldest first. */
export type ItemHistory = Partial<Record<Area, Record<string, boolean[]>>>;

export interface ProposalPatient {
  /** Null for a set that has no patient yet. */
  id: string | null;
  interests: readonly string[];
  apraxia: boolean;
}

/** The set that items are proposed for. */
export interface ProposalContext {
  patient: ProposalPatient;
  area: Area;
  difficulty: number;
  /** What the set holds already. */
  itemIds?: readonly string[];
  /** What the therapist has removed or swapped away, so that it does not come back. */
  rejectedIds?: readonly string[];
  history?: ItemHistory;
}

export type ReasonSource = 'missed' | 'own' | 'interest' | 'everyday';

/** Why an item is proposed: the parts of a line such as "Garten · häufig · 2 Silben". */
export interface Reason {
  source: ReasonSource;
  /** The patient's interest that it serves, whatever the source. */
  interest: string | null;
  type: ItemType;
  frequencyBand: number;
  /** For words only. */
  syllables: number | null;
  /** For words in a speaking set for apraxia only: how hard it is to say. */
  effort: 'easy' | 'medium' | 'hard' | null;
}

export interface ProposedItem {
  item: Item;
  reason: Reason;
}

export interface Proposal {
  /** Easy ones first; fewer than asked for where the material or the set's room runs out. */
  items: ProposedItem[];
  /** How many are everyday material because the interests gave too few. */
  fillUpCount: number;
}
