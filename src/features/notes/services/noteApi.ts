/** Sends one note to the server. */
import { apiClient } from '../../../shared/api/apiClient';
import type { ApiError } from '../../../shared/api/apiError';
import type { NoteCreate, TimelineEntry } from '../../../shared/api/types';
import { appendTimelineEntry } from '../../../shared/store/taskStore';

export async function postNote(
  taskId: string,
  note: NoteCreate,
): Promise<void> {
  const { data } = await apiClient.post<TimelineEntry>(
    `/tasks/${taskId}/notes`,
    note,
  );
  appendTimelineEntry(data);
}

/** True when the failure concerns the connection or server, and not the note. */
export function isRetryable({ status }: ApiError): boolean {
  return status === null || status === 429 || status >= 500;
}
