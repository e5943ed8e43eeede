/** An upload's row: its progress, or its failure with Retry and Discard. */
import { Image, View } from 'react-native';

import type { ApiError } from '../../../shared/api/apiError';
import {
  ButtonRow,
  ConfirmationSheet,
  ListRow,
  ThemedText,
  useSheet,
} from '../../../shared/components';
import { getErrorMessage, t } from '../../../shared/i18n';
import {
  CARD_PADDING,
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
} from '../../../shared/theme';
import { MAX_PHOTOS_PER_TASK } from '../services/photoUploadService';
import type { PhotoUpload } from '../store/photoStore';

type Props = {
  upload: PhotoUpload;
  canRetry: boolean;
  onRetry: () => void;
  onDiscard: () => void;
};

function describeUploadError(error: ApiError): string {
  switch (error.code) {
    case 'payload_too_large':
      return t('photos.upload.tooLarge');
    case 'validation_failed':
      return t('photos.upload.notAnImage');
    case 'quota_exceeded':
      return t('photos.limit', { max: MAX_PHOTOS_PER_TASK });
    default:
      return getErrorMessage(error);
  }
}

export function PhotoUploadRow({
  upload,
  canRetry,
  onRetry,
  onDiscard,
}: Props) {
  const styles = useStyles();
  const confirmation = useSheet();
  const { previewUri, percent, error } = upload;
  const preview = <Image source={{ uri: previewUri }} style={styles.preview} />;

  if (error === null) {
    return (
      <ListRow title={t('photos.upload.title')} leading={preview}>
        <UploadProgress percent={percent} />
      </ListRow>
    );
  }
  return (
    <>
      <ListRow
        title={t('photos.upload.failed')}
        titleColor="danger"
        subtitle={describeUploadError(error)}
        leading={preview}
      />
      <View style={styles.buttons}>
        <ButtonRow
          secondary={{
            label: t('photos.upload.discard'),
            accessibilityLabel: t('photos.upload.discardLabel'),
            size: 'compact',
            onPress: confirmation.open,
          }}
          primary={{
            label: t('common.retry'),
            accessibilityLabel: t('photos.upload.retry'),
            icon: 'refresh',
            variant: 'tonal',
            size: 'compact',
            isDisabled: !canRetry,
            onPress: onRetry,
          }}
        />
      </View>
      <ConfirmationSheet
        isVisible={confirmation.isVisible}
        onClose={confirmation.close}
        title={t('photos.upload.discardTitle')}
        message={t('photos.upload.discardMessage')}
        confirmLabel={t('photos.upload.discardConfirm')}
        cancelLabel={t('photos.upload.discardCancel')}
        onConfirm={onDiscard}
      />
    </>
  );
}

function UploadProgress({ percent }: { percent: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.upload.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <ThemedText
        variant="caption"
        color="secondaryText"
        style={styles.percent}
      >
        {t('photos.upload.percent', { percent })}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(({ indicators, tints }) => ({
  preview: { width: 36, height: 36, borderRadius: 10 },
  buttons: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACE.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  track: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: tints.neutral,
  },
  fill: { height: 6, backgroundColor: indicators.info },
  percent: { minWidth: 36, textAlign: 'right' },
}));
