/** The line that says why the buttons below it are disabled. */
import { StyleSheet } from 'react-native';

import { ThemedText } from '../primitives/ThemedText';

type Props = { text?: string | null };

export function DisabledReason({ text }: Props) {
  return text ? (
    <ThemedText variant="caption" color="secondaryText" style={styles.text}>
      {text}
    </ThemedText>
  ) : null;
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
