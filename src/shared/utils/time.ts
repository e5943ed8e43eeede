/** Formats dates and times in the device's time zone. */
import { upperFirst } from 'es-toolkit';
import moment from 'moment';

import { t } from '../i18n';

type TimeValue = string | number | Date;

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

function getDayOffset(value: TimeValue, now: number): number {
  return moment(value).startOf('day').diff(moment(now).startOf('day'), 'days');
}

function getRelativeDayName(dayOffset: number): string | null {
  switch (dayOffset) {
    case -1:
      return t('time.yesterday');
    case 0:
      return t('time.today');
    case 1:
      return t('time.tomorrow');
    default:
      return null;
  }
}

function appendTime(day: string, value: TimeValue): string {
  return t('time.dayAndTime', { day, time: formatTime(value) });
}

function formatShortDay(value: TimeValue, now: number): string {
  const dayOffset = getDayOffset(value, now);
  const isInComingWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
  return (
    getRelativeDayName(dayOffset) ??
    (isInComingWeek ? moment(value).format('ddd') : formatDate(value, now))
  );
}

/** "9:15 AM", with a no-break space so that "AM" never wraps alone. */
export function formatTime(value: TimeValue): string {
  return moment(value).format('LT').replace(' ', '\u00a0');
}

/** "Dec 18", with the year unless it is the current one. */
export function formatDate(value: TimeValue, now = Date.now()): string {
  const pattern = moment(value).isSame(now, 'year') ? 'date' : 'dateWithYear';
  return moment(value).format(t(`time.patterns.${pattern}`));
}

/** "Today", "Yesterday" or "Friday, Jan 8". */
export function formatDayHeading(value: TimeValue, now = Date.now()): string {
  return upperFirst(
    getRelativeDayName(getDayOffset(value, now)) ??
      `${moment(value).format('dddd')}, ${formatDate(value, now)}`,
  );
}

/** "Today, 9:15 AM", "Tue, 9:00 AM" or "Jan 20, 9:00 AM". */
export function formatDayAndTime(value: TimeValue, now = Date.now()): string {
  return upperFirst(appendTime(formatShortDay(value, now), value));
}

/** "9:15 AM" on the current day, otherwise "Jan 8, 9:15 AM". */
export function formatTimestamp(value: TimeValue, now = Date.now()): string {
  return getDayOffset(value, now) === 0
    ? formatTime(value)
    : appendTime(formatDate(value, now), value);
}

/** "Just now" or "38 min ago" within an hour, otherwise the time of day. */
export function formatRecentTime(value: TimeValue, now: number): string {
  const minuteCount = moment(now).diff(value, 'minutes');
  if (minuteCount < 1) {
    return t('time.justNow');
  }
  return minuteCount < MINUTES_PER_HOUR
    ? t('time.minutesAgo', { count: minuteCount })
    : formatTime(value);
}

/** "Due today, 2:00 PM", "Overdue · due 9:15 AM" or "No due date". */
export function formatDueTime(dueAt: string | null, now: number): string {
  if (dueAt === null) {
    return t('time.noDueDate');
  }
  return hasTimePassed(dueAt, now)
    ? t('time.overdue', { time: formatTimestamp(dueAt, now) })
    : t('time.due', { time: appendTime(formatShortDay(dueAt, now), dueAt) });
}

export function hasTimePassed(timestamp: string, now: number): boolean {
  return Date.parse(timestamp) <= now;
}
