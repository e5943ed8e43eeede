/** A square button with an icon and an optional count badge. */
import { ActivityIndicator, View } from 'react-native';

import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  useTheme,
} from '../../theme';
import { CountBadge } from '../indicators/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const isFilled = variant === 'filled';
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && styles.filled,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={theme.colors.text} />
      ) : (
        <Icon
          name={icon}
          size={22}
          color={isFilled ? 'text' : 'secondaryText'}
        />
      )}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    borderRadius: CORNER_RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -5, right: -5 },
}));
