/** A user in the admin list, with role and status. */
import type { ManagedUser } from '../../../../shared/api/types';
import { Avatar, ListRow, Tag } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useProfile } from '../../../../shared/store/sessionStore';
import { joinDetails } from '../../../../shared/utils/text';
import { TagList } from '../TagList';
import { ROLE_APPEARANCE } from './roleAppearance';

type Props = { user: ManagedUser; onPress: () => void };

export function UserRow({ user, onPress }: Props) {
  const { displayName, email, role } = user;
  const isSelf = useProfile().user.id === user.id;
  const title = isSelf
    ? t('admin.users.ownName', { displayName })
    : displayName;
  const roleText = t(`enums.role.${role}`);
  const disabledText = !user.active && t('admin.users.disabled');
  return (
    <ListRow
      hasChevron
      title={title}
      maxTitleLines={2}
      maxSubtitleLines={1}
      subtitle={email}
      accessibilityLabel={joinDetails(title, email, roleText, disabledText)}
      leading={
        <Avatar name={displayName} variant={isSelf ? 'filled' : 'tonal'} />
      }
      onPress={onPress}
    >
      <TagList>
        <Tag {...ROLE_APPEARANCE[role]} label={roleText} />
        {disabledText && (
          <Tag tone="warning" icon="account-off-outline" label={disabledText} />
        )}
      </TagList>
    </ListRow>
  );
}
