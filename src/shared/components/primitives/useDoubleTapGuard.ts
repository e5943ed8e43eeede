/**
 * The first tap of a double tap can put another control under the finger:
 * Resume after Pause, a sheet's Delete button, or a switch behind a form.
 */
import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

type Tap = { controlId: string; x: number; y: number; timestamp: number };

let acceptedTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/** The returned function rejects a double tap that began on another control. */
export function useDoubleTapGuard(): (event: GestureResponderEvent) => boolean {
  const controlId = useId();
  return ({ nativeEvent: { pageX: x, pageY: y }, timeStamp: timestamp }) => {
    // A press by keyboard or screen reader has no coordinates.
    if (!x && !y) {
      return true;
    }
    const tap = { controlId, x, y, timestamp };
    if (
      acceptedTap &&
      acceptedTap.controlId !== controlId &&
      isDoubleTap(acceptedTap, tap)
    ) {
      return false;
    }
    acceptedTap = tap;
    return true;
  };
}
