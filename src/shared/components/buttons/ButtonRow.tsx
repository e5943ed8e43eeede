/** A dismissing button beside a wider main button; they stack if too wide. */
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../theme';
import { Button } from './Button';

type Props = {
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
};

export function ButtonRow({ secondary, primary }: Props) {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 8, maxWidth: '100%' },
});
