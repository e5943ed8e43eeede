/** The entrance, exit and drag-to-close motion of a sheet. */
import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderEvent,
  useWindowDimensions,
  type ViewProps,
} from 'react-native';

import { useIsMotionReduced } from '../../hooks/motion';
import { SHEET_EXIT_DURATION_MS } from './useSheetPresentation';

const ENTER_DURATION_MS = 280;
const ENTER_EASING = Easing.bezier(0.1, 0.8, 0.2, 1);
const EXIT_EASING = Easing.bezier(0.4, 0, 1, 1);
const CLOSE_DRAG_DISTANCE = 80;

function animateOffset(offset: Animated.Value, toValue: number) {
  const isEntering = toValue === 0;
  return Animated.timing(offset, {
    toValue,
    duration: isEntering ? ENTER_DURATION_MS : SHEET_EXIT_DURATION_MS,
    easing: isEntering ? ENTER_EASING : EXIT_EASING,
    useNativeDriver: true,
  });
}

export function useSheetAnimation(isVisible: boolean, onClose: () => void) {
  const { height } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(height));
  const dragStartY = useRef(0);

  useEffect(() => {
    const animation = animateOffset(offset, isVisible ? 0 : height);
    animation.start();
    return () => animation.stop();
  }, [height, isVisible, offset]);

  const getDragDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - dragStartY.current);

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      dragStartY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => offset.setValue(getDragDistance(event)),
    onResponderTerminate: () => animateOffset(offset, 0).start(),
    onResponderRelease: event => {
      // The owner may keep the sheet open; if not, the exit animation takes over.
      animateOffset(offset, 0).start();
      if (getDragDistance(event) > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    },
  };

  const fadeStyle = {
    opacity: offset.interpolate({
      inputRange: [0, height],
      outputRange: [1, 0],
    }),
  };
  return {
    dragHandlers,
    scrimStyle: fadeStyle,
    panelStyle: isMotionReduced
      ? fadeStyle
      : { transform: [{ translateY: offset }] },
  };
}
