/** The full-screen scanner. Its state and camera exist only while it is open. */
import type { ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

import {
  GradientHeader,
  IconButton,
  ScreenContainer,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { createThemedStyles } from '../../../shared/theme';
import { useScannerViewModel } from '../viewmodels/useScannerViewModel';
import { CameraOverlay } from './CameraOverlay';
import { CameraPrompt } from './CameraPrompt';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** Receives each distinct code once, trimmed. The scanner stays open. */
  onScan: (serial: string) => void;
  /** Replaces the hint under the viewfinder, while scanning continues. */
  resultPanel?: ReactNode;
};

export function ScannerModal(props: Props) {
  return (
    <Modal
      visible={props.isVisible}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => Keyboard.dismiss()}
      onRequestClose={() => props.onClose()}
    >
      <ScannerContent {...props} />
    </Modal>
  );
}

function ScannerContent({ isVisible, onClose, onScan, resultPanel }: Props) {
  const { ScannerView } = getPlatformAdapters().serialScanner;
  const styles = useStyles();
  const viewModel = useScannerViewModel(onScan);
  return (
    <ScreenContainer>
      {viewModel.isCameraVisible && (
        <View style={[StyleSheet.absoluteFill, styles.camera]}>
          <ScannerView
            // iOS keeps a Modal's children mounted during its exit animation.
            isActive={isVisible && viewModel.isCameraActive}
            isTorchOn={viewModel.isTorchOn}
            onScan={viewModel.reportCode}
            onError={viewModel.reportError}
          />
        </View>
      )}
      <GradientHeader style={styles.header}>
        <IconButton icon="close" label={t('scanner.close')} onPress={onClose} />
        <ThemedText role="heading" variant="barTitle">
          {t('scanner.title')}
        </ThemedText>
      </GradientHeader>
      {viewModel.isCameraVisible && (
        <CameraOverlay
          isTorchOn={viewModel.isTorchOn}
          onToggleTorch={viewModel.toggleTorch}
          resultPanel={resultPanel}
        />
      )}
      {viewModel.promptKind && (
        <CameraPrompt
          kind={viewModel.promptKind}
          onResolve={viewModel.resolvePrompt}
        />
      )}
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  camera: { backgroundColor: colors.mediaBackground },
  header: { flexDirection: 'row', alignItems: 'center' },
}));
