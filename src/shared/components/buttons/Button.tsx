/** A labelled button. While loading, it shows a spinner and ignores presses. */
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SPACE,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';
import { ThemedText } from '../primitives/ThemedText';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  tonal: 'info',
  danger: 'onFill',
  dangerTonal: 'danger',
  link: 'info',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const color = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} color={color} />}
        <ThemedText
          variant={size === 'regular' ? 'cardTitle' : 'rowTitle'}
          color={color}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={theme.colors[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  regular: { minHeight: 52, borderRadius: CORNER_RADIUS.button },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 78,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER_RADIUS.input,
  },
  primary: { backgroundColor: colors.primaryFill },
  secondary: {
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tonal: { backgroundColor: tints.info },
  danger: { backgroundColor: colors.dangerFill },
  dangerTonal: { backgroundColor: tints.danger },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  disabled: { backgroundColor: tints.neutral },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  // The label keeps its space, so that the button does not resize.
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
