/** Where the printer stands, and the levels of its last reading. */
import { StyleSheet, View } from 'react-native';

import type { PrinterSummary } from '../../../shared/api/types';
import {
  IconTile,
  InsetNote,
  SupplyLevels,
  SurfaceCard,
  ThemedText,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { formatDayAndTime } from '../../../shared/utils/time';

type Props = {
  printer: PrinterSummary;
  /** Undefined until the printer's detail has loaded. */
  lastReadingAt: string | null | undefined;
};

export function KioskCard({ printer, lastReadingAt }: Props) {
  const { kiosk } = printer;
  const now = useCurrentMinute();
  return (
    <SurfaceCard>
      <View style={styles.kiosk}>
        {kiosk ? (
          <IconTile icon="map-marker-outline" />
        ) : (
          <IconTile icon="map-marker-off-outline" tone="neutral" />
        )}
        <View style={styles.text}>
          <ThemedText variant="rowTitle">
            {kiosk?.name ?? t('common.noKiosk')}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {kiosk?.location ?? t('printerDetail.noKioskLocation')}
          </ThemedText>
        </View>
      </View>
      {kiosk?.notes ? <InsetNote text={kiosk.notes} /> : null}
      <SupplyLevels printer={printer} />
      {lastReadingAt !== undefined && (
        <ThemedText variant="caption" color="secondaryText">
          {lastReadingAt === null
            ? t('printerDetail.noReading')
            : t('printerDetail.lastReading', {
                time: formatDayAndTime(lastReadingAt, now),
              })}
        </ThemedText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  kiosk: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
