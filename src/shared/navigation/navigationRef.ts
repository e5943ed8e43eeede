import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** Navigates from code outside a screen, such as a toast's press handler. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
