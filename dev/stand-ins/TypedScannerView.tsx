/** The preview's camera view: a drawn picture, and an input for the label's text. */
import { Image, StyleSheet, View } from 'react-native';

import { ThemedTextInput } from '../../src/shared/components/forms/ThemedTextInput';
import type { ScannerViewProps } from '../../src/shared/platform/serialScanner';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
} from '../../src/shared/theme';
import paperJamUrl from '../fixtures/photos/paper-jam.jpg';

export function TypedScannerView({
  isActive,
  isTorchOn,
  onScan,
}: ScannerViewProps) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.view]}>
      <Image
        source={{ uri: paperJamUrl }}
        blurRadius={8}
        style={[StyleSheet.absoluteFill, !isTorchOn && styles.unlit]}
      />
      <ThemedTextInput
        aria-label="Label text"
        placeholder="Serial, then Enter"
        editable={isActive}
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  unlit: { opacity: 0.6 },
  input: {
    position: 'relative',
    width: 170,
    height: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADIUS.tag,
    backgroundColor: colors.surface,
    textAlign: 'center',
  },
}));
