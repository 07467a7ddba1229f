import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from 'react-native-toast-notifications';
import type { IconName } from '@/components/Icon';
import { ToastCard } from '@/components/ToastCard';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { createPaperTheme } from './paper-theme';

// The Material icon names that Paper's own components ask for.
const ICONS_BY_MATERIAL_NAME: Record<string, IconName> = {
  calendar: 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  close: 'close',
  pencil: 'pencil-outline',
};

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons aria-hidden name={ICONS_BY_MATERIAL_NAME[name]} size={size} color={color} />
  ),
};

/** `ToastProvider` has no methods until it has mounted, and a screen may show a toast at once. */
function ToastGate({ children }: { children: ReactNode }): ReactNode {
  return 'show' in useToast() ? children : null;
}

/** The theme, dialog host and toast host that the components need. Toasts cover dialogs. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={insets.top + spacing.xs}
      renderToast={({ message, data, onHide }) => (
        <ToastCard {...data} message={message} onHide={onHide} />
      )}
    >
      <PaperProvider theme={createPaperTheme(theme)} settings={PAPER_SETTINGS}>
        <ToastGate>{children}</ToastGate>
      </PaperProvider>
    </ToastProvider>
  );
}
