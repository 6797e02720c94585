/** Assigns notes to the headings of Home, by calendar day in local time. */
import { formatDate } from '../i18n/format';
import { getText } from '../i18n/text';

export type DateGroup = 'today' | 'yesterday' | 'thisWeek' | 'month';

/** Calendar arithmetic, since a day has 23 or 25 hours when clocks change. */
export function getStartOfDay(date: Date, dayOffset = 0): Date {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
  );
}

/** `firstWeekday` is 0 for Sunday. A date in the future counts as today. */
export function getDateGroup(
  date: Date,
  now: Date,
  firstWeekday: number,
): DateGroup {
  if (date >= getStartOfDay(now)) {
    return 'today';
  }
  if (date >= getStartOfDay(now, -1)) {
    return 'yesterday';
  }
  const daysIntoWeek = (now.getDay() - firstWeekday + 7) % 7;
  return date >= getStartOfDay(now, -daysIntoWeek) ? 'thisWeek' : 'month';
}

export function getDateGroupHeading(group: DateGroup, date: Date): string {
  return group === 'month'
    ? formatDate(date, 'month')
    : getText(`home.group.${group}`);
}
