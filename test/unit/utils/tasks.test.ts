/** Task ordering and the overdue predicate. */
import { compareTasks, isTaskOverdue } from '../../../src/shared/utils/tasks';

const EARLIER = '2027-01-10T10:00:00+02:00';
const LATER = '2027-01-10T09:00:00Z';
const TASK = {
  priority: 'normal',
  dueAt: null,
  createdAt: EARLIER,
  taskNumber: 1,
} as const;

it.each([
  ['priority before due time', { priority: 'high' }, { dueAt: EARLIER }],
  [
    'due time before creation time',
    { dueAt: EARLIER, createdAt: LATER },
    { dueAt: LATER },
  ],
  ['a missing due time last', { dueAt: LATER }, { dueAt: null }],
  ['creation time otherwise', { taskNumber: 2 }, { createdAt: LATER }],
] as const)('orders by %s', (_rule, firstFields, secondFields) => {
  const first = { ...TASK, ...firstFields };
  const second = { ...TASK, ...secondFields };

  expect([second, first].sort(compareTasks)).toEqual([first, second]);
});

it.each([
  ['paused', EARLIER, true],
  ['open', '2027-01-11T00:00:00Z', false],
  ['open', null, false],
  ['completed', EARLIER, false],
  ['cancelled', EARLIER, false],
] as const)(
  'reports a %s task due at %s as overdue: %s',
  (status, dueAt, expected) => {
    expect(isTaskOverdue({ status, dueAt }, Date.parse(LATER))).toBe(expected);
  },
);
