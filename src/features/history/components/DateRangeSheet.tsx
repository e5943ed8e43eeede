/** Offers preset date ranges, and leads on to a custom one. */
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import {
  BottomSheet,
  OptionRow,
  RowGroup,
  type SheetProps,
  useSheet,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import {
  type DateRange,
  formatDateRange,
  getRecentDays,
  listRangePresets,
} from '../utils/dateRanges';
import { CustomRangeSheet } from './CustomRangeSheet';

const INITIAL_DAY_COUNT = 14;

type Props = SheetProps & {
  selectedRange: DateRange | null;
  onSelect: (range: DateRange) => void;
};

export function DateRangeSheet({
  selectedRange,
  onSelect,
  ...sheetProps
}: Props) {
  const now = useCurrentMinute();
  const customSheet = useSheet();
  const initialRange = selectedRange ?? getRecentDays(INITIAL_DAY_COUNT, now);
  const [customRange, setCustomRange] = useState(initialRange);
  const presets = listRangePresets(now);
  const selectedPreset = presets.find(({ range }) =>
    isEqual(range, selectedRange),
  );
  const isCustom = selectedRange !== null && selectedPreset === undefined;

  function selectRange(range: DateRange): void {
    sheetProps.onClose();
    customSheet.close();
    onSelect(range);
  }

  function openCustomSheet(): void {
    setCustomRange(initialRange);
    sheetProps.onClose();
    customSheet.open();
  }

  return (
    <>
      <BottomSheet {...sheetProps} title={t('history.dates.title')}>
        <RowGroup>
          {presets.map(preset => (
            <OptionRow
              key={preset.name}
              option={{
                value: preset.name,
                label: t(`history.dates.${preset.name}`),
                description: formatDateRange(preset.range, now),
              }}
              isSelected={preset === selectedPreset}
              onPress={() => selectRange(preset.range)}
            />
          ))}
          <OptionRow
            option={{
              value: 'custom',
              label: t('history.dates.custom'),
              description: isCustom
                ? formatDateRange(selectedRange, now)
                : t('history.dates.customDescription'),
            }}
            isSelected={isCustom}
            onPress={openCustomSheet}
          />
        </RowGroup>
      </BottomSheet>
      <CustomRangeSheet
        isVisible={customSheet.isVisible}
        onClose={customSheet.close}
        range={customRange}
        onChange={setCustomRange}
        onConfirm={() => selectRange(customRange)}
      />
    </>
  );
}
