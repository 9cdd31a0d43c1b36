import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Day } from '../model/session';

export const CHART_WEEKS = 8;

/** The date on this machine's clock. Only the patient's device may derive a practice day with it. */
export function localDay(moment: Date | number): Day {
  return formatISO(moment, { representation: 'date' });
}

/** Noon, so that no time zone or clock change moves the date. */
export function dateOfDay(day: Day): Date {
  return new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8, 10)),
    12,
  );
}

export function shiftDay(day: Day, days: number): Day {
  return localDay(addDays(dateOfDay(day), days));
}

export function mondayOf(day: Day): Day {
  return localDay(startOfISOWeek(dateOfDay(day)));
}

/** Such as "2026-W53". */
export function isoWeekOf(day: Day): string {
  const date = dateOfDay(day);
  return `${getISOWeekYear(date)}-W${String(getISOWeek(date)).padStart(2, '0')}`;
}

/** Monday to Sunday. */
export function daysOfWeek(day: Day): Day[] {
  const monday = mondayOf(day);
  return Array.from({ length: 7 }, (_, offset) => shiftDay(monday, offset));
}

/** The Mondays of the charted weeks, ending with the week of `today`. */
export function chartMondays(today: Day): Day[] {
  const monday = mondayOf(today);
  return Array.from({ length: CHART_WEEKS }, (_, index) =>
    shiftDay(monday, 7 * (index + 1 - CHART_WEEKS)),
  );
}
