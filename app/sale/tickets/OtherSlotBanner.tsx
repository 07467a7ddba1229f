import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/Banner';
import { moveTicketsToSlot } from '@/core/cart/edit-cart';
import { selectCartLines } from '@/core/cart/selectors';
import { selectOffers } from '@/core/catalogue/selectors';
import type { TimeSlot } from '@/domain/api/catalogue';
import { countTickets } from '@/domain/cart';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useAppSelector } from '@/hooks/use-store';
import { useCartEdit } from '../cart/use-cart-edit';
import { useSlotLabel } from '../cart/use-slot-label';

interface OtherSlotBannerProps {
  timeSlot: TimeSlot;
  nowMs: number;
}

/** A sale can span time slots, so choosing another slot leaves the cart's tickets where they are. */
export function OtherSlotBanner({ timeSlot, nowMs }: OtherSlotBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTime } = useFormat();
  const getSlotLabel = useSlotLabel();
  const editCart = useCartEdit();
  const offers = useAppSelector((state) => selectOffers(state, timeSlot.id, language, nowMs));
  const lines = useAppSelector(
    (state) =>
      selectCartLines(state).filter(({ offer, seat }) => !seat && offer.timeSlotId !== timeSlot.id),
    shallowEqual,
  );
  if (lines.length === 0) return null;

  const slotLabels = new Set(lines.map(({ offer }) => getSlotLabel(offer.slotStartsAt)));
  const unseatedOffers = offers.filter(({ requiresSeat }) => !requiresSeat);
  return (
    <Banner
      tone="primary"
      icon="time-outline"
      title={t('sale.slots.otherSlot', {
        count: countTickets(lines),
        times: [...slotLabels].join(', '),
      })}
      action={{
        label: t('sale.slots.move', { time: formatTime(timeSlot.startsAt) }),
        onPress: () => editCart(moveTicketsToSlot(unseatedOffers)),
      }}
    />
  );
}
