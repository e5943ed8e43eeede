/** The skeleton of the Edit task form. */
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../shared/components';
import { SPACE } from '../../../shared/theme';

const FIELD_HEIGHTS = {
  printer: 56,
  title: 52,
  description: 108,
  type: 58,
  due: 52,
};

export function TaskFormSkeleton() {
  return (
    <Skeleton>
      {Object.entries(FIELD_HEIGHTS).map(([name, height]) => (
        <View key={name} style={styles.field}>
          <SkeletonBlock width="25%" />
          <SkeletonBlock height={height} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
