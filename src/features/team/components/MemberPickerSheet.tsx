/** A sheet that lists the members with their workloads. */
import type { Member } from '../../../shared/api/types';
import {
  LoadErrorBanner,
  PickerSheet,
  type PickerSheetFrameProps,
  RowGroupSkeleton,
} from '../../../shared/components';
import type { RemoteData } from '../../../shared/hooks/useRemoteData';
import { t } from '../../../shared/i18n';
import { createSearchFilter } from '../../../shared/utils/search';
import { MemberRow } from './MemberRow';

const searchMembers = createSearchFilter<Member>(member => [
  member.displayName,
]);

type Props = PickerSheetFrameProps & {
  members: RemoteData<Member[]>;
  selectedId: string | undefined;
  currentAssigneeId?: string | null;
  onSelect: (member: Member) => void;
};

export function MemberPickerSheet({
  members,
  selectedId,
  currentAssigneeId,
  onSelect,
  ...sheetProps
}: Props) {
  return (
    <PickerSheet
      {...sheetProps}
      items={members.data ?? []}
      searchItems={searchMembers}
      searchPlaceholder={t('team.members.search')}
      // The caller is a member, so the list is empty only before it has loaded.
      placeholder={
        members.error ? (
          <LoadErrorBanner
            title={t('team.members.loadFailed')}
            error={members.error}
            onRetry={members.refresh}
          />
        ) : (
          <RowGroupSkeleton rowCount={5} />
        )
      }
      renderRow={member => (
        <MemberRow
          member={member}
          isSelected={member.id === selectedId}
          isCurrentAssignee={member.id === currentAssigneeId}
          onPress={() => onSelect(member)}
        />
      )}
    />
  );
}
