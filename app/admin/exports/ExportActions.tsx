import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useGetAccountingQuery } from '@/core/exports/queries';
import type { ExportForm } from './use-export-form';

interface ExportActionsProps {
  form: ExportForm;
  onSetUpAccounting: () => void;
}

/** The start button, below whatever prevents the export. */
export function ExportActions({ form, onSetUpAccounting }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { data: accounting } = useGetAccountingQuery();
  const needsSettings = form.choice === 'accounting' && accounting?.settings === null;

  return (
    <>
      {needsSettings && (
        <Banner
          title={t('accounting.emptyTitle')}
          action={{ label: t('exportArchive.setUpAccounting'), onPress: onSetUpAccounting }}
        />
      )}
      {form.errorText ? <Banner tone="error" title={form.errorText} /> : null}
      <Button
        label={t('exportArchive.start')}
        isBusy={form.isBusy}
        isDisabled={needsSettings}
        onPress={form.submitForm}
      />
    </>
  );
}
