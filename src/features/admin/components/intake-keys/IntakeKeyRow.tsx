/** An intake key in the admin list: its scope, prefix, age and Revoke. */
import type { IntakeKeySummary } from '../../../../shared/api/types';
import { Button, ListRow, Tag } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { formatDate } from '../../../../shared/utils/time';
import { formatKeyScope } from '../../utils/descriptions';
import { ADMIN_SECTIONS } from '../../utils/sections';
import { TagList } from '../TagList';

type Props = {
  intakeKey: IntakeKeySummary;
  isDisabled: boolean;
  onRevoke: () => void;
};

export function IntakeKeyRow({ intakeKey, isDisabled, onRevoke }: Props) {
  const { name, keyPrefix, createdAt } = intakeKey;
  return (
    <ListRow
      title={name}
      maxTitleLines={2}
      maxSubtitleLines={2}
      subtitle={formatKeyScope(intakeKey)}
      trailing={
        <Button
          variant="dangerTonal"
          size="compact"
          label={t('admin.intakeKeys.revoke')}
          accessibilityLabel={t('admin.intakeKeys.revokeNamed', { name })}
          isDisabled={isDisabled}
          onPress={onRevoke}
        />
      }
    >
      <TagList>
        <Tag
          tone="info"
          icon={ADMIN_SECTIONS.intakeKeys.icon}
          label={t('admin.intakeKeys.prefix', { characters: keyPrefix })}
        />
        <Tag
          tone="neutral"
          label={t('admin.intakeKeys.createdOn', {
            date: formatDate(createdAt),
          })}
        />
      </TagList>
    </ListRow>
  );
}
