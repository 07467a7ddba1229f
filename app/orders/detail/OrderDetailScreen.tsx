import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { OrdersStackParamList } from '@/core/navigation/orders-routes';
import { OrderPane } from './OrderPane';

export function OrderDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<OrdersStackParamList, 'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      layout="bare"
      header={<ScreenHeader title={t('orders.detail.title')} onBack={navigation.goBack} />}
    >
      <OrderPane orderId={route.params.orderId} />
    </Screen>
  );
}
