import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { createTextSchema } from '@/app/admin/form-schemas';
import { useRequest } from '@/hooks/use-request';
import { Banner } from '@/components/Banner';
import { TerminalRefundButton } from '@/components/card/TerminalRefundButton';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { selectIsRefundQueued } from '@/core/card/refund-on-terminal';
import { selectActiveCardTransaction } from '@/core/card/selectors';
import { recordManualRefund } from '@/core/orders/cancel-order';
import { selectRegister } from '@/core/session/selectors';
import type { Reversal } from '@/domain/api/order-cancellation';
import type { OrderDetail } from '@/domain/api/order-search';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { OrderPermissions } from '../detail/use-order-permissions';

interface DueRefundProps {
  order: OrderDetail;
  reversal: Reversal;
  permissions: OrderPermissions;
}

export function DueRefund({ order, reversal, permissions }: DueRefundProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const { isBusy, errorText, sendRequest } = useRequest();
  const [isRecording, setIsRecording] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ reason: createTextSchema(t) })),
    defaultValues: { reason: '' },
  });
  const isOwnRegister = useAppSelector(selectRegister)?.id === reversal.registerId;
  const isQueued = useAppSelector((state) => selectIsRefundQueued(state, reversal.id));
  // While the terminal may have paid, a refund by other means could be the second one.
  const isOutcomeOpen =
    useAppSelector(selectActiveCardTransaction)?.transaction.subjectId === reversal.id;
  const canRecord = permissions.canManage && !isQueued && !isOutcomeOpen;
  const amount = formatMoney(-reversal.totalCents);
  const submitForm = handleSubmit(({ reason }) =>
    sendRequest(() => dispatch(recordManualRefund(order, reversal, reason))),
  );

  return (
    <>
      <Banner
        icon="card-outline"
        title={t('orders.refund.due', { amount })}
        message={
          isOutcomeOpen
            ? t('card.unknown.checkingHint.refund')
            : t('orders.refund.dueHint', { register: reversal.registerName })
        }
        action={
          canRecord
            ? { label: t('orders.refund.record'), onPress: () => setIsRecording(true) }
            : undefined
        }
      />
      {isOwnRegister && permissions.canCancel && (
        <TerminalRefundButton reversalId={reversal.id} amountCents={-reversal.totalCents} />
      )}
      <FormDialog
        isVisible={isRecording}
        title={t('orders.refund.recordTitle', { amount })}
        message={t('orders.refund.recordHint')}
        submitLabel={t('orders.refund.record')}
        isDirty={formState.isDirty}
        isBusy={isBusy}
        error={errorText}
        onSubmit={submitForm}
        onCancel={() => setIsRecording(false)}
      >
        <FormTextField
          control={control}
          name="reason"
          label={t('orders.refund.recordReason')}
          autoFocus
        />
      </FormDialog>
    </>
  );
}
