import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorResponseSchema } from '@/domain/api/errors';
import { useErrorText } from '@/hooks/use-error-text';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** An `ApiError`, an `ApiFailure` or anything else that was thrown. */
  error: unknown;
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
}

/** Replaces content that failed to load. A network failure shows as the offline state. */
export function ErrorState({ error, onRetry, title, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOffline = errorResponseSchema.safeParse(error).data?.code === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={title ?? t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={getErrorText(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
