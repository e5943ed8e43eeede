/** Ranges of whole days in the device's time zone. */
import moment from 'moment';

import { t } from '../../../shared/i18n';
import { formatDate } from '../../../shared/utils/time';

/** Each value is the start of a day that the range includes. */
export type DateRange = { firstDay: Date; lastDay: Date };

export function createDateRange(
  firstDay: moment.MomentInput,
  lastDay: moment.MomentInput,
): DateRange {
  return {
    firstDay: moment(firstDay).startOf('day').toDate(),
    lastDay: moment(lastDay).startOf('day').toDate(),
  };
}

/** Returns the `dayCount` days that end with the day of `now`. */
export function getRecentDays(dayCount: number, now: number): DateRange {
  return createDateRange(moment(now).subtract(dayCount - 1, 'days'), now);
}

export function listRangePresets(now: number) {
  const yesterday = moment(now).subtract(1, 'day');
  const lastMonth = moment(now).startOf('month').subtract(1, 'month');
  return [
    { name: 'today', range: getRecentDays(1, now) },
    { name: 'yesterday', range: createDateRange(yesterday, yesterday) },
    { name: 'last7Days', range: getRecentDays(7, now) },
    { name: 'last30Days', range: getRecentDays(30, now) },
    {
      name: 'lastMonth',
      range: createDateRange(lastMonth, moment(lastMonth).endOf('month')),
    },
  ] as const;
}

/** Sets one bound. The other bound follows if the range would be inverted. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  day: Date,
): DateRange {
  const { firstDay, lastDay }: DateRange = { ...range, [bound]: day };
  return firstDay > lastDay
    ? createDateRange(day, day)
    : createDateRange(firstDay, lastDay);
}

/** "Jan 4 – Jan 10", or "Jan 10" for a single day. */
export function formatDateRange(range: DateRange, now: number): string {
  const firstDay = formatDate(range.firstDay, now);
  const lastDay = formatDate(range.lastDay, now);
  return firstDay === lastDay
    ? firstDay
    : t('history.dates.range', { firstDay, lastDay });
}
