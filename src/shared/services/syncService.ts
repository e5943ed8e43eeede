/** Refetches the profile and the lists that the stores hold. */
import { toApiError } from '../api/apiError';
import { runInBackground } from '../api/runInBackground';
import { getProfile, useSessionStore } from '../store/sessionStore';
import { recordSynchronization, useSyncStore } from '../store/syncStore';
import { getOwnTasks } from '../store/taskStore';
import { fetchPrinter, fetchPrinters } from './printerService';
import { fetchProfile } from './profileService';
import { fetchTask, fetchTaskLists } from './taskService';

let lastRun = Promise.resolve();
let isRunQueued = false;

/** Caches the user's own tasks and their printers, so that they open offline. */
async function fetchOwnTaskDetails(): Promise<void> {
  for (const task of getOwnTasks(getProfile().user.id)) {
    await Promise.all([fetchTask(task.id), fetchPrinter(task.printerId)]);
  }
}

async function runSynchronization(): Promise<void> {
  isRunQueued = false;
  if (useSessionStore.getState().status !== 'signed_in') {
    return;
  }
  try {
    await fetchProfile();
    await Promise.all([fetchTaskLists(), fetchPrinters()]);
    recordSynchronization();
    runInBackground(fetchOwnTaskDetails());
  } catch (error) {
    useSyncStore.setState({ error: toApiError(error) });
  }
}

/**
 * Resolves after a run that starts no earlier than this call. Runs never
 * overlap, and a failure is recorded in the sync store.
 */
export function synchronize(): Promise<void> {
  if (!isRunQueued) {
    isRunQueued = true;
    lastRun = lastRun.then(runSynchronization);
  }
  return lastRun;
}
