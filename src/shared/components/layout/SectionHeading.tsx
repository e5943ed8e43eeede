/** The heading above a group of cards or rows: "Open issues · 2". */
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ThemedText } from '../primitives/ThemedText';

type Props = {
  title: string;
  count?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({ title, count, trailing, style }: Props) {
  return (
    <View style={[styles.heading, style]}>
      <ThemedText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.title}
      >
        {joinDetails(title, count?.toString())}
      </ThemedText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: 6,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
});
