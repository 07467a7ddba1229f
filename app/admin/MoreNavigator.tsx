import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { selectHasRight } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { AuditLogScreen } from './audit-log/AuditLogScreen';
import { CardTerminalScreen } from './card-terminal/CardTerminalScreen';
import { ExportsNavigator } from './exports/ExportsNavigator';
import { FiscalStatusScreen } from './fiscal/FiscalStatusScreen';
import { MoreScreen } from './MoreScreen';
import { PrintersNavigator } from './printers/PrintersNavigator';
import { RegisterScreen } from './registers/RegisterScreen';
import { RegistersScreen } from './registers/RegistersScreen';
import { CompanyScreen } from './settings/CompanyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SyncStatusScreen } from './sync/SyncStatusScreen';
import { CashierScreen } from './users/CashierScreen';
import { UsersScreen } from './users/UsersScreen';

const Stack = createNativeStackNavigator<MoreStackParamList>();

/** A screen exists only while the cashier has its right, so a withdrawn right closes it. */
export function MoreNavigator(): ReactElement {
  const canManage = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const canExport = useAppSelector((state) => selectHasRight(state, 'export'));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="FiscalStatus" component={FiscalStatusScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="CardTerminal" component={CardTerminalScreen} />
      <Stack.Screen name="Printers" component={PrintersNavigator} />
      {canExport && <Stack.Screen name="Exports" component={ExportsNavigator} />}
      {canManage && (
        <Stack.Group>
          <Stack.Screen name="Users" component={UsersScreen} />
          <Stack.Screen name="Cashier" component={CashierScreen} />
          <Stack.Screen name="Registers" component={RegistersScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="Company" component={CompanyScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
