/** The due times that a lead can choose with one tap. */
import moment from 'moment';

import { t } from '../../../shared/i18n';

const WORKDAY_START_HOUR = 9;
const WORKDAY_END_HOUR = 17;
const ROUNDING_MINUTES = 15;

type DueTimePreset = { label: string; dueAt: string };

/** Returns the time two hours after `now`, rounded up to a quarter hour. */
export function getDefaultDueTime(now: number): Date {
  const time = moment(now).add(2, 'hours').startOf('minute');
  const minutes =
    Math.ceil(time.minutes() / ROUNDING_MINUTES) * ROUNDING_MINUTES;
  return time.minutes(minutes).toDate();
}

/** Returns the presets that are later than `now`. */
export function listDueTimePresets(now: number): DueTimePreset[] {
  const getTime = (dayOffset: number, hour: number): Date =>
    moment(now).add(dayOffset, 'days').hour(hour).startOf('hour').toDate();
  return [
    { label: t('taskForm.due.inTwoHours'), time: getDefaultDueTime(now) },
    { label: t('taskForm.due.endOfDay'), time: getTime(0, WORKDAY_END_HOUR) },
    { label: t('taskForm.due.tomorrow'), time: getTime(1, WORKDAY_START_HOUR) },
    {
      label: t('taskForm.due.inOneWeek'),
      time: getTime(7, WORKDAY_START_HOUR),
    },
  ]
    .filter(({ time }) => time.getTime() > now)
    .map(({ label, time }) => ({ label, dueAt: time.toISOString() }));
}
