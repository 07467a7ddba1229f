import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import type { OrderDetail } from '@/domain/api/order-search';
import { getCancellableTickets, getPrintableTickets } from '@/domain/order-detail';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import type { OrderPermissions } from './use-order-permissions';
import type { OrderPrinting } from './use-order-printing';

interface OrderActionsProps {
  order: OrderDetail;
  permissions: OrderPermissions;
  printing: OrderPrinting;
  onCancel: () => void;
}

export function OrderActions({
  order,
  permissions,
  printing,
  onCancel,
}: OrderActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { gutter, isWide } = useLayout();
  const insets = useSafeAreaInsets();

  const printableTickets = getPrintableTickets(order);
  const uncollectedTickets = printableTickets.filter(({ isPrinted }) => !isPrinted);
  const isWillCall = uncollectedTickets.length > 0;
  const canPrintTickets = isWillCall
    ? permissions.canCollect
    : permissions.canReprint && printableTickets.length > 0;
  const canReprintReceipt = permissions.canReprint && order.sale !== null;
  const canCancel = permissions.canCancel && getCancellableTickets(order).length > 0;
  if (!canPrintTickets && !canReprintReceipt && !canCancel) return null;

  const paddingBottom = Math.max(insets.bottom + spacing.xs, gutter);
  return (
    <View
      style={[
        styles.actions,
        isWide && styles.wideActions,
        { paddingHorizontal: gutter, paddingBottom, borderColor: colors.border },
      ]}
    >
      {canCancel && (
        <Button
          variant="danger"
          size={isWide ? 'regular' : 'small'}
          label={t('orders.cancel.action')}
          onPress={onCancel}
          style={isWide ? styles.leadingButton : styles.sharedRowButton}
        />
      )}
      {canReprintReceipt && (
        <Button
          variant="tonal"
          size={isWide ? 'regular' : 'small'}
          icon="receipt-outline"
          label={t('orders.print.reprintReceipt')}
          isDisabled={printing.isBusy}
          onPress={() => printing.reprintReceipt()}
          style={!isWide && styles.sharedRowButton}
        />
      )}
      {canPrintTickets && (
        <Button
          icon="print-outline"
          label={t(isWillCall ? 'orders.print.tickets' : 'orders.print.reprintTickets')}
          isBusy={printing.isBusy}
          onPress={() => printing.printTickets(isWillCall ? uncollectedTickets : printableTickets)}
          style={!isWide && styles.fullRowButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  wideActions: { justifyContent: 'flex-end' },
  leadingButton: { marginRight: 'auto' },
  sharedRowButton: { flexGrow: 1 },
  fullRowButton: { width: '100%' },
});
