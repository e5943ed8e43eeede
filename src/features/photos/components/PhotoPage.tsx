/** One page of the viewer. The thumbnail stands in until the photo has loaded. */
import { useRef, useState } from 'react';
import {
  ActivityIndicator,
  Image,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';

import type { PhotoSummary } from '../../../shared/api/types';
import { LoadErrorBanner, NoticeBanner } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SCREEN_MARGIN, useTheme } from '../../../shared/theme';
import { useThumbnailUri } from '../store/photoStore';
import { useFullSizeFile } from '../viewmodels/usePhotoFile';

const ZOOM_SCALE = 3;

type Props = { photo: PhotoSummary; width: number; isZoomed: boolean };

export function PhotoPage({ photo, width, isZoomed }: Props) {
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  const verticalScroll = useRef<ScrollViewInstance>(null);
  const horizontalScroll = useRef<ScrollViewInstance>(null);
  const file = useFullSizeFile(photo);
  const thumbnailUri = useThumbnailUri(photo.id);
  const uri = file.uri ?? thumbnailUri;

  const fitScale = Math.min(width / photo.width, height / photo.height);
  const scale = isZoomed ? fitScale * ZOOM_SCALE : fitScale;
  const imageSize = {
    width: Math.max(width, photo.width * scale),
    height: Math.max(height, photo.height * scale),
  };

  function centerImage(): void {
    const x = (imageSize.width - width) / 2;
    const y = (imageSize.height - height) / 2;
    horizontalScroll.current?.scrollTo({ x, animated: false });
    verticalScroll.current?.scrollTo({ y, animated: false });
  }

  return (
    <View
      style={{ width }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {uri !== undefined && (
        // Android scrolls a view along one axis only, so panning takes two.
        // Pinching, which `maximumZoomScale` enables, exists on iOS alone.
        <ScrollView
          key={String(isZoomed)}
          maximumZoomScale={isZoomed ? 1 : ZOOM_SCALE}
          ref={verticalScroll}
          style={StyleSheet.absoluteFill}
        >
          <ScrollView
            horizontal
            scrollEnabled={isZoomed}
            ref={horizontalScroll}
            onContentSizeChange={centerImage}
          >
            <Image
              alt={t('photos.viewer.imageLabel', { name: photo.authorName })}
              source={{ uri }}
              resizeMode="contain"
              style={imageSize}
            />
          </ScrollView>
        </ScrollView>
      )}
      <View style={styles.status}>
        {file.isLoading && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.text}
          />
        )}
        {file.error && (
          <LoadErrorBanner
            title={t('photos.viewer.loadFailed')}
            error={file.error}
            onRetry={file.retry}
          />
        )}
        {file.isUnavailableOffline && (
          <NoticeBanner
            tone="warning"
            icon="cloud-off-outline"
            message={t('photos.viewer.offline')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    left: SCREEN_MARGIN,
  },
});
