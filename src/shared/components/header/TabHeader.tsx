/** The header of a tab: title, subtitle, and the actions that all tabs share. */
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { ThemedText } from '../primitives/ThemedText';
import { GradientHeader } from './GradientHeader';

/** The controls at the trailing edge of every tab's header. */
export const HeaderActionsContext = createContext<ReactNode>(null);

type Props = { title: string; subtitle: string; children?: ReactNode };

export function TabHeader({ title, subtitle, children }: Props) {
  const actions = useContext(HeaderActionsContext);
  return (
    <GradientHeader>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <ThemedText
            role="heading"
            variant="screenTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </ThemedText>
        </View>
        {actions}
      </View>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titles: { flex: 1 },
});
