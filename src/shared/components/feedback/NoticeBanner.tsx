/** A tinted message with an icon and an optional link. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  SPACE,
  type Tone,
  useTheme,
} from '../../theme';
import { joinDetails } from '../../utils/text';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';
import { ThemedText } from '../primitives/ThemedText';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  accent: 'information-outline',
  neutral: 'information-outline',
};

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  trailingText?: string;
  action?: { label: string; onPress: () => void };
};

export function NoticeBanner({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  trailingText,
  action,
}: Props) {
  const { tints } = useTheme();

  useEffect(() => {
    if (tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(joinDetails(title, message));
    }
  }, [tone, title, message]);

  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        {title ? (
          <View style={styles.titleRow}>
            <ThemedText variant="label" color={tone} style={styles.title}>
              {title}
            </ThemedText>
            {trailingText ? (
              <ThemedText variant="secondary" color={tone}>
                {trailingText}
              </ThemedText>
            ) : null}
          </View>
        ) : null}
        {message ? (
          <ThemedText
            variant="secondary"
            weight={title ? 'regular' : 'medium'}
            color={tone}
          >
            {message}
          </ThemedText>
        ) : null}
        {action && (
          <PressableArea
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <ThemedText variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </ThemedText>
          </PressableArea>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS.input,
  },
  body: { flex: 1, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1 },
  // Negative margins keep the full touch target without enlarging the banner.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -10,
    marginBottom: -SPACE.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
