/** The printer icon, drawn and tinted according to the printer's status. */
import type { PrinterStatus } from '../../api/types';
import type { Tone } from '../../theme';
import { IconTile } from '../indicators/IconTile';
import type { IconName } from '../primitives/Icon';

const APPEARANCE: Record<PrinterStatus, { icon: IconName; tone: Tone }> = {
  ok: { icon: 'printer-outline', tone: 'neutral' },
  attention: { icon: 'printer-outline', tone: 'warning' },
  offline: { icon: 'printer-off-outline', tone: 'danger' },
  retired: { icon: 'archive-outline', tone: 'neutral' },
};

type Props = { status: PrinterStatus };

export function PrinterTile({ status }: Props) {
  return <IconTile {...APPEARANCE[status]} />;
}
