/**
 * Sequences the Modals of sheets. iOS refuses to present a view controller
 * while a sibling is open or dismissing, so a sheet waits for the previous one.
 */
import { clamp, delay } from 'es-toolkit';
import { useEffect, useState } from 'react';

export const SHEET_EXIT_DURATION_MS = 160;
// UIKit dismisses asynchronously, and an unmounted Modal has no onDismiss.
const NATIVE_DISMISSAL_DURATION_MS = 90;
const DISMISSAL_DURATION_MS =
  SHEET_EXIT_DURATION_MS + NATIVE_DISMISSAL_DURATION_MS;

let dismissalEndTime = 0;

/** Resolves once a sheet that was just closed has left the screen. */
export function waitForSheetDismissal(): Promise<void> {
  return delay(DISMISSAL_DURATION_MS);
}

/** Returns whether the Modal is mounted, which includes its exit animation. */
export function useSheetPresentation(isVisible: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);

  // React runs every cleanup of a commit before its effects, so a sheet that
  // opens in the same commit reads the updated dismissalEndTime.
  useEffect(() => {
    if (!isVisible || !isPresented) {
      return undefined;
    }
    return () => {
      dismissalEndTime = Date.now() + DISMISSAL_DURATION_MS;
    };
  }, [isVisible, isPresented]);

  useEffect(() => {
    if (isVisible === isPresented) {
      return undefined;
    }
    const delayMs = isVisible
      ? clamp(dismissalEndTime - Date.now(), 0, DISMISSAL_DURATION_MS)
      : SHEET_EXIT_DURATION_MS;
    const timer = setTimeout(() => setIsPresented(isVisible), delayMs);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented]);

  return isPresented;
}
