/** A short tinted label. With a dot it is a pill, which marks a status. */
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';
import { ThemedText } from '../primitives/ThemedText';

type Props = { label: string; tone: Tone; icon?: IconName; hasDot?: boolean };

export function Tag({ label, tone, icon, hasDot = false }: Props) {
  const { colors, tints } = useTheme();
  return (
    <View
      style={[
        styles.tag,
        hasDot && styles.pill,
        { backgroundColor: tints[tone] },
      ]}
    >
      {hasDot && (
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
      {icon && <Icon name={icon} size={14} color={tone} />}
      <ThemedText
        variant="tag"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER_RADIUS.tag,
  },
  pill: { borderRadius: CORNER_RADIUS.pill },
  dot: { width: 6, height: 6, borderRadius: CORNER_RADIUS.pill },
});
