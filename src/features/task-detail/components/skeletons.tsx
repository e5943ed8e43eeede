/** Placeholders in the shape of Task Detail's header and sections. */
import { StyleSheet, View } from 'react-native';

import {
  RowGroupSkeleton,
  Skeleton,
  SkeletonBlock,
} from '../../../shared/components';
import { SPACE } from '../../../shared/theme';

export function HeaderSkeleton() {
  return (
    <Skeleton>
      <View style={styles.tags}>
        <SkeletonBlock width={72} height={24} />
        <SkeletonBlock width={92} height={24} />
      </View>
      <SkeletonBlock width="80%" height={28} />
      <SkeletonBlock height={64} />
    </Skeleton>
  );
}

/** With `hasTask`, the description and the printer are already on the screen. */
export function SectionsSkeleton({ hasTask }: { hasTask: boolean }) {
  return (
    <>
      {!hasTask && (
        <>
          <Skeleton>
            <SkeletonBlock />
            <SkeletonBlock width="60%" />
          </Skeleton>
          <RowGroupSkeleton rowCount={1} />
        </>
      )}
      <RowGroupSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', gap: SPACE.sm },
});
