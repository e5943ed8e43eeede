/** The header of a stack screen: back button, title and a trailing action. */
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { t } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { SPACE } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { ThemedText } from '../primitives/ThemedText';
import { GradientHeader } from './GradientHeader';

type Props = {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function StackHeader({ title, action, children, style }: Props) {
  const navigation = useStackNavigation();
  return (
    <GradientHeader style={style}>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <ThemedText
          role="heading"
          variant="barTitle"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {action}
      </View>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
