import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PrinterWizardScreen } from '@/app/admin/printers/PrinterWizardScreen';
import { CompanyScreen } from '@/app/admin/settings/CompanyScreen';
import type { AuthStackParamList } from '@/core/navigation/auth-routes';
import { selectSessionStep } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { AccountsScreen } from './AccountsScreen';
import { CashierPinScreen } from './CashierPinScreen';
import { ChecklistScreen } from './ChecklistScreen';
import { ChooseRegisterScreen } from './ChooseRegisterScreen';
import { FirstManagerScreen } from './FirstManagerScreen';
import { AccountLoginScreen, LoginScreen } from './LoginScreen';

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** Each session step has its own screens, so a change of step opens the first of them. */
export function AuthNavigator(): ReactElement | null {
  const step = useAppSelector(selectSessionStep);
  if (step === 'ready') return null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {step === 'login' && <Stack.Screen name="Login" component={LoginScreen} />}
      {step === 'accounts' && (
        <Stack.Group>
          <Stack.Screen name="Accounts" component={AccountsScreen} />
          <Stack.Screen name="AccountLogin" component={AccountLoginScreen} />
        </Stack.Group>
      )}
      {step === 'pin' && <Stack.Screen name="CashierPin" component={CashierPinScreen} />}
      {step === 'checklist' && (
        <Stack.Group>
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="FirstManager" component={FirstManagerScreen} />
          <Stack.Screen name="Company" component={CompanyScreen} />
          <Stack.Screen name="ChecklistRegister" component={ChooseRegisterScreen} />
          <Stack.Screen name="PrinterWizard" component={PrinterWizardScreen} />
        </Stack.Group>
      )}
      {step === 'register' && (
        <Stack.Screen name="ChooseRegister" component={ChooseRegisterScreen} />
      )}
    </Stack.Navigator>
  );
}
