/** Reports and dismisses issues, then refetches their printer. */
import { apiClient } from '../../../shared/api/apiClient';
import { runInBackground } from '../../../shared/api/runInBackground';
import type { IssueCreate, IssueSummary } from '../../../shared/api/types';
import { fetchPrinter } from '../../../shared/services/printerService';

export async function reportIssue(issue: IssueCreate): Promise<IssueSummary> {
  const { data } = await apiClient.post<IssueSummary>('/issues', issue);
  runInBackground(fetchPrinter(issue.printerId));
  return data;
}

export async function dismissIssue(issue: IssueSummary): Promise<void> {
  try {
    await apiClient.post(`/issues/${issue.id}/dismiss`);
  } finally {
    // A refusal means that the stored issue is outdated, so refetch then too.
    runInBackground(fetchPrinter(issue.printerId));
  }
}
