import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useBottomPadding } from '@/components/navigation/bottomPadding';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Entrance } from '@/components/ui/Entrance';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { QueryFallback, StaleDataStrip, type QueryState } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface ListQuery<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  /** Replaces `query.data`, for a list that is filtered on the phone. */
  items?: Item[];
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  /** Consecutive items with the same title are grouped under it. */
  getSectionTitle?: (item: Item) => string;
  /** Full-bleed content that scrolls with the list. */
  header?: ReactElement;
  empty: EmptyStateProps;
}

/** A virtualised list with paging, pull to refresh, and every state of its query. */
export function QueryList<Item>({
  query,
  items = query.data,
  renderItem,
  getKey,
  getSectionTitle,
  header,
  empty,
}: QueryListProps<Item>): ReactNode {
  const palette = usePalette();

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items?.[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection =
      title !== undefined && (!previousItem || getSectionTitle?.(previousItem) !== title);
    return (
      <Entrance index={index}>
        <View className={index === 0 || startsSection ? 'gap-2 px-4 pb-2 pt-4' : 'px-4 pb-2'}>
          {startsSection && (
            <Text variant="overline" role="heading">
              {title}
            </Text>
          )}
          {renderItem(item)}
        </View>
      </Entrance>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <>
      <StaleDataStrip query={query} />
      <FlashList
        data={items ?? []}
        renderItem={renderRow}
        keyExtractor={getKey}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? <EmptyState {...empty} /> : <QueryFallback query={query} />
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label="Loading more" color={palette.primary} />
          ) : null
        }
        onEndReached={loadNextPage}
        refreshControl={useRefreshControl(query.refetch)}
        // Otherwise a row added at the top appears above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: useBottomPadding() }}
      />
    </>
  );
}
