import { matchesOfInterest } from '../library/interestMatches';
import { itemsWithIds, type ItemIndex } from '../library/itemIndex';
import type { Item } from '../model/item';
import { effortOf, ranksByArticulation } from './levelFit';
import { topicsOf, type Topic } from './topics';
import type { ProposalContext, ProposalPatient, Reason, ReasonSource } from './types';

const MASTERED_RUN = 3;
const MISSES_TO_RETURN = 2;

/** Mastered: the last three scored. Missed: otherwise the last one, or two of the last five. */
export function standingOf(item: Item, context: ProposalContext): 'missed' | 'mastered' | null {
  const results = context.history?.[context.area]?.[item.id];
  if (!results) {
    return null;
  }
  if (results.length >= MASTERED_RUN && results.slice(-MASTERED_RUN).every(Boolean)) {
    return 'mastered';
  }
  const misses = results.filter(scored => !scored).length;
  return results[results.length - 1] === false || misses >= MISSES_TO_RETURN ? 'missed' : null;
}

export function sourceOf(item: Item, hasInterest: boolean, context: ProposalContext): ReasonSource {
  if (standingOf(item, context) === 'missed') {
    return 'missed';
  }
  if (item.patientId !== null) {
    return 'own';
  }
  return hasInterest ? 'interest' : 'everyday';
}

function effortClass(effort: number): Reason['effort'] {
  if (effort <= 6) {
    return 'easy';
  }
  return effort <= 10 ? 'medium' : 'hard';
}

export function toReason(item: Item, interest: string | null, context: ProposalContext): Reason {
  const isWord = item.type === 'word';
  return {
    source: sourceOf(item, interest !== null, context),
    interest,
    type: item.type,
    frequencyBand: item.frequencyBand,
    syllables: isWord ? item.syllables : null,
    effort: isWord && ranksByArticulation(context) ? effortClass(effortOf(item)) : null,
  };
}

/** The patient's topics that an item serves, the most fitting first. */
export function interestsServed(item: Item, context: ProposalContext, index: ItemIndex): string[] {
  const looseness = ({ matches }: Topic): number => matches.get(item) ?? Infinity;
  return topicsOf(context.patient.interests, index)
    .filter(topic => looseness(topic) < Infinity)
    .sort((a, b) => looseness(a) - looseness(b))
    .map(({ interest }) => interest);
}

/** The reason line of an item that is in a set already. */
export function reasonFor(item: Item, context: ProposalContext, index: ItemIndex): Reason {
  return toReason(item, interestsServed(item, context, index)[0] ?? null, context);
}

/** The patient's interests that none of these items serves. */
export function uncoveredInterests(
  { interests }: ProposalPatient,
  itemIds: readonly string[],
  index: ItemIndex,
): string[] {
  const items = itemsWithIds(index, itemIds);
  return interests.filter(
    interest => !items.some(item => matchesOfInterest(interest, index).has(item)),
  );
}
