/** The viewfinder, hint and torch button over the camera preview. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';

import { Icon, PressableArea, ThemedText } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import {
  CORNER_RADIUS,
  createThemedStyles,
  SCREEN_MARGIN,
  SPACE,
  useTheme,
} from '../../../shared/theme';

const VIEWFINDER_PATH =
  'M3 51V27A24 24 0 0 1 27 3H51 M189 3H213A24 24 0 0 1 237 27V51 ' +
  'M237 189V213A24 24 0 0 1 213 237H189 M51 237H27A24 24 0 0 1 3 213V189';

type Props = {
  isTorchOn: boolean;
  onToggleTorch: () => void;
  resultPanel: ReactNode;
};

export function CameraOverlay({
  isTorchOn,
  onToggleTorch,
  resultPanel,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const torchColor = isTorchOn ? 'brandNavy' : 'onFill';
  return (
    <View style={[styles.overlay, { paddingBottom: bottom + SPACE.lg }]}>
      <View aria-hidden style={styles.viewfinder}>
        <Svg width={240} height="100%" viewBox="0 0 240 240">
          <G fill="none" strokeLinecap="round">
            {/* The dark outline keeps the corners visible on a white label. */}
            <Path d={VIEWFINDER_PATH} stroke={colors.scrim} strokeWidth={6} />
            <Path d={VIEWFINDER_PATH} stroke={colors.onFill} strokeWidth={4} />
          </G>
        </Svg>
      </View>
      {resultPanel ?? (
        <View style={styles.hint}>
          <ThemedText weight="medium" color="onFill" style={styles.hintText}>
            {t('scanner.hint')}
          </ThemedText>
        </View>
      )}
      <PressableArea
        role="switch"
        aria-label={t('scanner.torch')}
        aria-checked={isTorchOn}
        onPress={onToggleTorch}
        style={[styles.torch, isTorchOn && styles.checkedTorch]}
      >
        <Icon
          name={isTorchOn ? 'flashlight' : 'flashlight-off'}
          size={22}
          color={torchColor}
        />
        <ThemedText variant="cardTitle" color={torchColor}>
          {t('scanner.torch')}
        </ThemedText>
      </PressableArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Touches pass through to the camera, which focuses and zooms on them.
  overlay: {
    flex: 1,
    gap: SPACE.lg,
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  viewfinder: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  hint: {
    alignSelf: 'center',
    maxWidth: 300,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: colors.scrim,
  },
  hintText: { textAlign: 'center' },
  torch: {
    alignSelf: 'center',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.xxl,
    borderRadius: CORNER_RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.brandNavy,
  },
  checkedTorch: {
    borderColor: colors.onFill,
    backgroundColor: colors.onFill,
  },
}));
