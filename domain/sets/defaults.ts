import type { Severity } from '../model/patient';
import type { Area } from '../model/practiceSet';

const DISTRACTORS: Record<Severity, number> = { severe: 1, moderate: 3, mild: 5 };
const DIFFICULTY: Record<Severity, number> = { severe: 1, moderate: 3, mild: 4 };

export function defaultDistractors(severity: Severity): number {
  return DISTRACTORS[severity];
}

export function defaultDifficulty(severity: Severity, area: Area): number {
  // Level 3 would take the letter tiles away.
  return severity === 'moderate' && area === 'writing' ? 2 : DIFFICULTY[severity];
}
