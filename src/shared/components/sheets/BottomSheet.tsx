/** A modal sheet that slides up from the bottom and stays above the keyboard. */
import { noop } from 'es-toolkit';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import {
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
  ThemeOverrideContext,
} from '../../theme';
import { KeyboardAvoidingArea } from '../layout/KeyboardAvoidingArea';
import { PressableArea } from '../primitives/PressableArea';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useSheetAnimation } from './useSheetAnimation';
import { useSheetPresentation } from './useSheetPresentation';

export type SheetProps = { isVisible: boolean; onClose: () => void };

type Props = SheetProps &
  SheetContentProps & {
    /** Fills the screen, so that the sheet does not resize with its content. */
    isFullHeight?: boolean;
    /** Ignores dismissal during a request, whose failure appears in the sheet. */
    isPending?: boolean;
  };

export function BottomSheet({ isPending = false, ...props }: Props) {
  const onClose = isPending ? noop : props.onClose;
  const isPresented = useSheetPresentation(props.isVisible);
  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <ThemeOverrideContext value={null}>
        <SheetOverlay {...props} onClose={onClose} />
      </ThemeOverrideContext>
    </Modal>
  );
}

function SheetOverlay({
  isVisible,
  onClose,
  isFullHeight = false,
  ...contentProps
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { dragHandlers, scrimStyle, panelStyle } = useSheetAnimation(
    isVisible,
    onClose,
  );
  return (
    <View
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[styles.fill, !isVisible && styles.inert]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      />
      <KeyboardAvoidingArea>
        <PressableArea
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[!isFullHeight && styles.fill, { minHeight: top + SPACE.xxl }]}
        />
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: Math.max(bottom, SPACE.lg) },
            panelStyle,
          ]}
        >
          <SheetContent
            {...contentProps}
            isClosing={!isVisible}
            dragHandlers={dragHandlers}
          />
        </Animated.View>
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS.sheet,
    borderTopRightRadius: CORNER_RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));
