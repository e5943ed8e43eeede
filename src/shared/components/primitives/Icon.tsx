/** A decorative Material Design icon, hidden from screen readers. */
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type ColorName, useTheme } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = 'secondaryText' }: Props) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={theme.colors[color]}
    />
  );
}
