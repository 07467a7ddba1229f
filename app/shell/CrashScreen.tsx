import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { hideSplashScreen } from './splash-screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen
      width="narrow"
      footer={
        <Button icon="refresh" label={t('common.crash.restart')} onPress={resetErrorBoundary} />
      }
    >
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}
