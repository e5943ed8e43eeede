import { StyleSheet, View } from 'react-native';

import { IconTile, ThemedText } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';

const HIGHLIGHTS = [
  { name: 'priority', icon: 'sort-variant' },
  { name: 'printers', icon: 'printer-outline' },
  { name: 'offline', icon: 'cloud-off-outline' },
] as const;

/** Three lines about what the app does. */
export function SignInHighlights() {
  return (
    <View style={styles.list}>
      {HIGHLIGHTS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} tone="info" size="medium" />
          <View style={styles.text}>
            <ThemedText variant="rowTitle">
              {t(`auth.highlights.${name}.title`)}
            </ThemedText>
            <ThemedText variant="caption" color="secondaryText">
              {t(`auth.highlights.${name}.message`)}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
