import type { LocalizedText } from '@/domain/api/catalogue';
import type { Language } from '@/domain/language';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { getTranslator } from '@/locales';
import type { ShopOrderPosition } from '../shop/order-schemas';

type ShopSeat = NonNullable<ShopOrderPosition['seat']>;

function formatLabel(seat: ShopSeat, language: Language): string {
  const wording = getTranslator(language)('seats.wording', { returnObjects: true });
  const rowLabel = seat.row_label || (seat.row_name && wording.row.split('%s').join(seat.row_name));
  const seatLabel = seat.seat_label || wording.seat.split('%s').join(seat.seat_number);
  return [seat.zone_name, rowLabel, seatLabel].filter(Boolean).join(' · ').slice(-MAX_TEXT_LENGTH);
}

/** The shop's own `name` of a seat is in the language of the request, which is always English. */
export function formatSeatLabels(seat: ShopSeat): LocalizedText {
  return { en: formatLabel(seat, 'en'), de: formatLabel(seat, 'de') };
}
