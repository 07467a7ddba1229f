import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmailReceiptButton } from '@/components/card/EmailReceiptButton';
import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { getPrintableTickets } from '@/domain/order-detail';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import { CancelFlow } from '../cancel/CancelFlow';
import { DueRefund } from '../cancel/DueRefund';
import { useOrderTime } from '../use-order-time';
import { BuyerDataSection } from './BuyerDataSection';
import { OrderActions } from './OrderActions';
import { OrderHeading } from './OrderHeading';
import { OrderNotice } from './OrderNotice';
import { PaymentSection } from './PaymentSection';
import { ReversalSection } from './ReversalSection';
import { TicketCard } from './TicketCard';
import { useOrder } from './use-order';
import { useOrderPermissions } from './use-order-permissions';
import { useOrderPrinting } from './use-order-printing';

/** An order's detail: a screen of its own on phones, and the pane beside the results on tablets. */
export function OrderPane({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();

  const orderTime = useOrderTime();
  const orderState = useOrder(orderId);
  const permissions = useOrderPermissions(orderState);
  const printing = useOrderPrinting(orderId);
  const [isCancelling, setIsCancelling] = useState(false);
  const { order, error, isRefreshing, refresh } = orderState;

  if (!order) {
    return (
      <ScrollView
        contentContainerStyle={[styles.placeholder, styles.sections, { padding: gutter }]}
      >
        {error ? (
          <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />
        ) : (
          <>
            <Skeleton width="55%" height={30} />
            <Skeleton width="80%" height={16} />
            <SkeletonList rowCount={3} />
          </>
        )}
      </ScrollView>
    );
  }

  const dueReversals = order.sale?.reversals.filter(({ isRefundDue }) => isRefundDue) ?? [];
  const printableIds = new Set(getPrintableTickets(order).map(({ id }) => id));
  return (
    <View style={styles.fill}>
      <FlashList
        data={order.tickets}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: gutter }}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        ListHeaderComponent={
          <View style={[styles.sections, styles.header]}>
            <OrderHeading order={order} />
            <OrderNotice {...orderState} order={order} />
            {!isCancelling &&
              dueReversals.map((reversal) => (
                <DueRefund
                  key={reversal.id}
                  order={order}
                  reversal={reversal}
                  permissions={permissions}
                />
              ))}
            <SectionLabel>{t('orders.detail.tickets')}</SectionLabel>
          </View>
        }
        renderItem={({ item: ticket, index }) => {
          const hasRight = ticket.isPrinted ? permissions.canReprint : permissions.canCollect;
          return (
            <TicketCard
              order={order}
              ticket={ticket}
              position={index + 1}
              orderTime={orderTime}

              printing={hasRight && printableIds.has(ticket.id) ? printing : null}
              canPrintCard={permissions.canPrintCard}
            />
          );
        }}
        ListFooterComponent={
          <View style={styles.sections}>
            <PaymentSection order={order} />
            {order.sale && permissions.canEmailReceipt && <EmailReceiptButton orderId={order.id} />}
            <ReversalSection order={order} permissions={permissions} printing={printing} />
            <BuyerDataSection order={order} canManage={permissions.canManage} />
          </View>
        }
      />
      <OrderActions
        order={order}
        permissions={permissions}
        printing={printing}

        onCancel={() => setIsCancelling(true)}
      />
      {isCancelling && order.sale && (
        <CancelFlow
          order={order}
          method={order.sale.payment.method}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flexGrow: 1 },
  sections: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
});
