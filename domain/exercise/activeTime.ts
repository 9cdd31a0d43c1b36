import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Day } from '../model/session';
import { localDay } from '../progress/calendar';

const IDLE_AFTER_MS = 60_000;

/** Adds the time between two interactions, up to the idle limit, to the local days it falls on. */
export function addActiveTime(
  msByDay: Record<Day, number>,
  previousAt: number,
  at: number,
): Record<Day, number> {
  const end = Math.min(at, previousAt + IDLE_AFTER_MS);
  const midnight = Math.min(end, startOfDay(addDays(previousAt, 1)).getTime());
  const sum = { ...msByDay };
  for (const [from, to] of [
    [previousAt, midnight],
    [midnight, end],
  ] as const) {
    if (to > from) {
      sum[localDay(from)] = (sum[localDay(from)] ?? 0) + to - from;
    }
  }
  return sum;
}

export function wholeSecondsByDay(msByDay: Record<Day, number>): Record<Day, number> {
  return Object.fromEntries(
    Object.entries(msByDay).map(([day, ms]) => [day, Math.floor(ms / 1000)]),
  );
}
