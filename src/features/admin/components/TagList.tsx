/** A wrapping line of tags under a row's subtitle. */
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

export function TagList({ children }: PropsWithChildren) {
  return <View style={styles.tags}>{children}</View>;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
