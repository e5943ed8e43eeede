/** A sheet with a virtualized list, and a search field when the list is long. */
import { type ComponentProps, type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import {
  CORNER_RADIUS,
  createThemedStyles,
  SCREEN_MARGIN,
  SPACE,
} from '../../theme';
import { NoMatchState } from '../feedback/NoMatchState';
import { NoticeBanner } from '../feedback/NoticeBanner';
import { SearchField } from '../forms/SearchField';
import { RowSeparator } from '../lists/RowGroup';
import { BottomSheet } from './BottomSheet';

const MIN_SEARCHABLE_ITEM_COUNT = 8;

type ListProps<Item> = {
  items: readonly Item[];
  searchItems: (items: readonly Item[], query: string) => readonly Item[];
  searchPlaceholder: string;
  renderRow: (item: Item) => ReactElement;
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
  const styles = useStyles();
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
        style={[styles.list, matches.length > 0 && styles.frame]}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={RowSeparator}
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

const useStyles = createThemedStyles(({ colors }) => ({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACE.md },
  list: { marginHorizontal: SCREEN_MARGIN },
  // The rows scroll inside the card, so its border is never cut off.
  frame: {
    flexGrow: 0,
    borderRadius: CORNER_RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { flexGrow: 1 },
}));
