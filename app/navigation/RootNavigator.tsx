import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AuthNavigator } from '@/app/auth/AuthNavigator';
import { hideSplashScreen } from '@/app/shell/splash-screen';
import type { RootStackParamList } from '@/core/navigation/root-routes';
import { selectIsReadyToSell } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { Theme } from '@/theme/colors';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const { primary, background, card, text, border, error } = colors;
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary, background, card, text, border, notification: error },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const isReadyToSell = useAppSelector(selectIsReadyToSell);
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {isReadyToSell ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Auth" component={AuthNavigator} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
