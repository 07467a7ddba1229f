import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from 'react-native-toast-notifications';
import { ToastCard } from '@/components/ToastCard';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { createPaperTheme } from './paper-theme';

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
      <PaperProvider theme={createPaperTheme(theme)}>
        <ToastGate>{children}</ToastGate>
      </PaperProvider>
    </ToastProvider>
  );
}
