import type { ReactElement } from 'react';
import { selectPriceChoiceLine, selectSeatNotice } from '@/core/seats/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { SeatNoticeDialog } from './SeatNoticeDialog';
import { SeatPriceDialog } from './SeatPriceDialog';

/** Mounted once for the whole Sell stack, because a hold can end on any screen. */
export function SeatDialogs(): ReactElement | null {
  const notice = useAppSelector(selectSeatNotice);
  const priceChoiceLine = useAppSelector(selectPriceChoiceLine);
  if (notice) return <SeatNoticeDialog key={notice.kind} notice={notice} />;
  return priceChoiceLine ? <SeatPriceDialog line={priceChoiceLine} /> : null;
}
