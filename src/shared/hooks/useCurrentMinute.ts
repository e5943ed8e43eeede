/** A clock that re-renders its users once a minute, from a single timer. */
import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function scheduleTick(): void {
  timer = setTimeout(
    () => {
      scheduleTick();
      listeners.forEach(listener => listener());
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timer);
    }
  };
}

/** Returns the start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToTicks, getCurrentMinute);
}
