/** State and handlers of the Admin screen: counts and the set-up guide. */
import { mapValues } from 'es-toolkit';

import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useProfile } from '../../../shared/store/sessionStore';
import { hideSetupGuide, useAdminStore } from '../store/adminStore';
import {
  ADMIN_SECTIONS,
  type EditableSectionName,
  type SectionName,
} from '../utils/sections';
import {
  useIntakeKeyList,
  useKioskList,
  usePrinterList,
  useUserList,
} from './useAdminLists';

export type SetupStep = { section: EditableSectionName; isDone: boolean };

export function useAdminViewModel() {
  const navigation = useStackNavigation();
  const isGuideHidden = useAdminStore(state => state.isSetupGuideHidden);
  const lists = {
    printers: usePrinterList(),
    kiosks: useKioskList(),
    users: useUserList(),
    intakeKeys: useIntakeKeyList(),
  };
  // The printers refresh by synchronizing, which also reloads the other lists.
  const { refresh, isRefreshing } = lists.printers;
  const failedList = Object.values(lists).find(list => list.error !== null);

  const setupSteps: SetupStep[] = [
    { section: 'kiosks', isDone: lists.kiosks.rows.length > 0 },
    { section: 'printers', isDone: lists.printers.rows.length > 0 },
    // The first user is the admin.
    { section: 'users', isDone: lists.users.rows.length > 1 },
  ];
  const canShowGuide =
    !isGuideHidden && setupSteps.every(step => lists[step.section].hasContent);

  return {
    organizationName: useProfile().organization.name,
    isOffline: useIsOffline(),
    counts: mapValues(lists, ({ hasContent, isLoading, rows }) => ({
      count: hasContent ? rows.length : null,
      isLoading,
    })),
    error: isRefreshing ? null : failedList?.error,
    isRefreshing,
    refresh,
    setupSteps: canShowGuide ? setupSteps : [],
    hideSetupGuide,
    openList: (section: SectionName) =>
      navigation.navigate(ADMIN_SECTIONS[section].listRoute),
    openForm: (section: SectionName) =>
      navigation.navigate(ADMIN_SECTIONS[section].formRoute),
  };
}
