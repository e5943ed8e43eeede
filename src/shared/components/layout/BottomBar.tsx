/** The fixed bar that holds a stack screen's main actions. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_MARGIN, SPACE } from '../../theme';
import { DisabledReason } from '../feedback/DisabledReason';

type Props = { children: ReactNode; disabledReason?: string | null };

export function BottomBar({ children, disabledReason }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACE.md) }]}>
      <DisabledReason text={disabledReason} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
