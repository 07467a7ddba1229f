import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/CheckboxRow';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { getRowSeats, type PlanSeat, type PreparedPlan } from '@/domain/seating/prepared-plan';
import { formatRowLabel, formatSeatLabel, formatSeatName } from '@/domain/seating/seat-label';
import type { PlanRow } from '@/domain/seating/seat-plan';

interface SeatListProps {
  plan: PreparedPlan;
  selectedSeats: readonly PlanSeat[];
  isAvailable: (seat: PlanSeat) => boolean;
  getSeatCaption: (seat: PlanSeat) => string;
  onSeatPress: (seat: PlanSeat) => void;
}

type ListItem = { kind: 'row'; row: PlanRow; freeCount: number } | { kind: 'seat'; seat: PlanSeat };

/** The free seats, row by row, as controls that a screen reader can reach. */
export function SeatList({
  plan,
  selectedSeats,
  isAvailable,
  getSeatCaption,
  onSeatPress,
}: SeatListProps): ReactElement {
  const { t } = useTranslation();
  const wording = t('seats.wording', { returnObjects: true });
  const [openRow, setOpenRow] = useState<PlanRow | null>(null);

  const items = plan.rows.flatMap((row): ListItem[] => {
    const seats = getRowSeats(plan.seats, row).filter(
      (seat) => isAvailable(seat) || selectedSeats.includes(seat),
    );
    if (seats.length === 0) return [];
    const seatItems = row === openRow ? seats.map((seat) => ({ kind: 'seat' as const, seat })) : [];
    return [{ kind: 'row', row, freeCount: seats.filter(isAvailable).length }, ...seatItems];
  });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'row') {
      const isOpen = item.row === openRow;
      return (
        <ListRow
          title={formatRowLabel(plan, item.row, wording)}
          caption={t('seats.plan.freeCount', { count: item.freeCount })}
          isSelected={isOpen}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={18} />}
          onPress={() => setOpenRow(isOpen ? null : item.row)}
        />
      );
    }
    const { seat } = item;
    const isInCart = selectedSeats.includes(seat);
    return (
      <CheckboxRow
        isChecked={isInCart}
        accessibilityLabel={`${formatSeatLabel(plan, seat, wording)}, ${getSeatCaption(seat)}`}

        title={formatSeatName(seat, wording)}
        caption={getSeatCaption(seat)}
        onPress={() => onSeatPress(seat)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={t('seats.list.emptyTitle')}
        message={t('seats.list.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.kind}
      keyExtractor={(item) =>
        item.kind === 'row' ? `row-${item.row.firstSeatIndex}` : `seat-${item.seat.index}`
      }
      ItemSeparatorComponent={Divider}
    />
  );
}
