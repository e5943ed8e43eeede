/** The virtualized list: cards for printers that need attention, then rows. */
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { PrinterSummary } from '../../../shared/api/types';
import {
  RowGroupItem,
  SectionHeading,
  ThemedRefreshControl,
  useContentStyle,
} from '../../../shared/components';
import { useRowAnimation } from '../../../shared/hooks/motion';
import { CARD_GAP } from '../../../shared/theme';
import type { PrinterSection } from '../utils/printerList';
import type { PrintersViewModel } from '../viewmodels/usePrintersViewModel';
import { PrintersPlaceholder } from './PrintersPlaceholder';
import { AttentionCard, PrinterRow } from './printerRows';

// In viewport heights. A keystroke replaces every mounted row, so it is small.
const WINDOW_SIZE = 7;

type Props = { viewModel: PrintersViewModel };

export function PrinterSectionList({ viewModel }: Props) {
  const { sections, query, openPrinter } = viewModel;
  const listRef = useRef<SectionList<PrinterSummary, PrinterSection>>(null);
  const attentionSection = sections.find(({ key }) => key === 'attention');
  useScrollToTop(listRef);
  useRowAnimation(attentionSection?.data.length ?? 0);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle({ gap: 0 })}
      renderSectionHeader={({ section }) => (
        <SectionHeading
          title={section.title}
          count={section.data.length}
          style={styles.spaced}
        />
      )}
      renderItem={({ item, index, section }) =>
        section.key === 'attention' ? (
          <View style={styles.spaced}>
            <AttentionCard printer={item} onOpen={openPrinter} />
          </View>
        ) : (
          <RowGroupItem index={index} rowCount={section.data.length}>
            <PrinterRow printer={item} onOpen={openPrinter} />
          </RowGroupItem>
        )
      }
      renderSectionFooter={({ section }) =>
        section.key === 'ok' ? <View style={styles.spaced} /> : null
      }
      ListEmptyComponent={<PrintersPlaceholder viewModel={viewModel} />}
      refreshControl={
        <ThemedRefreshControl
          refreshing={viewModel.isRefreshing && viewModel.hasContent}
          onRefresh={viewModel.refresh}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: CARD_GAP },
});
