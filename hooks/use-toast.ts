import { useTranslation } from 'react-i18next';
import { useToast as useToastContainer } from 'react-native-toast-notifications';
import type { Tone } from '@/theme/colors';
import { useErrorText } from './use-error-text';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  tone?: Tone;
  caption?: string;
  action?: ToastAction;
  /** Shorthand for an `action` labelled "Retry". */
  onRetry?: () => void;
}

/** The `data` that `ToastCard` renders. */
export type ToastData = Omit<ToastOptions, 'onRetry'>;

export interface Toaster {
  /** Shows `message` in place of the current toast. */
  showToast: (message: string, options?: ToastOptions) => void;
  showError: (error: unknown, options?: ToastOptions) => void;
  hideToast: () => void;
}

const CONFIRMATION_DURATION_MS = 3000;
const ATTENTION_DURATION_MS = 8000;

export function useToast(): Toaster {
  const { t } = useTranslation();
  const container = useToastContainer();
  const getErrorText = useErrorText();

  const showToast: Toaster['showToast'] = (message, options) => {
    const { tone = 'success', caption, onRetry } = options ?? {};
    const action = onRetry ? { label: t('common.retry'), onPress: onRetry } : options?.action;
    const data: ToastData = { tone, caption, action };
    const isConfirmation = tone === 'success' && !action;
    container.hideAll();
    container.show(message, {
      data,
      duration: isConfirmation ? CONFIRMATION_DURATION_MS : ATTENTION_DURATION_MS,
    });
  };

  return {
    showToast,
    showError: (error, options) => showToast(getErrorText(error), { tone: 'error', ...options }),
    hideToast: () => container.hideAll(),
  };
}
