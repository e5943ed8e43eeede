/** A row under a form's fields that acts on the whole record, such as Delete. */
import { ActivityIndicator } from 'react-native';

import { type IconName, IconTile, ListRow } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { type Tone, useTheme } from '../../../shared/theme';
import type { EditableSectionName } from '../utils/sections';

type Props = {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  isPending?: boolean;
};

export function RecordActionRow({
  icon,
  tone,
  isPending = false,
  ...rowProps
}: Props) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <ListRow
      {...rowProps}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      isDisabled={isOffline || isPending}
      leading={
        <IconTile
          size="small"
          icon={icon}
          tone={isOffline ? 'neutral' : tone}
        />
      }
      trailing={isPending && <ActivityIndicator color={colors[tone]} />}
    />
  );
}

type DeleteProps = { section: EditableSectionName; onPress: () => void };

export function DeleteActionRow({ section, onPress }: DeleteProps) {
  return (
    <RecordActionRow
      title={t(`admin.${section}.delete.title`)}
      subtitle={t(`admin.${section}.delete.description`)}
      icon="trash-can-outline"
      tone="danger"
      onPress={onPress}
    />
  );
}
