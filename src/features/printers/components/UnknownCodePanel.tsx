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

type Props = { code: string; onSearch: (code: string) => void };

export function UnknownCodePanel({ code, onSearch }: Props) {
  const messageKey = useIsOffline() ? 'offlineMessage' : 'message';
  return (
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
  );
}
