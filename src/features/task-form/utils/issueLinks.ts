/** Which issues a task can link, and the field values that they suggest. */
import type { IssueSummary, PrinterDetail } from '../../../shared/api/types';
import { MAX_TITLE_LENGTH, type TaskFormValues } from './taskFormSchema';

const SUPPLY_ISSUE_CODES = ['toner_low', 'paper_low'];

/** Returns the unlinked issues, and those that `taskId` already links. */
export function listLinkableIssues(
  printer: PrinterDetail | null | undefined,
  taskId: string,
): IssueSummary[] {
  return (printer?.openIssues ?? []).filter(
    issue => issue.state === 'open' || issue.taskId === taskId,
  );
}

export function suggestTitle(issues: IssueSummary[]): string {
  return issues
    .map(issue => issue.summary)
    .join(', ')
    .slice(0, MAX_TITLE_LENGTH);
}

export function suggestType(issues: IssueSummary[]): TaskFormValues['type'] {
  const isRefill =
    issues.length > 0 &&
    issues.every(({ code }) => SUPPLY_ISSUE_CODES.includes(code ?? ''));
  return isRefill ? 'maintenance' : 'repair';
}
