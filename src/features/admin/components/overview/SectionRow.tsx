/** A row of the Admin screen that opens a list and shows its row count. */
import {
  IconTile,
  ListRow,
  Skeleton,
  SkeletonBlock,
  ThemedText,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { ADMIN_SECTIONS, type SectionName } from '../../utils/sections';

type Props = {
  section: SectionName;
  count: number | null;
  isLoading: boolean;
  onPress: () => void;
};

export function SectionRow({ section, count, isLoading, onPress }: Props) {
  const label = t(`admin.${section}.title`);
  return (
    <ListRow
      hasChevron
      title={label}
      accessibilityLabel={
        count === null
          ? label
          : t('common.labelledValue', { label, value: count })
      }
      leading={<IconTile size="small" icon={ADMIN_SECTIONS[section].icon} />}
      trailing={
        isLoading ? (
          <Skeleton>
            <SkeletonBlock width={22} />
          </Skeleton>
        ) : (
          <ThemedText variant="secondary" color="secondaryText">
            {count ?? t('common.noValue')}
          </ThemedText>
        )
      }
      onPress={onPress}
    />
  );
}
