import { useTranslation } from 'react-i18next';
import type { CartRefusal } from '@/core/cart/edit-cart';
import type { AppThunk } from '@/core/thunk';
import { MAX_TICKETS_PER_ORDER } from '@/domain/limits';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';

export function useCartRefusalText(): (refusal: CartRefusal) => string {
  const { t } = useTranslation();
  return (refusal) =>
    refusal.reason === 'capacity'
      ? t('sale.cart.refusals.capacity', { count: refusal.maxQuantity })
      : t(`sale.cart.refusals.${refusal.reason}`, { maxCount: MAX_TICKETS_PER_ORDER });
}

/** Returns a function that applies an edit, shows its refusal, and tells whether it succeeded. */
export function useCartEdit(): (edit: AppThunk<CartRefusal | null>) => boolean {
  const dispatch = useAppDispatch();
  const { playTap, playWarning } = useHaptics();
  const { showToast } = useToast();
  const getRefusalText = useCartRefusalText();

  return (edit) => {
    const refusal = dispatch(edit);
    if (refusal) {
      playWarning();
      showToast(getRefusalText(refusal), { tone: 'warning' });
    } else {
      playTap();
    }
    return refusal === null;
  };
}
