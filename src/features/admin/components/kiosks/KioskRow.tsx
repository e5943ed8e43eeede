/** A kiosk in the admin list, with its printer and intake key counts. */
import type { ManagedKiosk } from '../../../../shared/api/types';
import { IconTile, ListRow, Tag } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { joinDetails } from '../../../../shared/utils/text';
import { ADMIN_SECTIONS } from '../../utils/sections';
import { TagList } from '../TagList';

type Props = { kiosk: ManagedKiosk; onPress: () => void };

export function KioskRow({ kiosk, onPress }: Props) {
  const { name, location, printerCount, intakeKeyCount } = kiosk;
  const printersText = t('printers.printerCount', { count: printerCount });
  const keysText =
    intakeKeyCount > 0 && t('admin.kiosks.keyCount', { count: intakeKeyCount });
  return (
    <ListRow
      hasChevron
      title={name}
      maxTitleLines={2}
      maxSubtitleLines={2}
      subtitle={location}
      accessibilityLabel={joinDetails(name, location, printersText, keysText)}
      leading={<IconTile icon={ADMIN_SECTIONS.kiosks.icon} />}
      onPress={onPress}
    >
      <TagList>
        <Tag
          tone="neutral"
          icon={ADMIN_SECTIONS.printers.icon}
          label={printersText}
        />
        {keysText && (
          <Tag
            tone="neutral"
            icon={ADMIN_SECTIONS.intakeKeys.icon}
            label={keysText}
          />
        )}
      </TagList>
    </ListRow>
  );
}
