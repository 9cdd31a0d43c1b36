import { useEffect, useState } from 'react';
import type { Rounds } from '../services/practice/rounds';
import type { Runner } from '../services/practice/runner';

export type RoundSource = Pick<Rounds, 'open' | 'repeatMistakes' | 'release'>;

export interface OpenRound {
  runner: Runner | null;
  failure: unknown;
  repeatMistakes: () => void;
}

/** Holds a set's round for as long as it is on screen. */
export function useRunner(rounds: RoundSource, setId: string): OpenRound {
  const [runner, setRunner] = useState<Runner | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const [repeated, setRepeated] = useState<Runner | null>(null);

  useEffect(() => {
    const opening = repeated ? rounds.repeatMistakes(repeated) : rounds.open(setId);
    opening.then(setRunner, setFailure);
    return () => {
      opening.then(rounds.release, () => undefined);
    };
  }, [rounds, setId, repeated]);

  return { runner, failure, repeatMistakes: () => setRepeated(runner) };
}
