import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppDependencies } from '@/core/dependencies';
import { ThemeContext } from '@/hooks/use-theme';
import { createI18n } from '@/locales';
import { themes } from '@/theme/colors';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './shell/CrashScreen';
import { KitProvider } from './shell/KitProvider';
import { StoreProvider } from './shell/StoreProvider';
import { useAppFonts } from './shell/use-app-fonts';
import { usePhonePortraitLock } from './shell/use-phone-portrait-lock';

/** The splash screen stays until `RootNavigator` or `CrashScreen` hides it. */
export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [i18n] = useState(() => createI18n(dependencies.language));
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const areFontsSettled = useAppFonts();
  usePhonePortraitLock();

  // The outer boundary restarts a store that failed to start. The inner one remounts only the
  // screens, so that the outbox and the print queue keep running after a rendering error.
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StoreProvider dependencies={dependencies}>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <KitProvider>{areFontsSettled && <RootNavigator />}</KitProvider>
                </ErrorBoundary>
              </StoreProvider>
            </ErrorBoundary>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
