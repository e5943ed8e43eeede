/** The state of a list whose filters or search query exclude every row. */
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';

type Props = {
  onClear: () => void;
  cause?: 'filters' | 'search';
  title?: string;
};

export function NoMatchState({
  onClear,
  cause = 'filters',
  title = t('common.noMatchTitle'),
}: Props) {
  const isSearch = cause === 'search';
  return (
    <EmptyState
      icon={isSearch ? 'magnify' : 'filter-variant'}
      tone="neutral"
      title={title}
      message={t(isSearch ? 'common.noMatchSearch' : 'common.noMatchFilters')}
      action={{
        label: t(isSearch ? 'common.clearSearch' : 'common.clearFilters'),
        variant: 'tonal',
        onPress: onClear,
      }}
    />
  );
}
