import type { CoinTransaction } from '@/services/api/generated';
import { listCoinTransactionsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, type PagedQuery } from '../useScreenQuery';

export function useCoinLedger(): PagedQuery<CoinTransaction> {
  return usePagedQuery(listCoinTransactionsInfiniteOptions());
}
