/** A row that toggles a setting. The whole row is the touch target. */
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles } from '../../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 140;

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onValueChange, ...rowProps }: Props) {
  const styles = useStyles();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: TOGGLE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [thumbOffset, translateX]);

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            rowProps.isDisabled && styles.disabledTrack,
          ]}
        >
          <Animated.View
            style={[styles.thumb, { transform: [{ translateX }] }]}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.primaryFill },
  disabledTrack: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.onFill,
  },
}));
