/** Date and time formatting in the local time zone. */
import {
  formatDate,
  formatDayAndTime,
  formatDayHeading,
  formatDueTime,
  formatRecentTime,
} from '../../../src/shared/utils/time';

const NOW = Date.parse('2027-01-10T09:41:00');

it.each([
  [null, 'No due date'],
  ['2027-01-10T09:15:00', 'Overdue · due 9:15\u00a0AM'],
  ['2027-01-10T09:41:00', 'Overdue · due 9:41\u00a0AM'],
  ['2027-01-08T16:00:00', 'Overdue · due Jan 8, 4:00\u00a0PM'],
  ['2027-01-10T23:59:00', 'Due today, 11:59\u00a0PM'],
  ['2027-01-11T00:00:00', 'Due tomorrow, 12:00\u00a0AM'],
  ['2027-01-12T09:00:00', 'Due Tue, 9:00\u00a0AM'],
  ['2027-01-17T09:00:00', 'Due Jan 17, 9:00\u00a0AM'],
])('formats the due time %s as "%s"', (dueAt, expected) => {
  expect(formatDueTime(dueAt, NOW)).toBe(expected);
});

it.each([
  ['2027-01-10T00:00:00', 'Today'],
  ['2027-01-09T23:59:00', 'Yesterday'],
  ['2027-01-08T12:00:00', 'Friday, Jan 8'],
])('formats the day of %s as "%s"', (value, expected) => {
  expect(formatDayHeading(value, NOW)).toBe(expected);
});

it.each([
  ['2027-01-10T09:41:30', 'Just now'],
  ['2027-01-10T09:37:00', '4 min ago'],
  ['2027-01-10T08:41:00', '8:41\u00a0AM'],
])('formats the recent time %s as "%s"', (value, expected) => {
  expect(formatRecentTime(value, NOW)).toBe(expected);
});

it('adds the year to a date in another year', () => {
  expect(formatDate('2026-12-18T12:00:00', NOW)).toBe('Dec 18, 2026');
});

it('capitalizes a day and time that stands alone', () => {
  expect(formatDayAndTime('2027-01-10T09:15:00', NOW)).toBe(
    'Today, 9:15\u00a0AM',
  );
});
