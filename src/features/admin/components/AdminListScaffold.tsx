/** The frame of every admin list: search, virtualized rows, states and Add. */
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import {
  ConnectionBanner,
  EmptyState,
  FloatingButton,
  LoadErrorState,
  NoMatchState,
  RowGroupItem,
  RowGroupSkeleton,
  ScreenContainer,
  SearchField,
  StackHeader,
  ThemedRefreshControl,
  useContentStyle,
} from '../../../shared/components';
import { useRowAnimation } from '../../../shared/hooks/motion';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { ADMIN_SECTIONS, type SectionName } from '../utils/sections';
import type { AdminList } from '../viewmodels/useAdminLists';

type Props<Row> = {
  section: SectionName;
  list: AdminList<Row>;
  searchRows: (rows: readonly Row[], query: string) => readonly Row[];
  renderRow: (row: Row) => ReactNode;
};

export function AdminListScaffold<Row extends { id: string }>({
  section,
  list,
  searchRows,
  renderRow,
}: Props<Row>) {
  const { icon, formRoute } = ADMIN_SECTIONS[section];
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const matches = searchRows(list.rows, query);
  const hasRows = list.rows.length > 0;
  const contentStyle = useContentStyle({ gap: 0, hasFloatingButton: hasRows });
  const addAction = {
    label: t(`admin.${section}.add`),
    isDisabled: useIsOffline(),
    onPress: () => {
      // The query could hide the new row.
      setQuery('');
      navigation.navigate(formRoute);
    },
  };
  useRowAnimation(list.rows.length);

  function renderPlaceholder() {
    if (hasRows) {
      return <NoMatchState cause="search" onClear={() => setQuery('')} />;
    }
    if (list.hasContent) {
      return (
        <EmptyState
          icon={icon}
          title={t(`admin.${section}.empty.title`)}
          message={t(`admin.${section}.empty.message`)}
          action={{ ...addAction, icon: 'plus' }}
        />
      );
    }
    return list.isLoading ? (
      <RowGroupSkeleton />
    ) : (
      <LoadErrorState
        title={t(`admin.${section}.loadFailed`)}
        error={list.error}
        onRetry={list.refresh}
      />
    );
  }

  return (
    <ScreenContainer>
      <StackHeader title={t(`admin.${section}.title`)}>
        {(hasRows || list.isLoading) && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t(`admin.${section}.search`)}
          />
        )}
      </StackHeader>
      <ConnectionBanner
        offlineMessage={t('admin.offline')}
        error={list.hasContent ? list.error : null}
        onRetry={list.refresh}
      />
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={matches.length}>
            {renderRow(item)}
          </RowGroupItem>
        )}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={
          <ThemedRefreshControl
            refreshing={list.isRefreshing && list.hasContent}
            onRefresh={list.refresh}
          />
        }
      />
      {hasRows && <FloatingButton {...addAction} />}
    </ScreenContainer>
  );
}
