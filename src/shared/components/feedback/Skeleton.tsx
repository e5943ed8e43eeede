/** Pulsing placeholders in the shape of content that is loading. */
import { range } from 'es-toolkit';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { Animated, type DimensionValue, View } from 'react-native';

import { useIsMotionReduced } from '../../hooks/motion';
import { t } from '../../i18n';
import {
  CARD_GAP,
  CARD_PADDING,
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
} from '../../theme';
import { RowGroup } from '../lists/RowGroup';

const PULSE_DURATION_MS = 1600;

/** Pulses its children, and reads as "Loading" to screen readers. */
export function Skeleton({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { width?: DimensionValue; height?: number };

export function SkeletonBlock({ width = '100%', height = 14 }: BlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

/** The skeleton of a row group whose rows have a tile and two lines. */
export function RowGroupSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      <RowGroup>
        {range(rowCount).map(index => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: CARD_GAP },
  block: { borderRadius: CORNER_RADIUS.tag, backgroundColor: colors.skeleton },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
  },
  lines: { flex: 1, gap: SPACE.sm },
}));
