/** A task's description, which is optional. */
import { StyleSheet } from 'react-native';

import { ThemedText } from '../../../shared/components';

type Props = { text: string };

export function TaskDescription({ text }: Props) {
  return text === '' ? null : (
    <ThemedText selectable style={styles.text}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  text: { padding: 2 },
});
