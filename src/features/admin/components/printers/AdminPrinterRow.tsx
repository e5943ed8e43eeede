/** A printer in the admin list, which opens its form. */
import { memo } from 'react';

import type { PrinterSummary } from '../../../../shared/api/types';
import {
  ListRow,
  PrinterStatusTag,
  PrinterTile,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useStackNavigation } from '../../../../shared/navigation/useStackNavigation';
import { joinDetails } from '../../../../shared/utils/text';
import { TagList } from '../TagList';

type Props = { printer: PrinterSummary };

/** Memoized, so that a printer event re-renders one row. */
export const AdminPrinterRow = memo(function AdminPrinterRow({
  printer,
}: Props) {
  const navigation = useStackNavigation();
  const { id, name, serial, status } = printer;
  const kioskName = printer.kiosk?.name ?? t('common.noKiosk');
  return (
    <ListRow
      hasChevron
      title={name}
      maxTitleLines={2}
      maxSubtitleLines={2}
      subtitle={joinDetails(serial, kioskName)}
      accessibilityLabel={joinDetails(
        name,
        kioskName,
        serial,
        t(`enums.printerStatus.${status}`),
      )}
      leading={<PrinterTile status={status} />}
      onPress={() => navigation.navigate('AdminPrinterForm', { printerId: id })}
    >
      {status !== 'ok' && (
        <TagList>
          <PrinterStatusTag status={status} />
        </TagList>
      )}
    </ListRow>
  );
});
