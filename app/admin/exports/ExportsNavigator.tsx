import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ExportStackParamList } from '@/core/navigation/export-routes';
import { AccountingScreen } from './accounting/AccountingScreen';
import { AccountingSettingsScreen } from './accounting/AccountingSettingsScreen';
import { GrantScreen } from './advisor/GrantScreen';
import { GrantsScreen } from './advisor/GrantsScreen';
import { ArchiveScreen } from './ArchiveScreen';
import { NewExportScreen } from './NewExportScreen';

const Stack = createNativeStackNavigator<ExportStackParamList>();

export function ExportsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="NewExport" component={NewExportScreen} />
      <Stack.Screen name="Accounting" component={AccountingScreen} />
      <Stack.Screen name="AccountingSettings" component={AccountingSettingsScreen} />
      <Stack.Screen name="AdvisorGrants" component={GrantsScreen} />
      <Stack.Screen name="AdvisorGrant" component={GrantScreen} />
    </Stack.Navigator>
  );
}
