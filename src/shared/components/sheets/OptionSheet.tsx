/** A sheet for choosing one of a few options. It closes on selection. */
import { OptionRow, type SelectOption } from '../lists/OptionRow';
import { RowGroup } from '../lists/RowGroup';
import { BottomSheet, type SheetProps } from './BottomSheet';

type Props<Value> = SheetProps & {
  title: string;
  options: readonly SelectOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
