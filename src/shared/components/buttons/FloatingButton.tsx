/** A screen's main action, floating over the lower right corner of its list. */
import { createThemedStyles, SCREEN_MARGIN } from '../../theme';
import { useBottomInset } from '../layout/useContentStyle';
import type { IconName } from '../primitives/Icon';
import { Button } from './Button';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
};

export function FloatingButton({ icon = 'plus', ...buttonProps }: Props) {
  const styles = useStyles();
  const bottom = useBottomInset() + SCREEN_MARGIN;
  return (
    <Button {...buttonProps} icon={icon} style={[styles.button, { bottom }]} />
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    borderRadius: 18,
    boxShadow: theme.floatingShadow,
  },
}));
