/** A task's thumbnails, four to a row. */
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import type { PhotoSummary } from '../../../shared/api/types';
import { Icon, PressableArea } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import {
  CARD_PADDING,
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
  useTheme,
} from '../../../shared/theme';
import { useThumbnailFile } from '../viewmodels/usePhotoFile';

type Props = { photos: PhotoSummary[]; onOpen: (index: number) => void };

export function PhotoGrid({ photos, onOpen }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Thumbnail
            photo={photo}
            label={t('photos.label', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() => onOpen(index)}
          />
        </View>
      ))}
    </View>
  );
}

type ThumbnailProps = {
  photo: PhotoSummary;
  label: string;
  onPress: () => void;
};

function Thumbnail({ photo, label, onPress }: ThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, isLoading } = useThumbnailFile(photo);
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.thumbnail}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
      )}
      {!isLoading && uri === undefined && (
        <Icon name="image-off-outline" size={24} />
      )}
      {uri !== undefined && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: CARD_PADDING - SPACE.xs,
  },
  cell: { width: '25%', padding: SPACE.xs },
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: tints.neutral,
  },
}));
