import { useTranslation } from 'react-i18next';
import { type SeatRefusal, toggleSeat } from '@/core/seats/select-seats';
import type { PlanSeat } from '@/domain/seating/prepared-plan';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { useCartRefusalText } from '../cart/use-cart-edit';

/** Returns a function that toggles `seats` in the cart, up to the first refusal, which it explains. */
export function useSeatToggle(timeSlotId: string): (seats: readonly PlanSeat[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playTap, playWarning } = useHaptics();
  const { showToast } = useToast();
  const getCartRefusalText = useCartRefusalText();

  function getRefusalText(refusal: SeatRefusal): string {
    if (refusal.reason === 'cart') return getCartRefusalText(refusal.cartRefusal);
    if (refusal.reason === 'offline') return t('seats.plan.offlineTitle');
    return t(`seats.unavailable.${refusal.reason}`, { seat: refusal.seatLabel });
  }

  return (seats) => {
    for (const seat of seats) {
      const refusal = dispatch(toggleSeat(timeSlotId, seat));
      if (!refusal) continue;
      playWarning();
      showToast(getRefusalText(refusal), { tone: 'warning' });
      return;
    }
    playTap();
  };
}
