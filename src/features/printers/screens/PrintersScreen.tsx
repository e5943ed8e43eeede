/** The Printers tab: search and scan above the list. */
import { StyleSheet, View } from 'react-native';

import {
  ConnectionBanner,
  IconButton,
  ScreenContainer,
  SearchField,
  TabHeader,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { ScannerModal } from '../../scanner';
import { PrinterSectionList } from '../components/PrinterSectionList';
import { UnknownCodePanel } from '../components/UnknownCodePanel';
import { usePrinterScanViewModel } from '../viewmodels/usePrinterScanViewModel';
import { usePrintersViewModel } from '../viewmodels/usePrintersViewModel';

export function PrintersScreen() {
  const viewModel = usePrintersViewModel();
  const scan = usePrinterScanViewModel({
    onOpenPrinter: viewModel.openPrinter,
    onSearch: viewModel.setQuery,
  });
  return (
    <ScreenContainer>
      <TabHeader title={t('printers.title')} subtitle={viewModel.subtitle}>
        <View style={styles.tools}>
          <SearchField
            value={viewModel.query}
            onChangeText={viewModel.setQuery}
            placeholder={t('common.printerPicker.search')}
            style={styles.search}
          />
          {viewModel.canScan && (
            <IconButton
              icon="qrcode-scan"
              label={t('printers.scan')}
              isDisabled={!viewModel.hasPrinters}
              onPress={scan.openScanner}
            />
          )}
        </View>
      </TabHeader>
      <ConnectionBanner
        error={
          viewModel.hasContent || viewModel.hasPrinters ? viewModel.error : null
        }
        onRetry={viewModel.refresh}
      />
      <PrinterSectionList viewModel={viewModel} />
      <ScannerModal
        isVisible={scan.isScannerVisible && viewModel.canScan}
        onClose={scan.closeScanner}
        onScan={scan.handleScan}
        resultPanel={
          scan.unknownCode === null ? null : (
            <UnknownCodePanel
              code={scan.unknownCode}
              onSearch={scan.searchForCode}
            />
          )
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  search: { flex: 1 },
});
