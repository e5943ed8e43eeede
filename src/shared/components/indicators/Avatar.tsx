/** A person's initials in a circle. It is decorative, so show the name too. */
import { View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles } from '../../theme';
import { getInitials } from '../../utils/text';
import { ThemedText } from '../primitives/ThemedText';

const TEXT_VARIANTS = {
  small: 'tag',
  medium: 'label',
  large: 'barTitle',
} as const;

type Props = {
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
  variant?: 'tonal' | 'filled';
};

export function Avatar({ name, size = 'medium', variant = 'tonal' }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size], styles[variant]]}>
      <ThemedText
        variant={TEXT_VARIANTS[size]}
        weight="bold"
        color={variant === 'filled' ? 'onFill' : 'info'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
  },
  small: { width: 28, height: 28 },
  medium: { width: 44, height: 44 },
  large: { width: 56, height: 56 },
  tonal: { backgroundColor: tints.info },
  filled: { backgroundColor: colors.primaryFill },
}));
