/** The full-screen viewer: swipe or step through a task's photos, and zoom. */
import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import {
  FlatList,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoSummary } from '../../../shared/api/types';
import { IconButton, ThemedText } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import {
  headerTheme,
  SCREEN_MARGIN,
  SPACE,
  ThemeOverrideContext,
} from '../../../shared/theme';
import { formatDayAndTime } from '../../../shared/utils/time';
import { PhotoPage } from './PhotoPage';

type Props = {
  photos: PhotoSummary[];
  initialIndex: number;
  onClose: () => void;
};

export function PhotoViewer({ photos, initialIndex, onClose }: Props) {
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const pager = useRef<FlatList<PhotoSummary>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = photos[index];

  function showPhoto(nextIndex: number): void {
    setIsZoomed(false);
    setIndex(nextIndex);
    pager.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      backdropColor={headerTheme.colors.mediaBackground}
      onRequestClose={onClose}
    >
      <ThemeOverrideContext value={headerTheme}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
        >
          <View style={styles.toolbar}>
            <IconButton
              icon="close"
              label={t('photos.viewer.close')}
              onPress={onClose}
            />
            <ThemedText role="heading" variant="barTitle">
              {t('photos.label', { number: index + 1, total: photos.length })}
            </ThemedText>
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(`photos.viewer.${isZoomed ? 'zoomOut' : 'zoomIn'}`)}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
          <FlatList
            ref={pager}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialScrollIndex={initialIndex}
            // Each rendered page downloads its photo.
            initialNumToRender={1}
            windowSize={2}
            getItemLayout={(_photos, pageIndex) => ({
              index: pageIndex,
              length: width,
              offset: width * pageIndex,
            })}
            onScroll={({ nativeEvent }) =>
              setIndex(
                clamp(
                  Math.round(nativeEvent.contentOffset.x / width),
                  0,
                  photos.length - 1,
                ),
              )
            }
            renderItem={({ item }) => (
              <PhotoPage
                photo={item}
                width={width}
                isZoomed={isZoomed && item === photo}
              />
            )}
          />
          <View style={styles.toolbar}>
            <IconButton
              icon="chevron-left"
              label={t('photos.viewer.previous')}
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            {photo && <PhotoCaption photo={photo} />}
            <IconButton
              icon="chevron-right"
              label={t('photos.viewer.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        </View>
      </ThemeOverrideContext>
    </Modal>
  );
}

function PhotoCaption({ photo }: { photo: PhotoSummary }) {
  return (
    <View style={styles.caption}>
      <ThemedText variant="rowTitle" numberOfLines={1}>
        {photo.authorName}
      </ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {formatDayAndTime(photo.createdAt)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: headerTheme.colors.mediaBackground },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.sm,
  },
  caption: { flex: 1, alignItems: 'center' },
});
