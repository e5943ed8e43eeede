/** The preview's camera and photo library: two drawn pictures, or a JPEG file. */
import { useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import {
  BottomSheet,
  Button,
  PressableArea,
} from '../../src/shared/components';
import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../src/shared/platform/photoPicker';
import { CARD_GAP, CORNER_RADIUS } from '../../src/shared/theme';
import paperJamUrl from '../fixtures/photos/paper-jam.jpg';
import tonerCartridgeUrl from '../fixtures/photos/toner-cartridge.jpg';

const SAMPLE_PHOTOS = [
  { label: 'Paper jam', uri: paperJamUrl },
  { label: 'Toner cartridge', uri: tonerCartridgeUrl },
];

type PickRequest = {
  source?: PhotoSource;
  resolve?: (file: Blob | Promise<Blob> | undefined) => void;
};

const usePickRequest = create<PickRequest>(() => ({}));

async function fetchSamplePhoto(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function finishRequest(file?: Blob | Promise<Blob>): void {
  usePickRequest.getState().resolve?.(file);
  usePickRequest.setState({ resolve: undefined });
}

function createPickResult(file: Blob | undefined): PhotoPickResult {
  return file
    ? {
        status: 'picked',
        photo: { previewUri: URL.createObjectURL(file), uploadPart: file },
      }
    : { status: 'cancelled' };
}

/** The picker opens `PhotoPickerSheet`, unless `fixedStatus` is given. */
export function createSheetPhotoPicker(
  fixedStatus?: PhotoPickResult['status'],
): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (fixedStatus === undefined) {
        return createPickResult(
          await new Promise(resolve =>
            usePickRequest.setState({ source, resolve }),
          ),
        );
      }
      return fixedStatus === 'picked'
        ? createPickResult(await fetchSamplePhoto(paperJamUrl))
        : { status: fixedStatus };
    },
  };
}

export function PhotoPickerSheet() {
  const { source, resolve } = usePickRequest();
  const fileInput = useRef<HTMLInputElement>(null);
  return (
    <BottomSheet
      title={source === 'camera' ? 'Camera' : 'Photo library'}
      subtitle="Choose a sample picture or a JPEG file."
      isVisible={resolve !== undefined}
      onClose={() => finishRequest()}
    >
      <View style={styles.row}>
        {SAMPLE_PHOTOS.map(({ label, uri }) => (
          <PressableArea
            key={uri}
            aria-label={label}
            onPress={() => finishRequest(fetchSamplePhoto(uri))}
            style={styles.cell}
          >
            <Image source={{ uri }} style={styles.image} />
          </PressableArea>
        ))}
      </View>
      <Button
        label="Choose a file"
        variant="secondary"
        icon="folder-outline"
        onPress={() => fileInput.current?.click()}
      />
      <input
        hidden
        ref={fileInput}
        type="file"
        accept="image/jpeg"
        onChange={event => finishRequest(event.target.files?.[0])}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  cell: { flex: 1 },
  image: { aspectRatio: 1, borderRadius: CORNER_RADIUS.card },
});
