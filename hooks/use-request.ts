import { useRef, useState } from 'react';
import { toApiFailure } from '@/domain/api/errors';
import { useErrorText } from '@/hooks/use-error-text';
import { useToast } from '@/hooks/use-toast';

export interface RequestState {
  isBusy: boolean;
  /** Why the last request failed. */
  errorText: string | undefined;
  /** Does nothing while a request runs. A timeout also shows a toast with Retry. */
  sendRequest: (request: () => Promise<unknown>) => Promise<void>;
}

/** The state of a request that a button or a form starts. */
export function useRequest(): RequestState {
  const getErrorText = useErrorText();
  const { showError } = useToast();
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function sendRequest(request: () => Promise<unknown>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorText(undefined);
    try {
      await request();
    } catch (error) {
      setErrorText(getErrorText(error));
      if (toApiFailure(error).code === 'timeout') {
        showError(error, { onRetry: () => void sendRequest(request) });
      }
    }
    isBusyRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, errorText, sendRequest };
}
