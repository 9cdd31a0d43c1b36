import type { Attempt } from '../model/session';
import type { Outcome } from './tally';

/** How many of an item's attempts "missed often" and the proposals look at. */
const RECENT_ATTEMPTS = 5;

export type RecentOutcome = Outcome & Pick<Attempt, 'answeredAt'>;

/** The latest outcomes, oldest first, in whatever order devices delivered them. */
export function latestOutcomes<Entry extends RecentOutcome>(outcomes: readonly Entry[]): Entry[] {
  return [...outcomes]
    .sort((a, b) => Number(a.answeredAt > b.answeredAt) - Number(a.answeredAt < b.answeredAt))
    .slice(-RECENT_ATTEMPTS);
}
