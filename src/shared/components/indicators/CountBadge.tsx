/** A count in a filled circle. It renders nothing for zero. */
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, useTheme } from '../../theme';
import { ThemedText } from '../primitives/ThemedText';

const MAX_DISPLAYED_COUNT = 99;

type Props = {
  count: number;
  color?: 'dangerFill' | 'primaryFill';
  size?: 'small' | 'large';
};

export function CountBadge({
  count,
  color = 'dangerFill',
  size = 'small',
}: Props) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[styles.badge, styles[size], { backgroundColor: colors[color] }]}
    >
      <ThemedText
        variant={size === 'small' ? 'tag' : 'caption'}
        weight="bold"
        color="onFill"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: CORNER_RADIUS.pill,
  },
  small: { minWidth: 19, minHeight: 19 },
  large: { minWidth: 26, minHeight: 26 },
});
