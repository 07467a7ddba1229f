import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { WizardStackParamList } from '@/core/navigation/printer-routes';
import { ConnectionStep } from './wizard/ConnectionStep';
import { DefaultsStep } from './wizard/DefaultsStep';
import { DrawerStep } from './wizard/DrawerStep';
import { KindStep } from './wizard/KindStep';
import { TestStep } from './wizard/TestStep';

const Stack = createNativeStackNavigator<WizardStackParamList>();

/** Each step is a route, so that the back gesture and button return to it with its input intact. */
export function PrinterWizardScreen(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="KindStep" component={KindStep} />
      <Stack.Screen name="ConnectionStep" component={ConnectionStep} />
      <Stack.Screen name="TestStep" component={TestStep} />
      <Stack.Screen name="DefaultsStep" component={DefaultsStep} />
      <Stack.Screen name="DrawerStep" component={DrawerStep} />
    </Stack.Navigator>
  );
}
