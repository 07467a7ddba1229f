import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ActiveTransactionActions } from '@/components/card/ActiveTransactionActions';
import { ActiveTransactionStatus } from '@/components/card/ActiveTransactionStatus';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import {
  selectActiveCardTransaction,
  selectApprovedPayment,
  selectCardSettings,
} from '@/core/card/selectors';
import { abortRequested, cardResultDismissed } from '@/core/card/slice';
import { selectOpenOrder, selectSale } from '@/core/checkout/selectors';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { OrderPanel } from '../cart/OrderPanel';
import { EmailPrompt } from './EmailPrompt';
import { usePrintHold } from './use-print-hold';

type CardPaymentScreenProps = NativeStackScreenProps<SaleStackParamList, 'CardPayment'>;

export function CardPaymentScreen({ navigation }: CardPaymentScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { playSuccess, playError } = useHaptics();
  const active = useAppSelector(selectActiveCardTransaction);
  const approvedPayment = useAppSelector(selectApprovedPayment);
  const isPromptEnabled = useAppSelector(
    (state) => selectCardSettings(state)?.emailPromptAfterCard ?? false,
  );
  const openOrder = useAppSelector((state) => selectOpenOrder(state)?.order);
  const soldOrder = useAppSelector(
    (state) => selectSale(state, approvedPayment?.subjectId ?? null)?.order,
  );

  usePrintHold(isPromptEnabled);

  const isWaiting = active?.phase === 'waiting';
  const [hasStartedWaiting] = useState(isWaiting);
  // A timeout returns to the cart, whose banner leads back here.
  const hasTimedOut =
    hasStartedWaiting && (active?.phase === 'unreachable' || active?.phase === 'undecidable');
  const isApproved = approvedPayment !== null;
  const isFinished = isApproved ? !isPromptEnabled : !active || hasTimedOut;

  // Before the effect that leaves, which a guard from the previous render would stop.
  usePreventRemove(isWaiting, () => dispatch(abortRequested()));

  function leave(): void {
    if (soldOrder) navigation.popTo('Sale', { eventId: soldOrder.eventId });
    else navigation.goBack();
  }

  const handleOutcome = useEffectEvent(() => {
    if (isApproved) playSuccess();
    else playError();
    if (isFinished) leave();
  });
  // An outcome that arrives while another tab is shown is handled on return.
  useEffect(() => {
    if (isFocused && (isFinished || isApproved)) handleOutcome();
  }, [isFocused, isFinished, isApproved]);

  // However the screen closes, its approval has been seen.
  const dismissApproval = useEffectEvent(() => isApproved && dispatch(cardResultDismissed()));
  useEffect(() => navigation.addListener('beforeRemove', () => dismissApproval()), [navigation]);

  if (approvedPayment && isPromptEnabled)
    return <EmailPrompt payment={approvedPayment} order={soldOrder} onDone={leave} />;
  if (!active) return null;
  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t(`card.title.${active.transaction.purpose}`)}
          subtitle={openOrder && t('sale.ticketCount', { count: openOrder.tickets.length })}
          canSwitchCashier={!isWaiting}
        />
      }
      sidePanel={openOrder && <OrderPanel order={openOrder} />}
      footer={
        <>
          <ActiveTransactionActions active={active} />
          {!isWaiting && active.phase !== 'recording' && (
            <Button variant="text" label={t('card.unknown.backToCart')} onPress={leave} />
          )}
        </>
      }
    >
      <ActiveTransactionStatus active={active} />
    </Screen>
  );
}
