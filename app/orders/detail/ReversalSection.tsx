import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { OrderDetail } from '@/domain/api/order-search';
import { useFormat } from '@/hooks/use-format';
import { useOrderTime } from '../use-order-time';
import type { OrderPermissions } from './use-order-permissions';
import type { OrderPrinting } from './use-order-printing';

interface ReversalSectionProps {
  order: OrderDetail;
  permissions: OrderPermissions;
  printing: OrderPrinting;
}

export function ReversalSection({
  order,
  permissions,
  printing,
}: ReversalSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatDayAndTime } = useOrderTime();
  const reversals = order.sale?.reversals ?? [];
  if (reversals.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('orders.detail.reversals')}</SectionLabel>
      <ListGroup>
        {reversals.map(({ id, number, createdAt, cashierName, registerName, ...reversal }) => (
          <ListRow
            key={id}
            title={reversal.reason}
            caption={[number, formatDayAndTime(createdAt), cashierName, registerName].join(' · ')}
            value={formatMoney(reversal.totalCents)}
            valueCaption={t(`orders.fiscalStates.${reversal.fiscalResult.state}`)}
            trailing={
              permissions.canReprint &&
              !reversal.isRefundDue && (
                <IconButton
                  icon="receipt-outline"
                  color="primary"
                  label={t('orders.print.reprintReversal', { number })}
                  isDisabled={printing.isBusy}
                  onPress={() => printing.reprintReceipt(id)}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
