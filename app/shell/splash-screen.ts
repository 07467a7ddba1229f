import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// expo-splash-screen requires this call in global scope, before the first render.
void preventAutoHideAsync();

export function hideSplashScreen(): void {
  hide();
}
