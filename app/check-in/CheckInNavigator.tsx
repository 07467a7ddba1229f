import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { CheckInStackParamList } from '@/core/navigation/check-in-routes';
import { EntranceEventsScreen } from './EntranceEventsScreen';
import { ScanScreen } from './ScanScreen';

const Stack = createNativeStackNavigator<CheckInStackParamList>();

/** The Entry tab. */
export function CheckInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EntranceEvents" component={EntranceEventsScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
    </Stack.Navigator>
  );
}
