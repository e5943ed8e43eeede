/** A bordered card, which is a button when it has `onPress`. */
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  CARD_GAP,
  CARD_PADDING,
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
} from '../../theme';
import { PressableArea } from '../primitives/PressableArea';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function SurfaceCard({
  children,
  onPress,
  accessibilityLabel,
  style,
}: Props) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {children}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: CARD_GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
    borderRadius: CORNER_RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
