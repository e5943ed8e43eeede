/** Margins that keep scrolling content clear of the screen's edges and bars. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN, SPACE } from '../../theme';

const FLOATING_BUTTON_CLEARANCE = 72;

type Options = {
  gap?: number;
  hasFilterBar?: boolean;
  hasFloatingButton?: boolean;
};

/** Returns the bottom safe-area inset, or 0 where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns the `contentContainerStyle` for a screen's list or scroll view. */
export function useContentStyle({
  gap = CARD_GAP,
  hasFilterBar = false,
  hasFloatingButton = false,
}: Options = {}): ViewStyle {
  const bottomInset = useBottomInset();
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0;
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: hasFilterBar ? 2 : SPACE.md,
    paddingBottom: bottomInset + SCREEN_MARGIN + clearance,
  };
}
