import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import { SyncStatusScreen } from '../admin/sync/SyncStatusScreen';
import { OpeningFloatScreen } from '../cash-book/OpeningFloatScreen';
import { CardPaymentScreen } from './card/CardPaymentScreen';
import { EventSelectScreen } from './events/EventSelectScreen';
import { CashPaymentScreen } from './payment/CashPaymentScreen';
import { CheckoutNoticeDialog } from './payment/CheckoutNoticeDialog';
import { PersonaliseScreen } from './personalise/PersonaliseScreen';
import { SaleResultScreen } from './result/SaleResultScreen';
import { SeatDialogs } from './seat-plan/SeatDialogs';
import { SeatPlanScreen } from './seat-plan/SeatPlanScreen';
import { SaleScreen } from './tickets/SaleScreen';

const Stack = createNativeStackNavigator<SaleStackParamList>();

export function SaleNavigator(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="EventSelect" component={EventSelectScreen} />
        <Stack.Screen name="Sale" component={SaleScreen} />
        <Stack.Screen name="SeatPlan" component={SeatPlanScreen} />
        <Stack.Screen name="Personalise" component={PersonaliseScreen} />
        <Stack.Screen name="CashPayment" component={CashPaymentScreen} />
        <Stack.Screen name="SaleResult" component={SaleResultScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="OpeningFloat" component={OpeningFloatScreen} />
        <Stack.Screen
          name="CardPayment"
          component={CardPaymentScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
      <CheckoutNoticeDialog />
      <SeatDialogs />
    </>
  );
}
