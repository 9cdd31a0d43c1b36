import type { ItemMisses, SetAdvice } from '../model/report';
import type { SessionDigest } from '../model/session';
import { RECENT_ATTEMPTS } from './recentOutcomes';
import { sessionTally, sumTallies, type Outcome } from './tally';

export const POOLED_SESSIONS = 2;
const RAISE_FROM_PERCENT = 90;
const LOWER_UP_TO_PERCENT = 40;
const MISSED_OFTEN_FROM = 3;

/** `rounds`: the set's finished sessions at its current difficulty, without repeats, oldest first. */
export function adviseOn(rounds: readonly SessionDigest[]): SetAdvice {
  const pooled = rounds.slice(-POOLED_SESSIONS);
  const basis = sumTallies(pooled.map(sessionTally));
  if (pooled.length < POOLED_SESSIONS || basis.attempts === 0) {
    return { suggestion: null, basis: null, atChance: false };
  }
  const percent = (100 * basis.scored) / basis.attempts;
  const guessed = pooled.reduce(
    (sum, round) =>
      sum + (round.choiceCount > 1 ? sessionTally(round).attempts / round.choiceCount : 0),
    0,
  );
  return {
    suggestion:
      percent >= RAISE_FROM_PERCENT ? 'raise' : percent <= LOWER_UP_TO_PERCENT ? 'lower' : null,
    basis,
    atChance: guessed > 0 && basis.firstTry <= guessed,
  };
}

/** `outcomes`: an item's attempts, oldest first. */
export function missesOf(outcomes: readonly Outcome[]): ItemMisses {
  const recent = outcomes.slice(-RECENT_ATTEMPTS);
  const incorrect = recent.filter(({ correct }) => !correct).length;
  return {
    attempts: recent.length,
    incorrect,
    firstTryMisses: recent.filter(({ correct, tries }) => !correct || tries > 1).length,
    missedOften: incorrect >= MISSED_OFTEN_FROM,
  };
}
