import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { PrinterStackParamList } from '@/core/navigation/printer-routes';
import { PrinterDetailScreen } from './PrinterDetailScreen';
import { PrinterListScreen } from './PrinterListScreen';
import { PrintQueueScreen } from './PrintQueueScreen';
import { PrinterWizardScreen } from './PrinterWizardScreen';

const Stack = createNativeStackNavigator<PrinterStackParamList>();

/** Every cashier sees the printers' state and the queue. Changes need `setupPrinters`. */
export function PrintersNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PrinterList" component={PrinterListScreen} />
      <Stack.Screen name="PrinterDetail" component={PrinterDetailScreen} />
      <Stack.Screen name="PrintQueue" component={PrintQueueScreen} />
      <Stack.Screen name="PrinterWizard" component={PrinterWizardScreen} />
    </Stack.Navigator>
  );
}
