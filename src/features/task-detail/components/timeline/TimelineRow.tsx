/** The layout of a timeline row: a marker on a line, a heading and a body. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineAction } from '../../../../shared/api/types';
import { Icon, ThemedText } from '../../../../shared/components';
import {
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
  useTheme,
} from '../../../../shared/theme';
import { ACTION_ICONS } from '../actionIcons';

const MARKER_SIZE = 28;

type Props = {
  marker: ReactNode;
  authorName: string;
  /** Continues the sentence that `authorName` starts. */
  description?: string;
  trailing: ReactNode;
  isLast: boolean;
  children?: ReactNode;
};

export function TimelineRow({
  marker,
  authorName,
  description,
  trailing,
  isLast,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isLast && styles.spacedBody]}>
        <View style={styles.heading}>
          <ThemedText variant="secondary" style={styles.sentence}>
            <ThemedText variant="label">{authorName}</ThemedText>
            {description && ` ${description}`}
          </ThemedText>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

export function ActionMarker({ action }: { action: TimelineAction }) {
  const styles = useStyles();
  const { tints } = useTheme();
  const tone = action === 'complete' ? 'success' : 'neutral';
  return (
    <View style={[styles.marker, { backgroundColor: tints[tone] }]}>
      <Icon name={ACTION_ICONS[action]} size={16} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.md },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
  },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  body: { flex: 1, gap: 6, paddingTop: SPACE.xs },
  spacedBody: { paddingBottom: SPACE.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  // Below this basis, the time wraps under the sentence instead of narrowing it.
  sentence: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
}));
