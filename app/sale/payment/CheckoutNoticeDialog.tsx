import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { selectOrderLimitViolation } from '@/core/cart/order-limits';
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
  const violation = useAppSelector((state) =>
    block === 'order_limit' ? selectOrderLimitViolation(state) : null,
  );
  const dismiss = (): void => void dispatch(checkoutNoticeDismissed());

  function describeNotice(): { title: string; message: string } {
    if (violation) {
      const { kind, categoryName: name, limitCount } = violation;
      return {
        title: t(`catalogue.orderLimits.${kind}.title`),
        message: t(`catalogue.orderLimits.${kind}.message`, { name, limitCount }),
      };
    }
    if (block && block !== 'order_limit') {
      return { title: t(`sale.blocks.${block}.title`), message: t(`sale.blocks.${block}.message`) };
    }
    return { title: t('sale.payment.refusedTitle'), message: getErrorText(refusal) };
  }

  return (
    <Dialog
      isVisible={block !== null || needsDialog(refusal)}
      {...describeNotice()}
      onDismiss={dismiss}
      footer={<Button label={t('common.close')} onPress={dismiss} />}
    />
  );
}
