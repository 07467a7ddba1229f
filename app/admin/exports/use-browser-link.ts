import { useState } from 'react';
import { Linking } from 'react-native';
import type { AppThunk } from '@/core/thunk';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';

interface BrowserLink {
  isOpening: boolean;
  /** A failure shows a toast with Retry. */
  openLink: () => void;
}

/** Opens the address that `requestUrl` resolves to in the system browser. */
export function useBrowserLink(requestUrl: () => AppThunk<Promise<string>>): BrowserLink {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const [isOpening, setIsOpening] = useState(false);

  function openLink(): void {
    setIsOpening(true);
    dispatch(requestUrl())
      .then((url) => Linking.openURL(url))
      .catch((error: unknown) => showError(error, { onRetry: openLink }))
      .finally(() => setIsOpening(false));
  }

  return { isOpening, openLink };
}
