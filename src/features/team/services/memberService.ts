/** Reads the organization's active members. */
import { apiClient } from '../../../shared/api/apiClient';
import type { Member, MemberList, Role } from '../../../shared/api/types';
import { compareNames } from '../../../shared/utils/text';

const ROLE_ORDER: Record<Role, number> = { technician: 0, lead: 1, admin: 2 };

/** Resolves to the members, starting with the least busy technician. */
export async function fetchMembers(): Promise<Member[]> {
  const { data } = await apiClient.get<MemberList>('/users');
  return data.items.sort(
    (first, second) =>
      ROLE_ORDER[first.role] - ROLE_ORDER[second.role] ||
      first.activeTaskCount - second.activeTaskCount ||
      compareNames(first.displayName, second.displayName),
  );
}
