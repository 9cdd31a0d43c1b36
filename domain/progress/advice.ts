import { AREAS, type Area } from '../model/practiceSet';
import type { ItemMisses, SetAdvice } from '../model/report';
import type { SessionDigest } from '../model/session';
import { latestOutcomes, type RecentOutcome } from './recentOutcomes';
import { sessionTally, sumTallies } from './tally';

export const POOLED_SESSIONS = 2;
const RAISE_FROM_PERCENT = 90;
const LOWER_UP_TO_PERCENT = 40;
const MISSED_OFTEN_FROM = 3;

/**
 * `pooled`: the set's last finished sessions in its current area and difficulty, without repeats.
 * `optionCounts`: one for each of their attempts.
 */
export function adviseOn(
  pooled: readonly SessionDigest[],
  optionCounts: readonly number[],
): SetAdvice {
  const basis = sumTallies(pooled.map(sessionTally));
  if (pooled.length < POOLED_SESSIONS || basis.attempts === 0) {
    return { suggestion: null, basis: null, atChance: false };
  }
  const percent = (100 * basis.scored) / basis.attempts;
  const guessed = optionCounts.reduce((sum, count) => sum + (count > 1 ? 1 / count : 0), 0);
  return {
    suggestion:
      percent >= RAISE_FROM_PERCENT ? 'raise' : percent <= LOWER_UP_TO_PERCENT ? 'lower' : null,
    basis,
    atChance: guessed > 0 && basis.firstTry <= Math.round(guessed),
  };
}

/** `outcomes`: an item's attempts in all areas. */
export function missesOf(outcomes: readonly (RecentOutcome & { area: Area })[]): ItemMisses {
  const recent = latestOutcomes(outcomes);
  const incorrect = recent.filter(({ correct }) => !correct).length;
  const missed = recent.filter(({ correct, tries }) => !correct || tries > 1);
  return {
    attempts: recent.length,
    incorrect,
    firstTryMisses: missed.length,
    missedOften: incorrect >= MISSED_OFTEN_FROM,
    areas: AREAS.filter(area => missed.some(outcome => outcome.area === area)),
  };
}
