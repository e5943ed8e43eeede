/** A small icon followed by text. */
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, ThemedText } from '../../../shared/components';
import type { ColorName, FontWeight } from '../../../shared/theme';

type Props = {
  icon: IconName;
  text: string;
  color?: ColorName;
  textColor?: ColorName;
  weight?: FontWeight;
  numberOfLines?: number;
};

export function IconLabel({
  icon,
  text,
  color = 'secondaryText',
  textColor = color,
  weight,
  numberOfLines,
}: Props) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={17} color={color} />
      <ThemedText
        variant="caption"
        color={textColor}
        weight={weight}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
