/** An icon on a tinted rounded square. */
import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';

const ICON_SIZES = { small: 20, medium: 24, large: 36, extraLarge: 52 };

type Props = { icon: IconName; tone?: Tone; size?: keyof typeof ICON_SIZES };

export function IconTile({ icon, tone = 'info', size = 'medium' }: Props) {
  const { tints } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tints[tone] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: 10 },
  medium: { width: 44, height: 44, borderRadius: 12 },
  large: { width: 68, height: 68, borderRadius: 20 },
  extraLarge: { width: 104, height: 104, borderRadius: 32 },
});
