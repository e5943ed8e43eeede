/** Animation hooks that follow the system's reduced motion setting. */
import { useEffect, useInsertionEffect, useRef, useState } from 'react';
import { AccessibilityInfo, LayoutAnimation } from 'react-native';

const ROW_ANIMATION_DURATION_MS = 220;

export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsMotionReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Animates a list's rows in and out whenever `rowCount` changes. */
export function useRowAnimation(rowCount: number): void {
  const isMotionReduced = useIsMotionReduced();
  const previousRowCount = useRef(rowCount);
  // configureNext must precede the native commit; layout effects run after it.
  useInsertionEffect(() => {
    if (rowCount !== previousRowCount.current && !isMotionReduced) {
      LayoutAnimation.configureNext(
        LayoutAnimation.create(
          ROW_ANIMATION_DURATION_MS,
          'easeInEaseOut',
          'opacity',
        ),
      );
    }
    previousRowCount.current = rowCount;
  }, [rowCount, isMotionReduced]);
}
