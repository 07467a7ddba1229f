import Ionicons from '@expo/vector-icons/Ionicons';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider } from '@/app/shell/KitProvider';
import type { Language } from '@/domain/language';
import { createI18n } from '@/locales';

// Without the font, each icon loads it and updates its state after the test has ended.
beforeAll(() => Ionicons.loadFont());

/** Renders `element` with translations, dialogs and toasts, but without a store or navigation. */
export function renderComponent(element: ReactElement, language: Language = 'en') {
  const i18n = createI18n(language);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <KitProvider>{children}</KitProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
  return render(element, { wrapper });
}
