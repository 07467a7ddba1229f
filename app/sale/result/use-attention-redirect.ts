import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { selectIsCartEmpty } from '@/core/cart/selectors';
import { selectLastSale, selectNeedsAttention } from '@/core/checkout/selectors';
import type { RootState } from '@/core/thunk';
import { useAppSelector } from '@/hooks/use-store';
import { useSaleNavigation } from '../use-sale-navigation';

function selectAttentionOrderId(state: RootState): string | null {
  const orderId = selectLastSale(state)?.order.id;
  return orderId && selectIsCartEmpty(state) && selectNeedsAttention(state, orderId)
    ? orderId
    : null;
}

/** Opens Sale result once if the last sale needs attention, unless the next sale has begun. */
export function useAttentionRedirect(): void {
  const navigation = useSaleNavigation();
  const isFocused = useIsFocused();
  const orderId = useAppSelector(selectAttentionOrderId);
  // A problem that is older than this screen has been shown already.
  const shownOrderId = useRef(orderId);

  useEffect(() => {
    if (!isFocused || orderId === null || orderId === shownOrderId.current) return;
    shownOrderId.current = orderId;
    navigation.navigate('SaleResult', { orderId });
  }, [isFocused, orderId, navigation]);
}
