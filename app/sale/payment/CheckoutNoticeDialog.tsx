import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { selectCheckoutBlock, selectCheckoutRefusal } from '@/core/checkout/selectors';
import { checkoutNoticeDismissed } from '@/core/checkout/slice';
import { type ApiFailure, isTransientFailure } from '@/domain/api/errors';
import { getRefusedSeatIds } from '@/domain/api/seats';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';

/** A refused seat has its own dialog, and a transient failure a toast with Retry. */
function needsDialog(refusal: ApiFailure | null): boolean {
  return (
    refusal !== null && getRefusedSeatIds(refusal).length === 0 && !isTransientFailure(refusal)
  );
}

/** Says why a sale was stopped before its payment. */
export function CheckoutNoticeDialog(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const block = useAppSelector(selectCheckoutBlock);
  const refusal = useAppSelector(selectCheckoutRefusal);
  const dismiss = (): void => void dispatch(checkoutNoticeDismissed());

  return (
    <Dialog
      isVisible={block !== null || needsDialog(refusal)}
      title={block ? t(`sale.blocks.${block}.title`) : t('sale.payment.refusedTitle')}
      message={block ? t(`sale.blocks.${block}.message`) : getErrorText(refusal)}
      onDismiss={dismiss}
      footer={<Button label={t('common.close')} onPress={dismiss} />}
    />
  );
}
