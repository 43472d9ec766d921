import {
  hashKey,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';

export const SEAT_REFRESH_INTERVAL_MS = 10_000;

/** A query that fetches and polls only while its screen is visible, and refreshes on return. */
export function useScreenQuery<Fetched, Failure, Data, Key extends QueryKey>(
  options: UseQueryOptions<Fetched, Failure, Data, Key>,
): UseQueryResult<Data, Failure> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], unknown>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

// A refetch requests every cached page in turn, so a list that opens online keeps only its first.
function useFirstPageOnMount(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const dropLaterPages = useEffectEvent(() => {
    const state = queryClient.getQueryState<InfiniteData<unknown>>(queryKey);
    if (state?.data && state.data.pages.length > 1 && onlineManager.isOnline()) {
      const { pages, pageParams } = state.data;
      queryClient.setQueryData(
        queryKey,
        { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
        { updatedAt: state.dataUpdatedAt },
      );
    }
  });
  const queryHash = hashKey(queryKey);
  useLayoutEffect(() => dropLaterPages(), [queryHash]);
}

/** `useScreenQuery` for a generated `…InfiniteOptions`. `data` is the items of all loaded pages. */
export function usePagedQuery<Item, Key extends QueryKey, PageParam>(
  options: Pick<
    UseInfiniteQueryOptions<Page<Item>, Error, unknown, Key, PageParam | string>,
    'queryKey' | 'queryFn'
  >,
  { enabled = true } = {},
): PagedQuery<Item> {
  useFirstPageOnMount(options.queryKey);
  return useInfiniteQuery({
    ...options,
    enabled,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
  });
}
