/** A row with a title, an optional subtitle, and leading and trailing parts. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CARD_PADDING,
  type ColorName,
  type FontWeight,
  SPACE,
} from '../../theme';
import { Icon } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';
import { ThemedText } from '../primitives/ThemedText';

type Props = {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  titleWeight?: FontWeight;
  maxTitleLines?: number;
  maxSubtitleLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Content under the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  titleWeight,
  maxTitleLines,
  maxSubtitleLines,
  leading,
  trailing,
  children,
  hasChevron = false,
  onPress,
  role = 'button',
  isChecked,
  isDisabled = false,
  accessibilityLabel,
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <ThemedText
          variant="rowTitle"
          color={isDisabled ? 'secondaryText' : titleColor}
          weight={titleWeight}
          numberOfLines={maxTitleLines}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="secondaryText"
            numberOfLines={maxSubtitleLines}
          >
            {subtitle}
          </ThemedText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableArea
      role={role}
      aria-label={accessibilityLabel ?? title}
      accessibilityHint={
        accessibilityLabel ? undefined : (subtitle ?? undefined)
      }
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  body: { flex: 1 },
});
