/** A radio row for one option of a sheet or form. */
import type { Tone } from '../../theme';
import { Avatar } from '../indicators/Avatar';
import { IconTile } from '../indicators/IconTile';
import { SelectionMark } from '../indicators/SelectionMark';
import type { IconName } from '../primitives/Icon';
import { ListRow } from './ListRow';

export type SelectOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows the initials of `label`, for an option that is a person. */
  hasAvatar?: boolean;
};

type Props = {
  option: SelectOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({ option, isSelected, onPress }: Props) {
  const { label, description, icon, tone, hasAvatar } = option;
  return (
    <ListRow
      role="radio"
      title={label}
      subtitle={description}
      isChecked={isSelected}
      onPress={onPress}
      leading={
        hasAvatar ? (
          <Avatar name={label} />
        ) : (
          icon && <IconTile icon={icon} tone={tone} size="small" />
        )
      }
      trailing={<SelectionMark isChecked={isSelected} />}
    />
  );
}
