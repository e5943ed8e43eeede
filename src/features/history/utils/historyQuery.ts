/** History's filter, and the request parameters that it translates to. */
import moment from 'moment';

import type {
  PrinterSummary,
  Profile,
  TaskSummary,
} from '../../../shared/api/types';
import type { DateRange } from './dateRanges';

export type HistoryScope = 'mine' | 'everyone';

export type HistoryFilter = {
  dateRange: DateRange | null;
  printer: PrinterSummary | null;
  /** Null selects the user's default scope. */
  scope: HistoryScope | null;
};

export type HistoryQuery = {
  assigneeId?: string;
  printerId?: string;
  /** Inclusive. */
  closedFrom?: string;
  /** Exclusive. */
  closedTo?: string;
};

export const DEFAULT_HISTORY_FILTER: HistoryFilter = {
  dateRange: null,
  printer: null,
  scope: null,
};

/** Users who dispatch tasks close few of their own, so they see the team's. */
function getDefaultScope({ permissions }: Profile): HistoryScope {
  return permissions.includes('manage_tasks') ? 'everyone' : 'mine';
}

export function resolveScope(
  filter: HistoryFilter,
  profile: Profile,
): HistoryScope {
  return profile.permissions.includes('view_team_tasks')
    ? (filter.scope ?? getDefaultScope(profile))
    : 'mine';
}

export function buildHistoryQuery(
  { dateRange, printer }: HistoryFilter,
  scope: HistoryScope,
  userId: string,
): HistoryQuery {
  return {
    ...(scope === 'mine' && { assigneeId: userId }),
    ...(printer && { printerId: printer.id }),
    ...(dateRange && {
      closedFrom: dateRange.firstDay.toISOString(),
      closedTo: moment(dateRange.lastDay).add(1, 'day').toISOString(),
    }),
  };
}

/** Returns `closedAt` in epoch milliseconds. */
export function getClosedTime({ id, closedAt }: TaskSummary): number {
  if (closedAt === null) {
    throw new Error(`closedAt is null: task_id=${id}`);
  }
  return Date.parse(closedAt);
}

export function matchesQuery(
  task: TaskSummary,
  { assigneeId, printerId, closedFrom, closedTo }: HistoryQuery,
): boolean {
  return (
    task.closedAt !== null &&
    (!assigneeId || task.assigneeId === assigneeId) &&
    (!printerId || task.printerId === printerId) &&
    (!closedFrom || getClosedTime(task) >= Date.parse(closedFrom)) &&
    (!closedTo || getClosedTime(task) < Date.parse(closedTo))
  );
}
