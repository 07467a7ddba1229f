import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FiscalStatusScreen } from '@/app/admin/fiscal/FiscalStatusScreen';
import type { CashBookStackParamList } from '@/core/navigation/cash-book-routes';
import { selectHasRight } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { CashBookScreen } from './CashBookScreen';
import { CashMovementScreen } from './CashMovementScreen';
import { DayCloseScreen } from './day-close/DayCloseScreen';
import { DayEntriesScreen } from './DayEntriesScreen';
import { OpeningFloatScreen } from './OpeningFloatScreen';
import { PastDaysScreen } from './PastDaysScreen';
import { DayReportScreen } from './report/DayReportScreen';

const Stack = createNativeStackNavigator<CashBookStackParamList>();

export function CashBookNavigator(): ReactElement {
  const canMoveCash = useAppSelector((state) => selectHasRight(state, 'cashbook'));
  const canCloseDay = useAppSelector((state) => selectHasRight(state, 'dayclose'));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="CashBook" component={CashBookScreen} />
      <Stack.Screen name="OpeningFloat" component={OpeningFloatScreen} />
      {canMoveCash && <Stack.Screen name="CashMovement" component={CashMovementScreen} />}
      {canCloseDay && <Stack.Screen name="DayClose" component={DayCloseScreen} />}
      <Stack.Screen name="DayReport" component={DayReportScreen} />
      <Stack.Screen name="DayEntries" component={DayEntriesScreen} />
      <Stack.Screen name="PastDays" component={PastDaysScreen} />
      <Stack.Screen name="FiscalStatus" component={FiscalStatusScreen} />
    </Stack.Navigator>
  );
}
