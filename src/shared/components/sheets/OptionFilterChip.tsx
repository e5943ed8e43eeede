/** A filter chip that opens an option sheet and shows the chosen option. */
import { t } from '../../i18n';
import { FilterChip } from '../buttons/FilterChip';
import type { SelectOption } from '../lists/OptionRow';
import { OptionSheet } from './OptionSheet';
import { useSheet } from './useSheet';

type Props<Value> = {
  label: string;
  options: readonly SelectOption<Value>[];
  /** Null while the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
};

export function OptionFilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const sheet = useSheet();
  const selectedLabel = options.find(option => option.value === value)?.label;
  if (options.length === 0 && value === null) {
    return null;
  }
  return (
    <>
      <FilterChip
        hasMenu
        label={selectedLabel ?? label}
        accessibilityLabel={
          selectedLabel &&
          t('common.labelledValue', { label, value: selectedLabel })
        }
        isSelected={value !== null}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
