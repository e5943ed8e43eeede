/** A selectable member with their workload. */
import type { Member } from '../../../shared/api/types';
import {
  Avatar,
  ListRow,
  SelectionMark,
  Tag,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useProfile } from '../../../shared/store/sessionStore';
import { joinDetails } from '../../../shared/utils/text';
import { WorkloadMeter } from './WorkloadMeter';

type Props = {
  member: Member;
  isSelected: boolean;
  isCurrentAssignee: boolean;
  onPress: () => void;
};

function getUnavailableTag(isCurrentAssignee: boolean, isAtLimit: boolean) {
  if (isCurrentAssignee) {
    return <Tag tone="accent" label={t('team.members.current')} />;
  }
  return isAtLimit ? (
    <Tag tone="warning" label={t('team.members.atLimit')} />
  ) : null;
}

export function MemberRow({
  member,
  isSelected,
  isCurrentAssignee,
  onPress,
}: Props) {
  const limit = useProfile().organization.settings.maxActivePerTech;
  const count = member.activeTaskCount;
  const unavailableTag = getUnavailableTag(isCurrentAssignee, count >= limit);
  return (
    <ListRow
      role="radio"
      title={member.displayName}
      maxTitleLines={2}
      subtitle={joinDetails(
        t('team.members.workload', { count, limit }),
        !unavailableTag && t(`enums.role.${member.role}`),
      )}
      leading={<Avatar name={member.displayName} />}
      trailing={unavailableTag ?? <SelectionMark isChecked={isSelected} />}
      isChecked={isSelected}
      isDisabled={unavailableTag !== null}
      onPress={onPress}
    >
      <WorkloadMeter count={count} limit={limit} />
    </ListRow>
  );
}
