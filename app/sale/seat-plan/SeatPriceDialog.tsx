import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { setSeat } from '@/core/cart/edit-cart';
import { type SeatLine, selectAlternativeOffers } from '@/core/seats/selectors';
import { seatPriceChoiceClosed } from '@/core/seats/slice';
import type { Offer } from '@/domain/cart';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useCartEdit } from '../cart/use-cart-edit';

export function SeatPriceDialog({ line }: { line: SeatLine }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editCart = useCartEdit();
  const language = useLanguage();
  const nowMs = useServerTime();
  const { formatMoney } = useFormat();
  const offers = useAppSelector(
    (state) => selectAlternativeOffers(state, line, language, nowMs),
    shallowEqual,
  );
  const close = (): void => void dispatch(seatPriceChoiceClosed());

  function chooseOffer(offer: Offer): void {
    close();
    if (offer.priceCategoryId !== line.offer.priceCategoryId) editCart(setSeat(offer, line.seat));
  }

  return (
    <Dialog
      isVisible
      title={t('seats.price.title')}
      message={line.seat.label}
      onDismiss={close}
      footer={<Button label={t('common.cancel')} variant="text" onPress={close} />}
    >
      <ListGroup>
        {offers.map((offer) => (
          <RadioRow
            key={offer.priceCategoryId}
            title={offer.categoryName}
            caption={offer.description}
            value={formatMoney(offer.priceCents)}
            isSelected={offer.priceCategoryId === line.offer.priceCategoryId}
            onPress={() => chooseOffer(offer)}
          />
        ))}
      </ListGroup>
    </Dialog>
  );
}
