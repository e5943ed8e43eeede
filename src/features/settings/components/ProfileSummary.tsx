import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../../shared/api/types';
import { Avatar, ThemedText } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';

type Props = { user: Profile['user']; organizationName: string };

/** The user's name, role and organization. */
export function ProfileSummary({ user, organizationName }: Props) {
  return (
    <View style={styles.row}>
      <Avatar name={user.displayName} size="large" variant="filled" />
      <View style={styles.text}>
        <ThemedText variant="sheetTitle" weight="semibold" numberOfLines={2}>
          {user.displayName}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails(t(`enums.role.${user.role}`), organizationName)}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
