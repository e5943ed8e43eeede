/** Rows that share one card, as a whole or as items of a virtualized list. */
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CARD_PADDING, CORNER_RADIUS, createThemedStyles } from '../../theme';

type Props = PropsWithChildren<{ index: number; rowCount: number }>;

export function RowSeparator() {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

/** One row's slice of the card, with corners if it is the first or last. */
export function RowGroupItem({ index, rowCount, children }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <RowSeparator />}
      {children}
    </View>
  );
}

export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} index={index} rowCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
  separator: {
    height: 1,
    marginHorizontal: CARD_PADDING,
    backgroundColor: colors.border,
  },
}));
