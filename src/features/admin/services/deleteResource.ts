/** The DELETE request that every admin service sends. */
import { apiClient } from '../../../shared/api/apiClient';

/** Accepts 404, so that a retry after a lost response succeeds. */
export async function deleteResource(path: string): Promise<void> {
  await apiClient.delete(path, {
    validateStatus: status => status === 204 || status === 404,
  });
}
