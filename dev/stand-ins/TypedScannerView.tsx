/** The preview's camera view: a drawn picture, and an input for the label's text. */
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../src/shared/components';
import { ThemedTextInput } from '../../src/shared/components/forms/ThemedTextInput';
import type { ScannerViewProps } from '../../src/shared/platform/serialScanner';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SPACE,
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
        blurRadius={24}
        style={[StyleSheet.absoluteFill, !isTorchOn && styles.unlit]}
      />
      <View style={styles.label}>
        <Icon name="qrcode" size={96} color="text" />
        <ThemedTextInput
          aria-label="Label text"
          placeholder="Serial, then Enter"
          editable={isActive}
          onSubmitEditing={event => onScan(event.nativeEvent.text)}
          style={styles.input}
        />
      </View>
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
  label: {
    alignItems: 'center',
    // The scanner screen's viewfinder is above the center.
    marginBottom: 70,
    paddingTop: SPACE.md,
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: colors.surface,
  },
  input: { width: 156, height: MIN_TOUCH_SIZE, textAlign: 'center' },
}));
