/** A member's active tasks against the limit, as a row of segments. */
import { range } from 'es-toolkit';
import { View } from 'react-native';

import {
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
} from '../../../shared/theme';

const MAX_SEGMENT_COUNT = 10;

type Props = { count: number; limit: number };

export function WorkloadMeter({ count, limit }: Props) {
  const styles = useStyles();
  const segmentCount = Math.min(limit, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((count * segmentCount) / limit);
  const filledStyle = count >= limit ? styles.atLimit : styles.filled;
  return (
    <View style={styles.meter}>
      {range(segmentCount).map(index => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && filledStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ indicators, tints }) => ({
  meter: { maxWidth: 124, flexDirection: 'row', gap: 3, marginTop: SPACE.xs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: tints.neutral,
  },
  filled: { backgroundColor: indicators.info },
  atLimit: { backgroundColor: indicators.warning },
}));
