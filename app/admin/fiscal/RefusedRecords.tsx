import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import {
  useDocumentRefusalMutation,
  useResendRefusedRecordsMutation,
} from '@/core/cash-book/fiscal-queries';
import { selectHasRight } from '@/core/session/selectors';
import type { FiscalStatus, RefusedRecord } from '@/domain/api/fiscal';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { TextDialog } from '../TextDialog';

export function RefusedRecords({ status }: { status: FiscalStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showToast, showError } = useToast();
  const { isNarrow } = useLayout();
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const [resendRecords, { isLoading }] = useResendRefusedRecordsMutation();
  const [documentRefusal] = useDocumentRefusalMutation();
  const [selectedRecord, setSelectedRecord] = useState<RefusedRecord | null>(null);

  function getRecordName({ type, receiptNumber }: RefusedRecord): string {
    return [t(`fiscal.recordTypes.${type}`), receiptNumber].filter(Boolean).join(' ');
  }

  async function resendAll(): Promise<void> {
    const { data, error } = await resendRecords();
    if (!data) showError(error);
    else if (data.refusedCount > 0) showToast(t('fiscal.refused.refusedAgain'), { tone: 'error' });
    else showToast(t('fiscal.refused.resent'));
  }

  return (
    <>
      <SectionLabel>{t('fiscal.refused.title', { count: status.refusedCount })}</SectionLabel>
      <ListGroup>
        {status.refusedRecords.map((record) => (
          <ListRow
            key={record.id}
            icon={isNarrow ? undefined : 'close-circle-outline'}
            tone="error"
            title={getRecordName(record)}
            caption={record.refusal}
            value={record.totalCents === 0 ? undefined : formatMoney(record.totalCents)}
            hasChevron={isManager}
            onPress={isManager ? () => setSelectedRecord(record) : undefined}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted">
        {t(isManager ? 'fiscal.refused.hint' : 'fiscal.refused.managerHint')}
      </Text>
      {isManager && (
        <Button
          icon="refresh"
          label={t('fiscal.refused.resend')}
          isBusy={isLoading}
          onPress={() => void resendAll()}
        />
      )}
      {selectedRecord && (
        <TextDialog
          isDestructive
          title={t('fiscal.refused.documentTitle')}
          message={t('fiscal.refused.documentMessage', { name: getRecordName(selectedRecord) })}
          submitLabel={t('fiscal.refused.document')}
          field={{ label: t('fiscal.refused.reason'), multiline: true }}
          onSave={(reason) => documentRefusal({ id: selectedRecord.id, reason }).unwrap()}
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </>
  );
}
