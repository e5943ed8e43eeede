/** Route names and parameters of the stack and tab navigators. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ManagedKiosk, ManagedUser } from '../api/types';

export type TabRoutes = {
  MyTasks: undefined;
  Available: undefined;
  Team: undefined;
  Printers: undefined;
  History: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TaskDetail: { taskId: string };
  NewTask: { printerId?: string; issueIds?: string[] } | undefined;
  EditTask: { taskId: string };
  PrinterDetail: { printerId: string };
  Notifications: undefined;
  Settings: undefined;
  Admin: undefined;
  AdminPrinters: undefined;
  AdminPrinterForm: { printerId: string } | undefined;
  AdminKiosks: undefined;
  AdminKioskForm: { kiosk: ManagedKiosk } | undefined;
  AdminUsers: undefined;
  AdminUserForm: { user: ManagedUser } | undefined;
  AdminIntakeKeys: undefined;
  AdminIntakeKeyForm: undefined;
};

export type StackScreenProps<RouteName extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, RouteName>;
