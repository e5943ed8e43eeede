/** The decorative mark of a radio or checkbox row. */
import { Icon } from '../primitives/Icon';

const ICONS = {
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

type Props = { isChecked: boolean; type?: keyof typeof ICONS };

export function SelectionMark({ isChecked, type = 'radio' }: Props) {
  return isChecked ? (
    <Icon name={ICONS[type].checked} size={24} color="info" />
  ) : (
    <Icon name={ICONS[type].unchecked} size={24} color="inputBorder" />
  );
}
