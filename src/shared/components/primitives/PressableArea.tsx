/** A Pressable that has the button role and dims while it is pressed. */
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function PressableArea({ style, onPress, ...pressableProps }: Props) {
  const acceptPress = useDoubleTapGuard();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={event => {
        if (acceptPress(event)) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
