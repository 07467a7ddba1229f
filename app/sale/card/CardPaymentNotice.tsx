import { type NavigationProp, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { DeclineBanner } from '@/components/card/DeclineBanner';
import { OpenOutcomeBanner } from '@/components/card/OpenOutcomeBanner';
import {
  selectActiveCardTransaction,
  selectApprovedPayment,
  selectCardResult,
} from '@/core/card/selectors';
import { selectOpenOrder } from '@/core/checkout/selectors';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import { useAppSelector } from '@/hooks/use-store';

/** The cart's view of a card payment. It opens Card Payment while that has something to show. */
export function CardPaymentNotice(): ReactElement | null {
  const navigation = useNavigation<NavigationProp<SaleStackParamList>>();
  const isFocused = useIsFocused();
  const active = useAppSelector(selectActiveCardTransaction);
  const result = useAppSelector(selectCardResult);
  const isApproved = useAppSelector(selectApprovedPayment) !== null;
  const openOrderId = useAppSelector((state) => selectOpenOrder(state)?.order.id);
  const isScreenDue = isApproved || active?.phase === 'waiting';

  useEffect(() => {
    if (isFocused && isScreenDue) navigation.navigate('CardPayment');
  }, [isFocused, isScreenDue, navigation]);

  if (active) {
    return (
      <OpenOutcomeBanner active={active} onShowDetails={() => navigation.navigate('CardPayment')} />
    );
  }
  return result && result.subjectId === openOrderId ? <DeclineBanner result={result} /> : null;
}
