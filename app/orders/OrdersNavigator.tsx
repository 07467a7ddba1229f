import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { OrdersStackParamList } from '@/core/navigation/orders-routes';
import { OrderDetailScreen } from './detail/OrderDetailScreen';
import { CustomerSearchScreen } from './search/CustomerSearchScreen';

const Stack = createNativeStackNavigator<OrdersStackParamList>();

export function OrdersNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="CustomerSearch" component={CustomerSearchScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    </Stack.Navigator>
  );
}
