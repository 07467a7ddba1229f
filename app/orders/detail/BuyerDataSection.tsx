import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { RequestDialog } from '@/app/admin/RequestDialog';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { eraseBuyerData, exportBuyerData } from '@/core/orders/buyer-data';
import { ApiError } from '@/domain/api/errors';
import type { OrderDetail } from '@/domain/api/order-search';
import { hasBuyerData } from '@/domain/order-detail';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';

interface BuyerDataSectionProps {
  order: OrderDetail;
  canManage: boolean;
}

export function BuyerDataSection({ order, canManage }: BuyerDataSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const [isErasing, setIsErasing] = useState(false);
  const allEmails = [order.buyerEmail, ...order.tickets.map(({ holderEmail }) => holderEmail)];
  const emails = [...new Set(allEmails.filter((email) => email !== null))];

  async function shareExport(): Promise<void> {
    try {
      const message = await dispatch(exportBuyerData(order.id));
      await Share.share({ title: t('orders.orderNumber', { number: order.number }), message });
    } catch (error) {
      if (error instanceof ApiError) showError(error, { onRetry: () => void shareExport() });
      else showToast(t('orders.buyerData.exportFailed'), { tone: 'error' });
    }
  }

  if (order.isBuyerDataErased) {
    return (
      <Banner tone="neutral" icon="shield-checkmark-outline" title={t('orders.buyerData.erased')} />
    );
  }
  if (!hasBuyerData(order) || (emails.length === 0 && !canManage)) return null;
  return (
    <>
      <SectionLabel>{t('orders.detail.buyerData')}</SectionLabel>
      <ListGroup>
        {emails.length > 0 && (
          <ListRow
            icon="mail-outline"
            tone="neutral"
            title={t('orders.buyerData.email')}
            caption={emails.join('\n')}
          />
        )}
        {canManage && (
          <ListRow
            icon="share-outline"
            title={t('orders.buyerData.export')}
            caption={t('orders.buyerData.exportHint')}
            onPress={() => void shareExport()}
          />
        )}
        {canManage && (
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('orders.buyerData.erase')}
            caption={t('orders.buyerData.eraseHint')}
            onPress={() => setIsErasing(true)}
          />
        )}
      </ListGroup>
      {isErasing && (
        <RequestDialog
          title={t('orders.buyerData.eraseTitle')}
          message={t(`orders.buyerData.eraseMessages.${order.source}`)}
          confirmLabel={t('orders.buyerData.eraseConfirm')}
          onConfirm={() => dispatch(eraseBuyerData(order.id))}
          onClose={() => setIsErasing(false)}
        />
      )}
    </>
  );
}
