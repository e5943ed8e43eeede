/** Shows a scanned code that is no printer's serial, and offers a search. */
import { View } from 'react-native';

import {
  Button,
  InsetNote,
  SurfaceCard,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { darkTheme, ThemeOverrideContext } from '../../../shared/theme';

// The panel does not scroll, so its text must leave room for the viewfinder.
const PANEL_THEME = { ...darkTheme, maxFontScale: 1.3 };

type Props = { code: string; onSearch: (code: string) => void };

export function UnknownCodePanel({ code, onSearch }: Props) {
  const messageKey = useIsOffline() ? 'offlineMessage' : 'message';
  return (
    <ThemeOverrideContext value={PANEL_THEME}>
      <SurfaceCard>
        <View>
          <ThemedText role="heading" variant="cardTitle">
            {t('printers.unknownCode.title')}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {t(`printers.unknownCode.${messageKey}`)}
          </ThemedText>
        </View>
        <InsetNote text={code} numberOfLines={2} />
        <Button
          size="compact"
          icon="magnify"
          label={t('printers.unknownCode.search')}
          onPress={() => onSearch(code)}
        />
      </SurfaceCard>
    </ThemeOverrideContext>
  );
}
