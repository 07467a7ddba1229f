import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import type { OrderSummary } from '@/domain/api/order-search';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

interface OrderRowProps {
  order: OrderSummary;
  timeText: string;
  isSelected: boolean;
  onPress: () => void;
}

const SOURCE_ICONS = { box_office: 'storefront-outline', online: 'globe-outline' } as const;

const STATE_APPEARANCES = {
  paid: {},
  partly_cancelled: { tone: 'warning' },
  cancelled: { tone: 'error', icon: 'return-up-back' },
  unpaid: { tone: 'warning', icon: 'hourglass-outline' },
  expired: { tone: 'neutral' },
} as const;

export function OrderRow({ order, timeText, isSelected, onPress }: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isNarrowPane } = useLayout();
  const { source, number, buyerName, eventTitle, state, ticketCount } = order;
  const numberText = source === 'online' ? t('orders.onlineNumber', { number }) : number;
  const contentText = buyerName ? eventTitle : t('orders.ticketCount', { count: ticketCount });
  return (
    <ListRow
      icon={SOURCE_ICONS[source]}
      {...STATE_APPEARANCES[state]}
      // The caption names the source and the state too, and needs the width.
      {...(isNarrowPane && { icon: undefined })}
      captionLineCount={2}
      title={buyerName ?? eventTitle}
      caption={`${numberText} · ${state === 'paid' ? contentText : t(`orders.states.${state}`)}`}
      value={formatMoney(order.totalCents)}
      valueCaption={timeText}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
