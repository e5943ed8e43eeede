/** Reads the organization's active members. */
import { apiClient } from '../../../shared/api/apiClient';
import type { Member, MemberList } from '../../../shared/api/types';
import { compareNames } from '../../../shared/utils/text';

/** Resolves to the members, those with the fewest active tasks first. */
export async function fetchMembers(): Promise<Member[]> {
  const { data } = await apiClient.get<MemberList>('/users');
  return data.items.sort(
    (first, second) =>
      first.activeTaskCount - second.activeTaskCount ||
      compareNames(first.displayName, second.displayName),
  );
}
