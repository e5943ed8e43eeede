/** Replaces an edit form whose record another admin has deleted. */
import { ScrollView } from 'react-native';

import {
  EmptyState,
  ScreenContainer,
  StackHeader,
  useContentStyle,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import type { EditableSectionName } from '../utils/sections';

type Props = { section: EditableSectionName };

export function RemovedRecord({ section }: Props) {
  const navigation = useStackNavigation();
  const contentStyle = useContentStyle();
  return (
    <ScreenContainer>
      <StackHeader title={t(`admin.${section}.edit`)} />
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title={t(`admin.${section}.removed`)}
          message={t('admin.removedMessage')}
          action={{
            label: t('admin.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      </ScrollView>
    </ScreenContainer>
  );
}
