import { foldText } from '../language/spelling';
import type { Help } from '../model/session';
import { isRightAnswer, keepRightLetters, type KeptLetters } from './answers';
import {
  emptyBoard,
  isBoardFull,
  keepRightTiles,
  placeTile,
  takeBackTile,
  type Board,
} from './tiles';
import { needsSound, type Trial } from './trials';

/** Nobody reads new feedback and decides anew this fast, so such an answer is a tremor. */
export const SETTLE_MS = 350;

/** `rating`: a spoken answer is being compared with the model. `shown`: missed twice. */
export type Phase = 'asking' | 'rating' | 'right' | 'shown' | 'skipped';

/** The state of the trial on screen. */
export interface Step {
  phase: Phase;
  misses: number;
  /** Option ids, or "true" and "false" for a question. */
  wrongChoices: string[];
  helpsUsed: Help[];
  heard: boolean;
  board: Board;
  typed: string;
  kept: KeptLetters | null;
  /** When the trial last showed something new. */
  changedAt: number;
}

export type StepEvent =
  | { type: 'heard' }
  | { type: 'soundFailed' }
  | { type: 'helpUsed'; help: Help }
  | { type: 'chosen'; choice: string }
  | { type: 'revealed' }
  | { type: 'rated'; right: boolean }
  | { type: 'tilePlaced'; tile: number }
  | { type: 'tileTakenBack' }
  | { type: 'typed'; text: string }
  | { type: 'checked' };

export function firstStep(trial: Trial, at: number): Step {
  return {
    phase: trial.task === 'unplayable' ? 'skipped' : 'asking',
    misses: 0,
    wrongChoices: [],
    helpsUsed: [],
    heard: !needsSound(trial),
    board: emptyBoard(trial.tileWords),
    typed: '',
    kept: null,
    changedAt: at,
  };
}

export function isOpen({ phase }: Step): boolean {
  return phase === 'asking' || phase === 'rating';
}

export function rightChoiceOf({ question, item }: Trial): string {
  return question ? String(question.answer) : item.id;
}

/** Whether there is a written answer worth checking: not empty, and not what the last miss left. */
export function canCheck(step: Step, trial: Trial): boolean {
  if (trial.task === 'placeTiles') {
    return isBoardFull(step.board);
  }
  return (
    foldText(step.typed) !== '' &&
    (step.typed !== step.kept?.text || isRightAnswer(trial.item, step.typed))
  );
}

function judged(step: Step, right: boolean, at: number, afterMiss: Partial<Step> = {}): Step {
  if (!step.heard || Math.abs(at - step.changedAt) < SETTLE_MS) {
    return step;
  }
  if (right) {
    return { ...step, phase: 'right', changedAt: at };
  }
  return {
    ...step,
    ...afterMiss,
    misses: step.misses + 1,
    phase: step.misses === 0 ? step.phase : 'shown',
    changedAt: at,
  };
}

function checked(step: Step, trial: Trial, at: number): Step {
  if (trial.task === 'placeTiles') {
    const board = keepRightTiles(step.board, trial.tileWords);
    return judged(step, isBoardFull(board), at, { board });
  }
  const right = isRightAnswer(trial.item, step.typed);
  if (right || step.misses > 0) {
    return judged(step, right, at);
  }
  const kept = trial.support.keepsRightLetters
    ? keepRightLetters(trial.item.text, step.typed)
    : null;
  return judged(step, false, at, { kept, typed: kept?.text ?? '' });
}

export function reduceStep(step: Step, trial: Trial, event: StepEvent, at: number): Step {
  if (!isOpen(step)) {
    return step;
  }
  switch (event.type) {
    case 'heard':
      return step.heard ? step : { ...step, heard: true };
    case 'soundFailed':
      return step.heard ? step : { ...step, phase: 'skipped', changedAt: at };
    case 'helpUsed': {
      // Looking at the model after a first spoken try is checking it, not help with it.
      const isChecking = step.phase === 'rating' && step.misses === 0;
      return isChecking || step.helpsUsed.includes(event.help)
        ? step
        : { ...step, helpsUsed: [...step.helpsUsed, event.help] };
    }
    case 'chosen':
      return step.wrongChoices.includes(event.choice)
        ? step
        : judged(step, event.choice === rightChoiceOf(trial), at, {
            wrongChoices: [...step.wrongChoices, event.choice],
          });
    case 'revealed':
      return step.phase === 'asking' ? { ...step, phase: 'rating', changedAt: at } : step;
    case 'rated':
      return step.phase === 'rating' ? judged(step, event.right, at) : step;
    case 'tilePlaced':
      return { ...step, board: placeTile(step.board, event.tile) };
    case 'tileTakenBack':
      return { ...step, board: takeBackTile(step.board) };
    case 'typed':
      return { ...step, typed: event.text };
    case 'checked':
      return canCheck(step, trial) ? checked(step, trial, at) : step;
  }
}
