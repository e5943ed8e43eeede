import { useEffect } from 'react';

import { showToast } from '../../shared/components';
import { t } from '../../shared/i18n';
import { useSessionStore } from '../../shared/store/sessionStore';

/** Announces a new role, since it changes the tabs and can close the open screen. */
export function useRoleChangeToast(): void {
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        const role = state.profile?.user.role;
        const previousRole = previousState.profile?.user.role;
        if (role && previousRole && role !== previousRole) {
          showToast({
            icon: 'account-switch-outline',
            title: t('common.roleChanged', { role: t(`enums.role.${role}`) }),
          });
        }
      }),
    [],
  );
}
