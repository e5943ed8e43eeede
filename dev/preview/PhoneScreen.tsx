/** Gives the app a phone's safe-area insets, and draws the system bars in them. */
import moment from 'moment';
import { type PropsWithChildren, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { Icon, ThemedText } from '../../src/shared/components';
import { useCurrentMinute } from '../../src/shared/hooks/useCurrentMinute';
import { useSessionStore } from '../../src/shared/store/sessionStore';
import { lightTheme, SPACE } from '../../src/shared/theme';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
const STATUSES_WITHOUT_HEADER = ['not_authorized', 'profile_unavailable'];

export function PhoneScreen({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const currentMinute = useCurrentMinute();
  const statusBarColor = useSessionStore(({ status }) =>
    STATUSES_WITHOUT_HEADER.includes(status) ? 'text' : 'onFill',
  );
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = width >= 360 ? NOTCHED_INSETS : SMALL_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {createPortal(
        <aside aria-hidden>
          <View style={[styles.statusBar, { height: insets.top }]}>
            <ThemedText
              variant="rowTitle"
              color={statusBarColor}
              style={styles.clock}
            >
              {moment(currentMinute).format('h:mm')}
            </ThemedText>
            <Icon name="signal" size={15} color={statusBarColor} />
            <Icon name="wifi" size={15} color={statusBarColor} />
            <Icon name="battery" size={15} color={statusBarColor} />
          </View>
          <View style={styles.homeIndicator} />
        </aside>,
        document.body,
      )}
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xxxl,
  },
  clock: { flex: 1 },
  homeIndicator: {
    alignSelf: 'center',
    width: '34%',
    height: 5,
    marginBottom: 6,
    borderRadius: 3,
    backgroundColor: lightTheme.colors.inputBorder,
  },
});
