import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { selectIsCardOutcomeOpen, selectIsTerminalPaired } from '@/core/card/selectors';
import { selectCartTotalCents, selectIsCartEmpty } from '@/core/cart/selectors';
import { selectIsPaymentLocked } from '@/core/checkout/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { cardTypeSchema } from '@/domain/api/orders';
import { suggestTendersCents } from '@/domain/quick-tender';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { CardPaymentNotice } from '../card/CardPaymentNotice';
import { type PaymentActions, usePayment } from './use-payment';

interface ButtonRowProps {
  totalCents: number;
  payment: PaymentActions;
}

export function PaymentButtons({ hasQuickTender }: { hasQuickTender: boolean }): ReactElement {
  const { t } = useTranslation();
  const payment = usePayment();
  const totalCents = useAppSelector(selectCartTotalCents);
  const isCartEmpty = useAppSelector(selectIsCartEmpty);
  const isFree = !isCartEmpty && totalCents === 0;

  return (
    <View style={styles.rows}>
      <CardPaymentNotice />
      {hasQuickTender && <QuickTenderRow totalCents={totalCents} payment={payment} />}
      {isFree ? (
        <Button
          icon="ticket-outline"
          label={t('sale.payment.free')}
          isBusy={payment.busyControl === 0}
          onPress={() => void payment.tenderCash(0)}
        />
      ) : (
        <MethodRow totalCents={totalCents} payment={payment} />
      )}
      <ExternalCardDialog totalCents={totalCents} payment={payment} />
    </View>
  );
}

/** From this total, four chips do not fit in a row. */
const LONG_AMOUNT_CENTS = 100_000;

function QuickTenderRow({ totalCents, payment }: ButtonRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCompactMoney } = useFormat();
  const { isNarrowPane } = useLayout();
  const chipCount = isNarrowPane || totalCents >= LONG_AMOUNT_CENTS ? 3 : 4;
  const isLocked = useAppSelector(selectIsPaymentLocked);
  const amountsCents = [totalCents, ...suggestTendersCents(totalCents)].slice(0, chipCount);

  return (
    <View style={styles.row}>
      {amountsCents.map((amountCents) => {
        const isExact = amountCents === totalCents;
        const amount = isExact ? formatMoney(amountCents) : formatCompactMoney(amountCents);
        return (
          <Button
            key={amountCents}
            variant="success"
            size="small"
            icon="flash"
            label={isExact ? t('sale.payment.exact') : amount}
            accessibilityLabel={t(isExact ? 'sale.payment.payExact' : 'sale.payment.payWith', {
              amount,
            })}
            isDisabled={totalCents === 0 || isLocked}
            isBusy={totalCents > 0 && payment.busyControl === amountCents}
            onPress={() => void payment.tenderCash(amountCents)}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

function MethodRow({ totalCents, payment }: ButtonRowProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const isOnline = useAppSelector(selectIsOnline);
  const isLocked = useAppSelector(selectIsPaymentLocked);
  const isTerminalReady = useAppSelector(
    (state) => selectIsTerminalPaired(state) && !selectIsCardOutcomeOpen(state),
  );
  const isDisabled = totalCents === 0 || isLocked;
  // Offline, the card buttons look unavailable but still answer a tap with the reason.
  const cardStyle = [styles.method, !isOnline && styles.unavailable];
  const cardIcon = isOnline ? 'card-outline' : 'cloud-offline-outline';

  return (
    <View style={styles.row}>
      <Button
        icon={isNarrow ? undefined : 'cash-outline'}
        label={t('sale.payment.cash')}
        isDisabled={isDisabled}
        isBusy={payment.busyControl === 'cash'}
        onPress={() => void payment.startPayment('cash')}
        style={styles.method}
      />
      <Button
        variant={isOnline ? 'tonal' : 'outline'}
        icon={isNarrow ? undefined : cardIcon}
        label={t('sale.payment.card')}
        isDisabled={isDisabled || !isTerminalReady}
        isBusy={payment.busyControl === 'card_terminal' && !isLocked}
        onPress={() => void payment.startPayment('card_terminal')}
        style={cardStyle}
      />
      <Button
        variant="outline"
        label={t('sale.payment.external')}
        accessibilityLabel={t('sale.payment.externalCard')}
        isDisabled={isDisabled}
        isBusy={payment.busyControl === 'card_external'}
        onPress={() => void payment.startPayment('card_external')}
        style={cardStyle}
      />
    </View>
  );
}

function ExternalCardDialog({ totalCents, payment }: ButtonRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const cancel = (): void => void payment.chooseCardType(null);
  return (
    <Dialog
      isVisible={payment.isChoosingCardType}
      title={t('sale.payment.externalCard')}
      message={t('sale.payment.externalMessage', { amount: formatMoney(totalCents) })}
      onDismiss={cancel}
      footer={
        <>
          {cardTypeSchema.options.map((cardType) => (
            <Button
              key={cardType}
              variant="tonal"
              icon="card-outline"
              label={t(`sale.payment.${cardType}`)}
              onPress={() => void payment.chooseCardType(cardType)}
            />
          ))}
          <Button variant="text" label={t('common.cancel')} onPress={cancel} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  method: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  unavailable: { borderStyle: 'dashed', opacity: 0.65 },
});
