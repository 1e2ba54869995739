import { radii, spacing } from '@dutymark/theme';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SectionHeading } from './SectionHeading';
import { Separator } from './Separator';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';
import { useTheme } from './useTheme';

export interface ListSection<Item> {
  key: string;
  title?: string;
  detail?: ReactNode;
  items: Item[];
}

interface GroupedListProps<Item> {
  /** Each section is one card; a section without items is omitted. */
  sections: ListSection<Item>[];
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

type Cell<Item> =
  | { type: 'heading'; key: string; title: string; detail: ReactNode }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function listCells<Item extends { id: string }>({
  key,
  title,
  detail,
  items,
}: ListSection<Item>): Cell<Item>[] {
  const rows = items.map<Cell<Item>>((item, index) => ({
    type: 'row',
    key: `${key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || rows.length === 0
    ? rows
    : [{ type: 'heading', key, title, detail }, ...rows];
}

/** Keeps a text field in the list's header above the keyboard. */
function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={spacing.xxl} />;
}

/** A screen's virtualized body: sections of rows, each drawn as a card. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: GroupedListProps<Item>) {
  const { colors } = useTheme();
  const cells = useMemo(() => sections.flatMap(listCells), [sections]);

  function renderCell({ item: cell }: { item: Cell<Item> }) {
    if (cell.type === 'heading') {
      return (
        <View style={styles.block}>
          <SectionHeading title={cell.title} detail={cell.detail} />
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          cell.isFirst && styles.firstRow,
          cell.isLast && styles.lastRow,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {!cell.isFirst && <Separator isInset />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      renderScrollComponent={renderScrollView}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : undefined}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Live updates reorder rows; anchoring to one row would scroll the list.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, paddingBottom: spacing.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
