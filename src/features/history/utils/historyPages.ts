/**
 * Operations on the loaded pages of one query. The pages hold, newest first,
 * every matching task down to the last page's cursor.
 */
import { differenceBy, groupBy, orderBy } from 'es-toolkit';
import moment from 'moment';

import type { TaskPage, TaskSummary } from '../../../shared/api/types';
import { getClosedTime, type HistoryQuery, matchesQuery } from './historyQuery';

export function listPageTasks(pages: TaskPage[]): TaskSummary[] {
  return pages.flatMap(page => page.items);
}

export function getNextCursor(pages: TaskPage[]): string | null {
  return pages.at(-1)?.nextCursor ?? null;
}

/** Keeps the older tasks that adjoin `firstPage`, and so the scroll position. */
export function replaceFirstPage(
  pages: TaskPage[],
  firstPage: TaskPage,
): TaskPage[] {
  const tasks = listPageTasks(pages);
  const lastId = firstPage.items.at(-1)?.id;
  const lastIndex = tasks.findIndex(task => task.id === lastId);
  if (firstPage.nextCursor === null || lastIndex === -1) {
    return [firstPage];
  }
  const olderTasks = tasks.slice(lastIndex + 1);
  return [firstPage, { items: olderTasks, nextCursor: getNextCursor(pages) }];
}

/**
 * Adds the `candidates` that belong within the loaded pages. Returns `pages`
 * itself if there are none.
 */
export function insertClosedTasks(
  pages: TaskPage[],
  query: HistoryQuery,
  candidates: TaskSummary[],
): TaskPage[] {
  const [firstPage, ...olderPages] = pages;
  const tasks = listPageTasks(pages);
  const oldestTask = tasks.at(-1);
  const isWithinPages = (task: TaskSummary): boolean =>
    getNextCursor(pages) === null ||
    (oldestTask !== undefined &&
      getClosedTime(task) > getClosedTime(oldestTask));
  const newTasks = differenceBy(
    candidates.filter(task => matchesQuery(task, query) && isWithinPages(task)),
    tasks,
    task => task.id,
  );
  if (firstPage === undefined || newTasks.length === 0) {
    return pages;
  }
  const items = orderBy(
    [...newTasks, ...firstPage.items],
    [getClosedTime],
    ['desc'],
  );
  return [{ ...firstPage, items }, ...olderPages];
}

/** Returns one list section per local day. `key` is that day, in ISO 8601. */
export function groupTasksByDay(tasks: TaskSummary[]) {
  const tasksByDay = groupBy(tasks, task =>
    moment(getClosedTime(task)).format(moment.HTML5_FMT.DATE),
  );
  return Object.entries(tasksByDay).map(([key, data]) => ({ key, data }));
}
