import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useId, useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useTranslate } from '../i18n';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useScrollToFocusedField, type ScrollViewInstance } from './keyboard';
import { Stack } from './layout';
import { Divider } from './Panel';
import { QueryPlaceholder, Spinner, type QueryState } from './QueryView';
import { TableHeader, TableRow, type Column } from './Table';
import { createStyles, spacing, useIsWideLayout } from './theme';

interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface DataListProps<Item> {
  /** The result of `usePagedQuery`, or of `useApiQuery` on an endpoint that answers with a list. */
  query: QueryState<Item[] | { items: Item[] }> & Partial<Paging>;
  /** Rows are recycled, so keep an item's state outside its row. */
  renderRow: (item: Item) => ReactElement;
  /** When given, a wide screen shows a table in place of the rows. */
  columns?: Column<Item>[];
  /** Scrolls with the list: filters, a search box, a summary. */
  header?: ReactNode;
  empty: EmptyStateProps;
}

/** Recycling shuffles a browser's elements, so `base.css` orders them for Tab and screen readers by this index. */
function OrderedCell({ index, ...props }: ComponentProps<typeof View> & { index: number }) {
  const browserProps = { dataSet: { rowIndex: index } };
  return <View {...props} {...browserProps} />;
}

/** A virtualised list that fills its parent, with paging, pull to refresh and every query state. */
export function DataList<Item extends { id: string }>({
  query,
  renderRow,
  columns,
  header,
  empty,
}: DataListProps<Item>) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const tableId = useId();
  const listRef = useRef<FlashListRef<Item>>(null);
  // FlashList declares the result as the ScrollView component, but returns its instance.
  const scrollToFocusedField = useScrollToFocusedField(
    () => listRef.current?.getNativeScrollRef() as ScrollViewInstance | null | undefined,
  );
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = Array.isArray(query.data) ? query.data : query.data?.items;
  const tableColumns = isWide ? columns : undefined;

  function refreshList() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      tabIndex={0}
      ref={listRef}
      onLayout={scrollToFocusedField}
      data={items}
      CellRendererComponent={Platform.OS === 'web' ? OrderedCell : undefined}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      renderItem={({ item, index }) => (
        <View style={isWide && styles.wideRow}>
          {tableColumns ? (
            <TableRow tableId={tableId} columns={tableColumns} item={item} index={index} />
          ) : (
            renderRow(item)
          )}
          <Divider />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header ? (
            <Stack gap="md" padding="lg">
              {header}
            </Stack>
          ) : (
            isWide && <View style={styles.spacer} />
          )}
          {items && items.length > 0 && (
            <View style={isWide && styles.wideRow}>
              {(isWide || Boolean(header)) && <Divider />}
              {tableColumns && (
                <TableHeader tableId={tableId} columns={tableColumns} itemCount={items.length} />
              )}
            </View>
          )}
        </>
      }
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        <View style={styles.spacer}>
          {query.isFetchingNextPage ? (
            <Spinner />
          ) : (
            query.hasNextPage && <Button variant="text" label={t('common.showMore')} onPress={loadNextPage} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  wideRow: {
    marginHorizontal: spacing.lg,
    borderColor: colors.rule,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  spacer: { minHeight: spacing.lg },
}));
