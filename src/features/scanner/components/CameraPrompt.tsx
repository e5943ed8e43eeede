/** Explains why the camera is not shown, with the action that resolves it. */
import { ScrollView } from 'react-native';

import {
  EmptyState,
  type IconName,
  useContentStyle,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { Tone } from '../../../shared/theme';
import type { CameraPromptKind } from '../viewmodels/useScannerViewModel';

const APPEARANCE: Record<CameraPromptKind, { icon: IconName; tone: Tone }> = {
  explanation: { icon: 'qrcode-scan', tone: 'info' },
  denied: { icon: 'camera-outline', tone: 'warning' },
  blocked: { icon: 'camera-lock-outline', tone: 'warning' },
  failed: { icon: 'camera-off-outline', tone: 'danger' },
};

type Props = { kind: CameraPromptKind; onResolve: () => void };

export function CameraPrompt({ kind, onResolve }: Props) {
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      <EmptyState
        {...APPEARANCE[kind]}
        title={t(`scanner.${kind}.title`)}
        message={t(`scanner.${kind}.message`)}
        action={{ label: t(`scanner.${kind}.action`), onPress: onResolve }}
      />
    </ScrollView>
  );
}
