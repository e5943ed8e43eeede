/** The date range, printer and Mine / Everyone filters, with their sheets. */
import {
  FilterBar,
  FilterChip,
  OptionSheet,
  PrinterPickerSheet,
  type SelectOption,
  useSheet,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { formatDateRange } from '../utils/dateRanges';
import type { HistoryScope } from '../utils/historyQuery';
import type { HistoryViewModel } from '../viewmodels/useHistoryViewModel';
import { DateRangeSheet } from './DateRangeSheet';

const SCOPE_OPTIONS: SelectOption<HistoryScope>[] = [
  {
    value: 'mine',
    label: t('history.scope.mine'),
    description: t('history.scope.mineDescription'),
    icon: 'account-outline',
  },
  {
    value: 'everyone',
    label: t('history.scope.everyone'),
    description: t('history.scope.everyoneDescription'),
    icon: 'account-group-outline',
  },
];

function getChipProps(label: string, value: string | null | undefined) {
  return {
    hasMenu: true,
    label: value ?? label,
    isSelected: Boolean(value),
    accessibilityLabel: value
      ? t('common.labelledValue', { label, value })
      : label,
  };
}

type Props = { viewModel: HistoryViewModel };

export function HistoryFilterBar({ viewModel }: Props) {
  const { filter, scope, updateFilter } = viewModel;
  const now = useCurrentMinute();
  const dateSheet = useSheet();
  const printerSheet = useSheet();
  const scopeSheet = useSheet();
  const dates = filter.dateRange && formatDateRange(filter.dateRange, now);
  return (
    <>
      <FilterBar>
        <FilterChip
          {...getChipProps(t('history.dates.title'), dates)}
          icon="calendar-outline"
          onPress={dateSheet.open}
          onClear={() => updateFilter({ dateRange: null })}
        />
        <FilterChip
          {...getChipProps(t('history.printer'), filter.printer?.name)}
          onPress={printerSheet.open}
          onClear={() => updateFilter({ printer: null })}
        />
        {viewModel.canViewTeamTasks && (
          <FilterChip
            {...getChipProps(
              t('history.scope.title'),
              t(`history.scope.${scope}`),
            )}
            isSelected={!viewModel.isDefaultScope}
            onPress={scopeSheet.open}
          />
        )}
      </FilterBar>
      <DateRangeSheet
        isVisible={dateSheet.isVisible}
        onClose={dateSheet.close}
        selectedRange={filter.dateRange}
        onSelect={dateRange => updateFilter({ dateRange })}
      />
      <PrinterPickerSheet
        includesRetired
        isVisible={printerSheet.isVisible}
        onClose={printerSheet.close}
        selectedId={filter.printer?.id ?? null}
        onSelect={printer => updateFilter({ printer })}
      />
      <OptionSheet
        isVisible={scopeSheet.isVisible && viewModel.canViewTeamTasks}
        onClose={scopeSheet.close}
        title={t('history.scope.title')}
        options={SCOPE_OPTIONS}
        selectedValue={scope}
        onSelect={value => updateFilter({ scope: value })}
      />
    </>
  );
}
