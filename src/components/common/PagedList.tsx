import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { ErrorState } from './ErrorState';
import { OfflineNotice } from './OfflineNotice';
import { PullToRefresh } from './PullToRefresh';
import { SkeletonList } from './SkeletonList';

/** The result of `useInfiniteQuery`, or of `useQuery` for a list that has one page. */
interface ListQuery {
  data: unknown;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<{ error: unknown }>;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery;
  /** The items of all loaded pages. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, and has no screen margin. */
  header?: ReactNode;
  /** Shown above `items` while the phone is offline. */
  offlineMessage?: string;
  /** Holds the visible rows still when earlier rows change. A new first row is then out of view. */
  keepsScrollPosition?: boolean;
  /** Defaults to clearing the home indicator. */
  paddingBottom?: number;
  /** Called before a pull refetches `query`. */
  onRefresh?: () => void;
}

/** A server-owned list with its loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  offlineMessage,
  keepsScrollPosition = false,
  paddingBottom,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { toasts } = useServices();
  const insets = useSafeAreaInsets();

  async function refreshItems(): Promise<void> {
    onRefresh?.();
    const { error } = await query.refetch();
    if (error && items.length > 0) {
      toasts.showError(error);
    }
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage?.();
    }
  }

  function renderPlaceholder(): ReactElement {
    if (query.data !== undefined) {
      return emptyState;
    }
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <View style={styles.row}>
        <SkeletonList />
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) {
      return null;
    }
    return query.isFetching ? (
      <ActivityIndicator aria-label="Loading more" style={styles.spinner} />
    ) : (
      <View style={styles.row}>
        {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
        <Button label="Show more" variant="text" onPress={loadNextPage} />
      </View>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View>
          {offlineMessage !== undefined && items.length > 0 && (
            <OfflineNotice message={offlineMessage} style={styles.row} />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      maintainVisibleContentPosition={{ disabled: !keepsScrollPosition }}
      onEndReached={loadNextPage}
      refreshControl={<PullToRefresh onRefresh={refreshItems} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: paddingBottom ?? insets.bottom + spacing.sm,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  spinner: { height: sizes.touchTarget + spacing.sm },
});
