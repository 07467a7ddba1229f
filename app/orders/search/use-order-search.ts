import { useIsFocused } from '@react-navigation/native';
import { selectIsOnline } from '@/core/connection/selectors';
import { filterLocalOrders, selectLocalOrders } from '@/core/orders/local-orders';
import { orderQueries } from '@/core/orders/queries';
import type { OrderSummary } from '@/domain/api/order-search';
import { useLanguage } from '@/hooks/use-language';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppSelector } from '@/hooks/use-store';

export interface OrderSearch {
  /** Undefined until the first reply. While a new query loads, the previous results stay. */
  orders: OrderSummary[] | undefined;
  error: unknown;
  isOnline: boolean;
  isSearching: boolean;
  isRefreshing: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refresh: () => void;
}

/** Searches the server, and this device's recent sales while the server lacks them. */
export function useOrderSearch(query: string): OrderSearch {
  const language = useLanguage();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const localOrders = filterLocalOrders(useAppSelector(selectLocalOrders), query);
  // A screen in the background does not search, and reloads when it gets the focus back.
  const isActive = isOnline && isFocused;
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    orderQueries.useSearchOrdersInfiniteQuery({ q: query, language }, { skip: !isActive });
  const { isRefreshing, refresh } = useRefresh(() => isActive && refetch());

  const localIds = new Set(localOrders.map(({ id }) => id));
  const pages = (error ? currentData : data)?.pages;
  const serverOrders = pages?.flatMap((page) => page.orders).filter(({ id }) => !localIds.has(id));
  return {
    orders: isOnline ? serverOrders && [...localOrders, ...serverOrders] : localOrders,
    error: isOnline ? error : undefined,
    isOnline,
    isSearching: isFetching && !currentData,
    isRefreshing,
    hasNextPage: isOnline && hasNextPage,
    loadNextPage() {
      if (isActive && hasNextPage && !isFetching) void fetchNextPage();
    },
    refresh,
  };
}
