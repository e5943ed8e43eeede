/** Who is signed in. The profile is cached for a cold start without a network. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Permission, Profile } from '../api/types';

type StatusWithoutProfile =
  | 'restoring'
  | 'signed_out'
  | 'sign_in_failed'
  | 'expired'
  | 'not_authorized'
  | 'profile_unavailable';

type SessionState = {
  status: StatusWithoutProfile | 'signed_in';
  profile: Profile | null;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ status: 'restoring', profile: null }), {
    name: 'platen.profile',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ profile }) => ({ profile }),
    skipHydration: true,
  }),
);

export function setProfile(profile: Profile): void {
  useSessionStore.setState({ status: 'signed_in', profile });
}

/** Leaves the signed-in state, and removes the cached profile. */
export function setSessionStatus(status: StatusWithoutProfile): void {
  useSessionStore.setState({ status, profile: null });
}

function selectProfile({ status, profile }: SessionState): Profile {
  if (profile === null) {
    throw new Error(`profile read without a session: status=${status}`);
  }
  return profile;
}

export function getProfile(): Profile {
  return selectProfile(useSessionStore.getState());
}

/** Returns the profile. Only screens of a signed-in user can call it. */
export function useProfile(): Profile {
  return useSessionStore(selectProfile);
}

export function useHasPermission(permission: Permission): boolean {
  return useSessionStore(
    ({ profile }) => profile?.permissions.includes(permission) ?? false,
  );
}
