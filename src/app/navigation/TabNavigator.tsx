import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HistoryScreen } from '../../features/history';
import { PrintersScreen } from '../../features/printers';
import {
  AvailableScreen,
  MyTasksScreen,
  useTaskCount,
} from '../../features/tasks';
import { TeamScreen } from '../../features/team';
import { HeaderActionsContext, TabBar } from '../../shared/components';
import { t } from '../../shared/i18n';
import type { TabRoutes } from '../../shared/navigation/routes';
import { useHasPermission } from '../../shared/store/sessionStore';
import { HeaderActions } from './HeaderActions';

const Tab = createBottomTabNavigator<TabRoutes>();
const headerActions = <HeaderActions />;

/** Registers only the tabs that the user's permissions allow. */
export function TabNavigator() {
  const canClaimTasks = useHasPermission('claim_tasks');
  const canManageTasks = useHasPermission('manage_tasks');
  const openTaskCount = useTaskCount('available');
  return (
    <HeaderActionsContext value={headerActions}>
      <Tab.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`navigation.${route.name}`),
        })}
      >
        <Tab.Screen name="MyTasks" component={MyTasksScreen} />
        {canClaimTasks && (
          <Tab.Screen
            name="Available"
            component={AvailableScreen}
            options={{ tabBarBadge: openTaskCount }}
          />
        )}
        {canManageTasks && <Tab.Screen name="Team" component={TeamScreen} />}
        <Tab.Screen name="Printers" component={PrintersScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
      </Tab.Navigator>
    </HeaderActionsContext>
  );
}
