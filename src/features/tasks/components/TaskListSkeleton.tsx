/** Placeholders in the shape of task cards. */
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import {
  Skeleton,
  SkeletonBlock,
  SurfaceCard,
} from '../../../shared/components';

const CARD_COUNT = 4;

export function TaskListSkeleton() {
  return (
    <Skeleton>
      {range(CARD_COUNT).map(index => (
        <SurfaceCard key={index}>
          <View style={styles.tags}>
            <SkeletonBlock width={76} height={24} />
            <SkeletonBlock width={90} height={24} />
          </View>
          <SkeletonBlock width="72%" height={18} />
          <SkeletonBlock height={56} />
          <SkeletonBlock width="40%" />
        </SurfaceCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', justifyContent: 'space-between' },
});
