import { usePreventRemove } from '@react-navigation/native';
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
import { EmailPrompt } from './EmailPrompt';

type CardPaymentScreenProps = NativeStackScreenProps<SaleStackParamList, 'CardPayment'>;

export function CardPaymentScreen({ navigation }: CardPaymentScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playSuccess, playError } = useHaptics();
  const active = useAppSelector(selectActiveCardTransaction);
  const approvedPayment = useAppSelector(selectApprovedPayment);
  const isPromptEnabled = useAppSelector(
    (state) => selectCardSettings(state)?.emailPromptAfterCard,
  );
  const ticketCount = useAppSelector((state) => selectOpenOrder(state)?.order.tickets.length);
  const soldEventId = useAppSelector(
    (state) => selectSale(state, approvedPayment?.subjectId ?? null)?.order.eventId,
  );

  const isWaiting = active?.phase === 'waiting';
  const [hasStartedWaiting] = useState(isWaiting);
  // A timeout returns to the cart, whose banner leads back here.
  const hasTimedOut =
    hasStartedWaiting && (active?.phase === 'unreachable' || active?.phase === 'undecidable');
  const isApproved = approvedPayment !== null;
  const isFinished = isApproved ? !isPromptEnabled : !active || hasTimedOut;

  function leave(): void {
    if (soldEventId) navigation.popTo('Sale', { eventId: soldEventId });
    else navigation.goBack();
  }

  const handleOutcome = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    if (isApproved) playSuccess();
    else playError();
    if (isFinished) leave();
  });
  useEffect(() => {
    if (isFinished || isApproved) handleOutcome();
  }, [isFinished, isApproved]);

  // However the screen closes, its approval has been seen.
  const dismissApproval = useEffectEvent(() => isApproved && dispatch(cardResultDismissed()));
  useEffect(() => navigation.addListener('beforeRemove', () => dismissApproval()), [navigation]);

  usePreventRemove(isWaiting, () => dispatch(abortRequested()));

  if (approvedPayment && isPromptEnabled)
    return <EmailPrompt payment={approvedPayment} onDone={leave} />;
  if (!active) return null;
  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t(`card.title.${active.transaction.purpose}`)}
          subtitle={ticketCount ? t('sale.ticketCount', { count: ticketCount }) : undefined}
          canSwitchCashier={!isWaiting}
        />
      }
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
