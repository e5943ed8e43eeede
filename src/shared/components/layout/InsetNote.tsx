/** Free text on an inset background: a note, a resolution or kiosk notes. */
import { View } from 'react-native';

import { createThemedStyles, SPACE } from '../../theme';
import { ThemedText } from '../primitives/ThemedText';

type Props = { text: string; numberOfLines?: number };

export function InsetNote({ text, numberOfLines }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <ThemedText variant="secondary" numberOfLines={numberOfLines}>
        {text}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
}));
