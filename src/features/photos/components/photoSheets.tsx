/** The sheets before and after the system's camera permission prompt. */
import {
  ActionSheet,
  ConfirmationSheet,
  type SheetProps,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { PhotoSource } from '../../../shared/platform/photoPicker';

type SourceProps = SheetProps & { onSelect: (source: PhotoSource) => void };

export function PhotoSourceSheet({ onSelect, ...sheetProps }: SourceProps) {
  return (
    <ActionSheet
      {...sheetProps}
      title={t('photos.add')}
      subtitle={t('photos.sources.subtitle')}
      actions={[
        {
          label: t('photos.sources.camera'),
          description: t('photos.sources.cameraHint'),
          icon: 'camera-outline',
          onPress: () => onSelect('camera'),
        },
        {
          label: t('photos.sources.library'),
          description: t('photos.sources.libraryHint'),
          icon: 'image-multiple-outline',
          onPress: () => onSelect('library'),
        },
      ]}
    />
  );
}

type DeniedProps = {
  /** The source that the system refused; null hides the sheet. */
  source: PhotoSource | null;
  onClose: () => void;
  onOpenSettings: () => void;
};

export function AccessDeniedSheet({
  source,
  onClose,
  onOpenSettings,
}: DeniedProps) {
  const textKey = `photos.denied.${source ?? 'camera'}` as const;
  return (
    <ConfirmationSheet
      isVisible={source !== null}
      onClose={onClose}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t('photos.denied.openSettings')}
      cancelLabel={t('photos.denied.dismiss')}
      isDestructive={false}
      onConfirm={onOpenSettings}
    />
  );
}
