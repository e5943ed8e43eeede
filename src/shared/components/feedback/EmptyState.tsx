/** A centered icon, title, sentence and next action, in place of content. */
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE, type Tone } from '../../theme';
import { Button } from '../buttons/Button';
import { IconTile } from '../indicators/IconTile';
import type { IconName } from '../primitives/Icon';
import { ThemedText } from '../primitives/ThemedText';

// Below this window height, the largest icon would push the action out of view.
const EXTRA_LARGE_ICON_MIN_HEIGHT = 700;

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ComponentProps<typeof Button>;
};

export function EmptyState({ icon, title, message, tone, action }: Props) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon}
        tone={tone}
        size={height < EXTRA_LARGE_ICON_MIN_HEIGHT ? 'large' : 'extraLarge'}
      />
      <View style={styles.text}>
        <ThemedText role="heading" variant="sheetTitle" style={styles.centered}>
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" style={styles.centered}>
          {message}
        </ThemedText>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    padding: SPACE.lg,
  },
  text: { width: '100%', maxWidth: 310, gap: 6 },
  action: { minWidth: 140, paddingHorizontal: SPACE.xl },
  centered: { textAlign: 'center' },
});
