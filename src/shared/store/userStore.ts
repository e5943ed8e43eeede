/** Creates zustand stores that persist under the signed-in user's id. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { throttle } from 'es-toolkit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';

import { runInBackground } from '../api/runInBackground';

/** A burst of events writes a cache at most once in this interval. */
export const CACHE_WRITE_INTERVAL_MS = 2_000;

type UserStorage = {
  /** Loads the stored state of `userId`, and saves later changes under that id. */
  open: (userId: string) => Promise<void>;
  /** False while closed or after a failed read, when changes are not stored. */
  isWritable: () => boolean;
  /** Resolves when the pending write has finished. */
  flush: () => Promise<void>;
  /** Saves the state, then resets it in memory. */
  close: () => Promise<void>;
  /** Deletes the stored state of `userId`. */
  erase: (userId: string) => Promise<void>;
};

type Options<State> = {
  name: string;
  version: number;
  initialState: State;
  writeIntervalMs: number;
  /** Reduces the state to the part that is stored. */
  limitState?: (state: State, userId: string) => Partial<State>;
};

export function createUserStore<State extends object>({
  name,
  version,
  initialState,
  writeIntervalMs,
  limitState = state => state,
}: Options<State>): [UseBoundStore<StoreApi<State>>, UserStorage] {
  const getKey = (userId: string): string => `platen.${userId}.${name}`;
  let openUserId: string | null = null;
  let lastWrite = Promise.resolve();

  const scheduleWrite = throttle(
    (userId: string, state: State) => {
      const json = JSON.stringify({
        version,
        state: limitState(state, userId),
      });
      const writeEntry = (): Promise<void> =>
        AsyncStorage.setItem(getKey(userId), json);
      // Writes are chained so that an older state cannot overwrite a newer one.
      lastWrite = lastWrite.then(writeEntry, writeEntry);
      runInBackground(lastWrite);
    },
    writeIntervalMs,
    { edges: ['trailing'] },
  );

  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      version,
      skipHydration: true,
      merge: storedState => Object.assign({}, initialState, storedState),
      storage: {
        // Only scheduleWrite writes this key, and `version` names its format.
        getItem: async key =>
          JSON.parse(
            (await AsyncStorage.getItem(key)) ?? 'null',
          ) as StorageValue<State> | null,
        setItem: (_key, { state }) =>
          openUserId !== null && scheduleWrite(openUserId, state),
        removeItem: key => AsyncStorage.removeItem(key),
      },
    }),
  );

  const storage: UserStorage = {
    async open(userId) {
      useStore.persist.setOptions({ name: getKey(userId) });
      await useStore.persist.rehydrate();
      // After a failed read nothing is written, so the entry stays intact.
      openUserId = useStore.persist.hasHydrated() ? userId : null;
    },
    isWritable: () => openUserId !== null,
    flush() {
      scheduleWrite.flush();
      return lastWrite;
    },
    close() {
      scheduleWrite.flush();
      scheduleWrite.cancel();
      openUserId = null;
      useStore.setState(initialState, true);
      return lastWrite;
    },
    erase: userId => AsyncStorage.removeItem(getKey(userId)),
  };
  return [useStore, storage];
}
