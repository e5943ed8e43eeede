/** A sheet with a virtualized list, and a search field when the list is long. */
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACE } from '../../theme';
import { NoMatchState } from '../feedback/NoMatchState';
import { NoticeBanner } from '../feedback/NoticeBanner';
import { SearchField } from '../forms/SearchField';
import { RowGroupItem } from '../lists/RowGroup';
import { BottomSheet } from './BottomSheet';

const MIN_SEARCHABLE_ITEM_COUNT = 8;

type ListProps<Item> = {
  items: readonly Item[];
  searchItems: (items: readonly Item[], query: string) => readonly Item[];
  searchPlaceholder: string;
  renderRow: (item: Item) => ReactNode;
  emptyMessage?: string;
  /** Replaces `emptyMessage` while the items are loading or failed to load. */
  placeholder?: ReactElement | null;
};

export type PickerSheetFrameProps = Omit<
  ComponentProps<typeof BottomSheet>,
  'children' | 'isFullHeight' | 'isScrollable'
>;

type Props<Item> = PickerSheetFrameProps & ListProps<Item>;

export function PickerSheet<Item extends { id: string }>(props: Props<Item>) {
  const isSearchable = props.items.length >= MIN_SEARCHABLE_ITEM_COUNT;
  return (
    <BottomSheet {...props} isScrollable={false} isFullHeight={isSearchable}>
      <PickerList {...props} isSearchable={isSearchable} />
    </BottomSheet>
  );
}

function PickerList<Item extends { id: string }>({
  items,
  searchItems,
  searchPlaceholder,
  renderRow,
  emptyMessage,
  placeholder,
  isSearchable,
}: ListProps<Item> & { isSearchable: boolean }) {
  const [query, setQuery] = useState('');
  const matches = isSearchable ? searchItems(items, query) : items;
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={searchPlaceholder}
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={matches.length}>
            {renderRow(item)}
          </RowGroupItem>
        )}
        ListEmptyComponent={
          items.length > 0 ? (
            <NoMatchState cause="search" onClear={() => setQuery('')} />
          ) : (
            (placeholder ?? (
              <NoticeBanner tone="neutral" message={emptyMessage} />
            ))
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACE.md },
  list: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
