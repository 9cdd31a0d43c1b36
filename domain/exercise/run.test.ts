import fc from 'fast-check';
import { AREAS, type PlayableSet } from '../model/practiceSet';
import type { Attempt } from '../model/session';
import { sessionTally } from '../progress/tally';
import { seededRandom } from '../random';
import { makeItem } from '../testing/items';
import { makePlayableSet } from '../testing/playableSet';
import { interrupted, reduceRun, startRun, type RunEvent } from './run';
import { buildTrials } from './trials';

const SESSION_ID = '3f2c1a52-7b1e-4c0a-9d55-0a1b2c3dfffe';
const MINUTE = 60_000;
const words = (count: number) =>
  Array.from({ length: count }, (_, index) => makeItem(`Wort${index}`));

function play(set: PlayableSet, hasMedia = (_key: string) => true) {
  const trials = buildTrials(set, hasMedia, seededRandom('run'));
  let at = new Date(2027, 0, 4, 10).getTime();
  const game = {
    trials,
    run: startRun({ sessionId: SESSION_ID, set, trials, at }),
    attempts: [] as Attempt[],
    send(event: RunEvent, afterMs = 1000) {
      const before = game.run.lastAttempt;
      game.run = reduceRun(game.run, trials, event, (at += afterMs));
      if (game.run.lastAttempt && game.run.lastAttempt !== before) {
        game.attempts.push(game.run.lastAttempt);
      }
      return game;
    },
    choose: (choice: string, afterMs?: number) => game.send({ type: 'chosen', choice }, afterMs),
  };
  return game;
}

test('a right retry is correct; between two pictures it is still a mistake to repeat', () => {
  for (const [distractors, mistakes] of [
    [1, ['Wort0']],
    [3, []],
  ] as const) {
    const game = play(makePlayableSet(words(1), { distractors }))
      .choose('other 0')
      .choose('Wort0');
    expect(game.attempts).toMatchObject([
      { correct: true, tries: 2, optionCount: distractors + 1, responseMs: 2000 },
    ]);
    expect(game.run.mistakes).toEqual(mistakes);
  }
});

test('neither the same wrong picture nor an instant second tap spends the retry', () => {
  const game = play(makePlayableSet(words(1), { distractors: 3 }))
    .choose('other 0')
    .choose('other 1', 100)
    .choose('other 0');
  expect(game.run.step).toMatchObject({ phase: 'asking', misses: 1 });
  expect(game.choose('other 1').attempts).toMatchObject([{ correct: false, tries: 2 }]);
});

test('what was not heard is never scored', () => {
  const game = play(makePlayableSet(words(1), { area: 'understanding' })).choose('Wort0');
  game.send({ type: 'soundFailed' }).send({ type: 'advanced' });
  expect(game.attempts).toEqual([]);
  expect(game.run.session.state).toBe('abandoned');
});

test('a missing picture drops a distractor, or skips the trial that needs it', () => {
  const set = makePlayableSet(words(2), { distractors: 2 });
  const { trials } = play(set, key => !['Wort0.png', 'other 0.png'].includes(key));
  expect(trials.map(({ task, options }) => [task, options.length])).toEqual([
    ['unplayable', 0],
    ['pickPicture', 2],
  ]);
});

test('the retry at level 5 starts empty, and below keeps the right letters', () => {
  const retryOf = (difficulty: number) =>
    play(makePlayableSet([makeItem('Tasse')], { area: 'writing', difficulty }))
      .send({ type: 'typed', text: 'Tase' })
      .send({ type: 'checked' }).run.step.typed;
  expect([retryOf(4), retryOf(5)]).toEqual(['Tase', '']);
});

test('a rest comes after every ten items, and paused time is not practice', () => {
  const game = play(makePlayableSet(words(21)));
  const restsAt = [];
  for (let index = 0; index < 21; index++) {
    game.choose(`Wort${index}`).send({ type: 'advanced' });
    if (game.run.resting) {
      restsAt.push(game.run.position);
      game.send({ type: 'resumed' }, 30 * MINUTE);
    }
  }
  expect(restsAt).toEqual([10, 20]);
  expect(game.run.session).toMatchObject({ state: 'finished', activeSeconds: 42 });
});

test('idle time counts for one minute, and a closed app for none', () => {
  const game = play(makePlayableSet(words(2))).send({ type: 'touched' }, 10 * MINUTE);
  game.run = interrupted(game.run);
  expect(game.send({ type: 'resumed' }, 5 * MINUTE).run.session.activeSeconds).toBe(60);
});

test('a pause of over 30 minutes abandons, and the next round starts where it stopped', () => {
  const set = makePlayableSet(words(3));
  const { run } = play(set)
    .choose('Wort0')
    .send({ type: 'paused' })
    .send({ type: 'resumed' }, 30 * MINUTE + 1);
  expect(run.session.state).toBe('abandoned');
  expect(sessionTally(run.session).attempts).toBe(1);
  const next = buildTrials(set, () => true, seededRandom('next'), { firstKey: run.resumeKey });
  expect(next.map(({ key }) => key)).toEqual(['Wort1', 'Wort2', 'Wort0']);
});

test('target positions are balanced', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5 }), fc.string(), (distractors, seed) => {
      const counts = Array(distractors + 1).fill(0);
      for (const { options, item } of buildTrials(
        makePlayableSet(words(60), { distractors }),
        () => true,
        seededRandom(seed),
      )) {
        counts[options.findIndex(({ id }) => id === item.id)]++;
      }
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('whatever is tapped: one attempt per trial, and a session only moves forward', () => {
  const event = fc.constantFrom<RunEvent>(
    ...['Wort0', 'Wort1', 'other 0', 'other 1'].map(choice => ({
      type: 'chosen' as const,
      choice,
    })),
    ...[0, 1, 2, 3, 4, 5].map(tile => ({ type: 'tilePlaced' as const, tile })),
    ...['Wort0', 'Wort1', 'x'].map(text => ({ type: 'typed' as const, text })),
    ...[true, false].map(right => ({ type: 'rated' as const, right })),
    ...(['heard', 'revealed', 'checked', 'advanced', 'paused', 'resumed'] as const).map(type => ({
      type,
    })),
  );
  const events = fc.array(fc.tuple(event, fc.integer({ min: -2000, max: 90_000 })), {
    minLength: 80,
    maxLength: 160,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...AREAS),
      fc.integer({ min: 1, max: 5 }),
      events,
      (area, difficulty, taps) => {
        const game = play(makePlayableSet(words(3), { area, difficulty, distractors: 2 }));
        for (const [tap, afterMs] of taps) {
          const before = game.run.session;
          const after = game.send(tap, afterMs).run.session;
          if (
            after.activeSeconds < before.activeSeconds ||
            (after !== before && after.revision <= before.revision)
          ) {
            throw new Error('The session moved backwards');
          }
        }
        const ids = [SESSION_ID, ...game.attempts.map(({ id }) => id)];
        expect(new Set(ids).size).toBe(ids.length);
        expect(new Set(game.attempts.map(({ itemId }) => itemId)).size).toBe(game.attempts.length);
        expect(sessionTally(game.run.session).attempts).toBe(game.attempts.length);
      },
    ),
    { seed: 4, numRuns: 150 },
  );
});
