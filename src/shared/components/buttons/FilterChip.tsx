/** Filter chips, and the horizontally scrolling bar that holds them. */
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { t } from '../../i18n';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACE,
} from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';
import { ThemedText } from '../primitives/ThemedText';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  hasMenu?: boolean;
  /** Adds a clear button while the chip is selected. */
  onClear?: () => void;
  accessibilityLabel?: string;
};

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  hasMenu = false,
  onClear,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'secondaryText';
  const isClearable = isSelected && onClear !== undefined;
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, isSelected && styles.selectedPill]} />
      <PressableArea
        aria-label={accessibilityLabel}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.target, isClearable && styles.clearableTarget]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <ThemedText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </ThemedText>
        {hasMenu && !isClearable && (
          <Icon name="chevron-down" size={16} color={color} />
        )}
      </PressableArea>
      {isClearable && (
        <PressableArea
          aria-label={t('common.clearValue', { label })}
          onPress={() => onClear()}
          style={styles.target}
        >
          <Icon name="close" size={16} color={color} />
        </PressableArea>
      )}
    </View>
  );
}

export function FilterBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  chip: { flexDirection: 'row' },
  // The visible pill is shorter than the touch target that covers it.
  pill: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: CORNER_RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
  },
  clearableTarget: { paddingRight: 0, marginRight: -SPACE.sm },
  label: { maxWidth: 220 },
}));
