/** Detects a small phone or large system text, where rows hold fewer words. */
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
