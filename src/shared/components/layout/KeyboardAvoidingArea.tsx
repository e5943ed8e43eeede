/** Keeps content that reaches the bottom of the screen above the keyboard. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../theme';

type Props = { children: ReactNode };

export function KeyboardAvoidingArea({ children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window, so it needs this too.
      behavior="padding"
      // The keyboard may cover the content's bottom safe-area padding.
      keyboardVerticalOffset={Math.min(0, SPACE.md - bottom)}
      style={styles.area}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
