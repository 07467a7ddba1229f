import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Keypad } from '@/components/Keypad';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { selectCart } from '@/core/cart/selectors';
import { payCash } from '@/core/checkout/commit-payment';
import { selectIsCheckoutBusy, selectOpenOrder } from '@/core/checkout/selectors';
import { calculateCartTotalCents, countTickets } from '@/domain/cart';
import { calculateChangeCents } from '@/domain/money';
import { applyTenderInput, EMPTY_TENDER } from '@/domain/tender-entry';
import { useFormat } from '@/hooks/use-format';
import { useHaptics } from '@/hooks/use-haptics';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { OrderPanel } from '../cart/OrderPanel';
import { useSaleNavigation } from '../use-sale-navigation';
import { NoteButtons } from './NoteButtons';
import { TenderDisplay } from './TenderDisplay';

export function CashPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useSaleNavigation();
  const { formatMoney } = useFormat();
  const { playSuccess } = useHaptics();
  const { isNarrow } = useLayout();
  const isBusy = useAppSelector(selectIsCheckoutBusy);
  const currentCart = useAppSelector(selectCart);
  // The screen keeps its amounts while it slides away from a cart that is already empty.
  const [cart] = useState(currentCart);
  const [order] = useState(useAppSelector(selectOpenOrder)?.order);
  const [tender, enterTender] = useReducer(applyTenderInput, EMPTY_TENDER);

  const eventId = cart.lines[0]?.offer.eventId;
  const isCartSoldOrChanged = currentCart.id !== cart.id || currentCart.revision !== cart.revision;
  useEffect(() => {
    if (isCartSoldOrChanged && eventId) navigation.popTo('Sale', { eventId });
  }, [isCartSoldOrChanged, eventId, navigation]);

  const totalCents = calculateCartTotalCents(cart.lines);
  const total = formatMoney(totalCents);
  const changeCents = calculateChangeCents(tender.amountCents, totalCents);
  const confirm = async (): Promise<void> => {
    if (await dispatch(payCash(tender.amountCents))) playSuccess();
  };

  return (
    <Screen
      width="narrow"
      contentStyle={isNarrow && styles.narrowContent}
      header={
        <ScreenHeader
          title={t('sale.payment.cash')}
          subtitle={`${t('sale.ticketCount', { count: countTickets(cart.lines) })} · ${total}`}
          onBack={() => navigation.goBack()}
        />
      }
      sidePanel={order && <OrderPanel order={order} />}
      footer={
        <Button
          icon="checkmark"
          label={t('common.confirm')}
          isDisabled={changeCents < 0}
          isBusy={isBusy}
          onPress={() => void confirm()}
        />
      }
    >
      <TenderDisplay tenderedCents={tender.amountCents} changeCents={changeCents} />
      <NoteButtons onPress={(noteCents) => enterTender({ type: 'note', noteCents })} />
      <Button
        variant="tonal"
        size={isNarrow ? 'small' : 'regular'}
        label={t('sale.cash.exactAmount', { amount: total })}
        onPress={() => enterTender({ type: 'set', amountCents: totalCents })}
      />
      <Keypad
        hasDoubleZero
        onDigits={(digits) => enterTender({ type: 'digits', digits })}
        onDelete={() => enterTender({ type: 'delete' })}
        onClear={() => enterTender({ type: 'set', amountCents: 0 })}
        style={styles.keypad}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowContent: { gap: spacing.sm },
  keypad: { marginTop: 'auto' },
});
