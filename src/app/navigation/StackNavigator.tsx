import { createNativeStackNavigator } from '@react-navigation/native-stack';

import {
  AdminIntakeKeyFormScreen,
  AdminIntakeKeysScreen,
  AdminKioskFormScreen,
  AdminKiosksScreen,
  AdminPrinterFormScreen,
  AdminPrintersScreen,
  AdminScreen,
  AdminUserFormScreen,
  AdminUsersScreen,
} from '../../features/admin';
import { NotificationsScreen } from '../../features/notifications';
import { PrinterDetailScreen } from '../../features/printer-detail';
import { SettingsScreen } from '../../features/settings';
import { TaskDetailScreen } from '../../features/task-detail';
import { EditTaskScreen, NewTaskScreen } from '../../features/task-form';
import type { StackRoutes } from '../../shared/navigation/routes';
import { useHasPermission } from '../../shared/store/sessionStore';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * Registers only the routes that the user's permissions allow. React Navigation
 * closes an open screen whose route is no longer registered.
 */
export function StackNavigator() {
  const canManageTasks = useHasPermission('manage_tasks');
  const canManageOrganization = useHasPermission('manage_organization');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="PrinterDetail" component={PrinterDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      {canManageTasks && (
        <Stack.Group>
          <Stack.Screen name="NewTask" component={NewTaskScreen} />
          <Stack.Screen name="EditTask" component={EditTaskScreen} />
        </Stack.Group>
      )}
      {canManageOrganization && (
        <Stack.Group>
          <Stack.Screen name="Admin" component={AdminScreen} />
          <Stack.Screen name="AdminPrinters" component={AdminPrintersScreen} />
          <Stack.Screen
            name="AdminPrinterForm"
            component={AdminPrinterFormScreen}
          />
          <Stack.Screen name="AdminKiosks" component={AdminKiosksScreen} />
          <Stack.Screen
            name="AdminKioskForm"
            component={AdminKioskFormScreen}
          />
          <Stack.Screen name="AdminUsers" component={AdminUsersScreen} />
          <Stack.Screen name="AdminUserForm" component={AdminUserFormScreen} />
          <Stack.Screen
            name="AdminIntakeKeys"
            component={AdminIntakeKeysScreen}
          />
          <Stack.Screen
            name="AdminIntakeKeyForm"
            component={AdminIntakeKeyFormScreen}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
