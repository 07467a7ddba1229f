import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { createTextSchema } from '@/app/admin/form-schemas';
import { useRequest } from '@/hooks/use-request';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { selectCashBalanceCents } from '@/core/cash-book/selectors';
import { cancelOrder } from '@/core/orders/cancel-order';
import { createEntityId } from '@/core/session/administration';
import type { Reversal } from '@/domain/api/order-cancellation';
import type { OrderDetail } from '@/domain/api/order-search';
import type { PaymentMethod } from '@/domain/api/orders';
import { calculateTotalCents } from '@/domain/order';
import { getCancellableTickets } from '@/domain/order-detail';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { TicketChoices } from './TicketChoices';

const REASON_KEYS = ['buyer', 'mistake', 'event'] as const;

interface CancelDialogProps {
  order: OrderDetail;
  method: PaymentMethod;
  onCancelled: (reversal: Reversal) => void;
  onClose: () => void;
}

export function CancelDialog({
  order,
  method,
  onCancelled,
  onClose,
}: CancelDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const { isBusy, errorText, sendRequest } = useRequest();
  // These keep their first values, so that a retry after a lost reply repeats the same request.
  const [reversalId] = useState(() => dispatch(createEntityId()));
  const [tickets] = useState(() => getCancellableTickets(order));
  const [ticketIds, setTicketIds] = useState(() => tickets.map(({ id }) => id));
  const balanceCents = useAppSelector(selectCashBalanceCents);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(object({ reason: createTextSchema(t) })),
    defaultValues: { reason: '' },
  });

  const chosenTickets = tickets.filter(({ id }) => ticketIds.includes(id));
  const refundCents = calculateTotalCents(chosenTickets);
  const scannedCount = chosenTickets.filter(({ state }) => state === 'scanned').length;
  // A reversal whose reply was lost has already lowered the balance.
  const isCommitted = order.sale?.reversals.some(({ id }) => id === reversalId) ?? false;
  const isCashShort = method === 'cash' && refundCents > balanceCents && !isCommitted && !isBusy;
  const submitForm = handleSubmit(({ reason }) =>
    sendRequest(() =>
      dispatch(cancelOrder(order, { id: reversalId, ticketIds, reason })).then(onCancelled),
    ),
  );

  return (
    <FormDialog
      isVisible
      isDestructive
      title={t('orders.cancel.title', { number: order.number })}
      message={t(`orders.cancel.methods.${method}`)}
      submitLabel={
        refundCents > 0
          ? t('orders.cancel.confirm', { amount: formatMoney(refundCents) })
          : t('orders.cancel.confirmFree')
      }
      cancelLabel={t('orders.cancel.keep')}
      isSubmitDisabled={ticketIds.length === 0 || isCashShort}
      isDirty={formState.isDirty}
      isBusy={isBusy}
      error={errorText}
      onSubmit={submitForm}
      onCancel={onClose}
    >
      {isCashShort && (
        <Banner
          tone="error"
          title={t('orders.cancel.cashShort', { balance: formatMoney(balanceCents) })}
          message={t('orders.cancel.cashShortHint')}
        />
      )}
      {scannedCount > 0 && (
        <Banner
          title={t('orders.cancel.scanned', { count: scannedCount })}
          message={t('orders.cancel.scannedHint')}
        />
      )}
      <View style={styles.reason}>
        <FormTextField
          control={control}
          name="reason"
          label={t('orders.cancel.reason')}
          returnKeyType="done"
        />
        <View style={styles.chips}>
          {REASON_KEYS.map((key) => t(`orders.cancel.reasons.${key}`)).map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() =>
                setValue('reason', reason, { shouldValidate: true, shouldDirty: true })
              }
            />
          ))}
        </View>
      </View>
      <TicketChoices tickets={tickets} chosenIds={ticketIds} onChange={setTicketIds} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
