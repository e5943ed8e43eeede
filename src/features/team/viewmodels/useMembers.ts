/** Loads the members each time that a picker opens, so workloads are current. */
import { useCallback } from 'react';

import type { Member } from '../../../shared/api/types';
import {
  type RemoteData,
  useRemoteData,
} from '../../../shared/hooks/useRemoteData';
import { fetchMembers } from '../services/memberService';

export function useMembers(isEnabled: boolean): RemoteData<Member[]> {
  const loadMembers = useCallback(
    async () => (isEnabled ? fetchMembers() : []),
    [isEnabled],
  );
  return useRemoteData(loadMembers);
}
