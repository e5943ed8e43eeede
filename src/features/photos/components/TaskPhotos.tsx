/** A task's Photos section: thumbnails, uploads and Add photo. */
import type { PhotoSummary, TaskSummary } from '../../../shared/api/types';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useTaskPhotosViewModel } from '../viewmodels/useTaskPhotosViewModel';
import { PhotoGrid } from './PhotoGrid';
import { AccessDeniedSheet, PhotoSourceSheet } from './photoSheets';
import { PhotoUploadRow } from './PhotoUploadRow';
import { PhotoViewer } from './PhotoViewer';

type Props = { task: TaskSummary; photos: PhotoSummary[] };

export function TaskPhotos({ task, photos }: Props) {
  const { uploads, canAddPhoto, disabledReason, sourceSheet, ...viewModel } =
    useTaskPhotosViewModel(task, photos.length);
  const hasPhotos = photos.length > 0;
  if (!hasPhotos && !canAddPhoto && uploads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('photos.title')}
        count={hasPhotos ? photos.length : undefined}
      />
      <RowGroup>
        {hasPhotos && (
          <PhotoGrid photos={photos} onOpen={viewModel.openViewer} />
        )}
        {uploads.map(upload => (
          <PhotoUploadRow
            key={upload.id}
            upload={upload}
            canRetry={viewModel.canRetry}
            onRetry={() => viewModel.retryUpload(upload)}
            onDiscard={() => viewModel.discardUpload(upload.id)}
          />
        ))}
        {canAddPhoto && (
          <ListRow
            title={t('photos.add')}
            titleColor="info"
            subtitle={disabledReason ?? t('photos.addHint')}
            isDisabled={disabledReason !== null}
            leading={
              <IconTile
                icon="camera-plus-outline"
                size="small"
                tone={disabledReason === null ? 'info' : 'neutral'}
              />
            }
            onPress={sourceSheet.open}
          />
        )}
      </RowGroup>
      <PhotoSourceSheet
        isVisible={sourceSheet.isVisible}
        onClose={sourceSheet.close}
        onSelect={viewModel.pickPhoto}
      />
      <AccessDeniedSheet
        source={viewModel.deniedSource}
        onClose={viewModel.closeDeniedSheet}
        onOpenSettings={viewModel.openSystemSettings}
      />
      {viewModel.viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewModel.viewerIndex}
          onClose={viewModel.closeViewer}
        />
      )}
    </>
  );
}
