/** The bottom tab bar. It reads each tab's `title` and `tabBarBadge` options. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles, SPACE } from '../../theme';
import type { TabRoutes } from '../../navigation/routes';
import { CountBadge } from '../indicators/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';
import { ThemedText } from '../primitives/ThemedText';

const TAB_ICONS: Record<string, IconName> = {
  MyTasks: 'clipboard-check-outline',
  Available: 'inbox-arrow-down-outline',
  Team: 'account-group-outline',
  Printers: 'printer-outline',
  History: 'history',
} satisfies Record<keyof TabRoutes, IconName>;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        };
        return (
          <Tab
            key={route.key}
            label={options?.title ?? route.name}
            icon={TAB_ICONS[route.name]}
            badgeCount={Number(options?.tabBarBadge ?? 0)}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

type TabProps = {
  label: string;
  icon?: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
};

function Tab({ label, icon, badgeCount, isSelected, onPress }: TabProps) {
  const styles = useStyles();
  const color = isSelected ? 'info' : 'secondaryText';
  return (
    <PressableArea
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        {isSelected && <View style={styles.highlight} />}
        {icon && <Icon name={icon} size={23} color={color} />}
        <View style={styles.badge}>
          <CountBadge count={badgeCount} color="primaryFill" />
        </View>
      </View>
      <ThemedText
        variant="tag"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACE.sm },
  iconArea: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: tints.info,
  },
  badge: { position: 'absolute', top: -4, right: 2 },
}));
