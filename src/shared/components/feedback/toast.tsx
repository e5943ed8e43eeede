/** Toasts. They render under an open sheet, so sheets show errors inline. */
import { AccessibilityInfo, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getErrorMessage, t } from '../../i18n';
import { useHasBackButton } from '../../navigation/useHasBackButton';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACE,
  type Tone,
} from '../../theme';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../indicators/IconTile';
import { Icon, type IconName } from '../primitives/Icon';
import { ThemedText } from '../primitives/ThemedText';
import { TONE_ICONS } from './NoticeBanner';

const DURATION_MS = 4000;
const PRESSABLE_DURATION_MS = 6000;

type Toast = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
};

type ToastState = { latestToast: Toast | null; hiddenToast: Toast | null };

// The notifier keeps its button and a hidden toast mounted off screen, where
// screen readers would still find them.
const useToastStore = create<ToastState>(() => ({
  latestToast: null,
  hiddenToast: null,
}));

export function showToast(toast: Toast): void {
  AccessibilityInfo.announceForAccessibility(
    joinDetails(toast.title, toast.message),
  );
  useToastStore.setState({ latestToast: toast });
  Notifier.showNotification({
    Component: ToastCard,
    componentProps: { toast },
    duration: toast.onPress ? PRESSABLE_DURATION_MS : DURATION_MS,
    onPress: toast.onPress,
    onHidden: () => useToastStore.setState({ hiddenToast: toast }),
  });
}

export function showSuccessToast(title: string, message?: string): void {
  showToast({ tone: 'success', title, message });
}

export function showFailureToast(title: string, error: unknown): void {
  showToast({ tone: 'danger', title, message: getErrorMessage(error) });
}

/** Mount once, after the navigator and inside GestureHandlerRootView. */
export function ToastRoot() {
  const styles = useStyles();
  const hasBackButton = useHasBackButton();
  const isIdle = useToastStore(
    state => state.latestToast === state.hiddenToast,
  );
  return (
    <View
      aria-hidden={isIdle}
      style={[styles.overlay, hasBackButton && styles.besideBackButton]}
    >
      <NotifierRoot containerStyle={styles.container} />
    </View>
  );
}

function ToastCard({ toast }: { toast: Toast }) {
  const { title, message, tone = 'info', icon, onPress } = toast;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isHidden = useToastStore(state => state.hiddenToast === toast);
  if (isHidden) {
    return null;
  }
  return (
    <View
      accessible
      // The notifier wraps this card in its own button.
      role="alert"
      aria-label={joinDetails(title, message)}
      accessibilityHint={onPress && t('common.toastHint')}
      accessibilityActions={onPress && [{ name: 'activate' }]}
      onAccessibilityAction={onPress}
      style={[styles.card, { marginTop: top + SPACE.xs }]}
    >
      <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.body}>
        <ThemedText variant="rowTitle" numberOfLines={3}>
          {title}
        </ThemedText>
        {message ? (
          <ThemedText variant="caption" color="secondaryText" numberOfLines={2}>
            {message}
          </ThemedText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" size={22} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  besideBackButton: { left: SCREEN_MARGIN + MIN_TOUCH_SIZE },
  container: { position: 'absolute' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raisedSurface,
    boxShadow: floatingShadow,
  },
  body: { flex: 1 },
}));
