import { useIsFocused } from '@react-navigation/native';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectLocalOrder } from '@/core/orders/local-orders';
import { orderQueries } from '@/core/orders/queries';
import { ApiError } from '@/domain/api/errors';
import type { OrderDetail } from '@/domain/api/order-search';
import { useLanguage } from '@/hooks/use-language';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppSelector } from '@/hooks/use-store';

export interface OrderState {
  order: OrderDetail | undefined;
  /** The order is this device's copy, which can only be reprinted. */
  isLocal: boolean;
  isOnline: boolean;
  error: unknown;
  isRefreshing: boolean;
  refresh: () => void;
}

const OFFLINE_ERROR = new ApiError('network_error', 'The app is offline');

export function useOrder(orderId: string): OrderState {
  const language = useLanguage();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const localOrder = useAppSelector((state) => selectLocalOrder(state, orderId));
  const isActive = isOnline && isFocused && !localOrder;
  const { data, error, refetch } = orderQueries.useGetOrderQuery(
    { id: orderId, language },
    { skip: !isActive },
  );
  const { isRefreshing, refresh } = useRefresh(() => isActive && refetch());
  return {
    order: localOrder ?? data,
    isLocal: localOrder !== undefined,
    isOnline,
    error: isOnline ? error : OFFLINE_ERROR,
    isRefreshing,
    refresh,
  };
}
