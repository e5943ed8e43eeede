import { createDateRange } from '../../../src/features/history/utils/dateRanges';
import {
  groupTasksByDay,
  insertClosedTasks,
  replaceFirstPage,
} from '../../../src/features/history/utils/historyPages';
import {
  buildHistoryQuery,
  DEFAULT_HISTORY_FILTER,
  matchesQuery,
} from '../../../src/features/history/utils/historyQuery';
import type { TaskPage, TaskSummary } from '../../../src/shared/api/types';

/** Returns a task that closed at this local time in January 2027. */
function buildTask(day: number, hour = 12, minute = 0): TaskSummary {
  const closedAt = new Date(2027, 0, day, hour, minute).toISOString();
  // The functions under test read no other field.
  return { id: closedAt, closedAt } as TaskSummary;
}

function buildPage(days: number[], nextCursor: string | null): TaskPage {
  return { items: days.map(day => buildTask(day)), nextCursor };
}

describe('replaceFirstPage', () => {
  const pages = [buildPage([8, 7], 'after 7'), buildPage([6, 5], 'after 5')];

  it('keeps the older tasks and their cursor when the new page overlaps', () => {
    const firstPage = buildPage([9, 8], 'after 8');

    expect(replaceFirstPage(pages, firstPage)).toEqual([
      firstPage,
      buildPage([7, 6, 5], 'after 5'),
    ]);
  });

  it('discards the older tasks when others may be missing in between', () => {
    const firstPage = buildPage([12, 11], 'after 11');

    expect(replaceFirstPage(pages, firstPage)).toEqual([firstPage]);
  });
});

describe('insertClosedTasks', () => {
  const pages = [buildPage([8, 6], 'after 6')];

  it('inserts tasks in closing order', () => {
    expect(insertClosedTasks(pages, {}, [buildTask(7), buildTask(9)])).toEqual([
      buildPage([9, 8, 7, 6], 'after 6'),
    ]);
  });

  it.each([
    ['is listed already', 8],
    ['belongs to a page that is not loaded', 2],
  ])('ignores a task that %s', (_reason, day) => {
    expect(insertClosedTasks(pages, {}, [buildTask(day)])).toBe(pages);
  });
});

it('starts a new section at local midnight', () => {
  const tasks = [buildTask(9, 0, 0), buildTask(8, 23, 59), buildTask(8, 0, 0)];

  expect(groupTasksByDay(tasks)).toEqual([
    { key: '2027-01-09', data: tasks.slice(0, 1) },
    { key: '2027-01-08', data: tasks.slice(1) },
  ]);
});

it('matches a date range from its first local midnight to the end of its last day', () => {
  const dateRange = createDateRange('2027-01-04', '2027-01-10');
  const query = buildHistoryQuery(
    { ...DEFAULT_HISTORY_FILTER, dateRange },
    'everyone',
    'user-1',
  );
  const inside = [buildTask(4, 0, 0), buildTask(10, 23, 59)];
  const outside = [buildTask(3, 23, 59), buildTask(11, 0, 0)];

  expect(
    [...inside, ...outside].filter(task => matchesQuery(task, query)),
  ).toEqual(inside);
});
