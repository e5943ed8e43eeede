import { NotificationBell } from '../../features/notifications';
import { Avatar, PressableArea } from '../../shared/components';
import { t } from '../../shared/i18n';
import { useStackNavigation } from '../../shared/navigation/useStackNavigation';
import { useProfile } from '../../shared/store/sessionStore';

/** The bell and the avatar in every tab's header. */
export function HeaderActions() {
  const navigation = useStackNavigation();
  const { user } = useProfile();
  return (
    <>
      <NotificationBell />
      <PressableArea
        aria-label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      >
        <Avatar name={user.displayName} size="medium" variant="filled" />
      </PressableArea>
    </>
  );
}
