import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import type { AccountingTransfer } from '@/domain/api/accounting';
import { formatIsoMonth } from '@/domain/months';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import type { Tone } from '@/theme/colors';

const TONES: Record<AccountingTransfer['state'], Tone> = {
  pending: 'primary',
  succeeded: 'success',
  partial: 'warning',
  failed: 'error',
};

function TransferRow({ transfer }: { transfer: AccountingTransfer }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormat();
  const { month, closingCount, state, detail, createdAt } = transfer;
  const captionLines = [
    `${t('accounting.closingCount', { count: closingCount })} · ${formatDate(createdAt)}`,
    detail,
    (state === 'partial' || state === 'failed') && t(`accounting.transferRemedies.${state}`),
  ];
  return (
    <ListRow
      title={formatIsoMonth(month, language)}
      caption={captionLines.filter(Boolean).join('\n')}
      trailing={<StatusPill tone={TONES[state]} label={t(`accounting.transferStates.${state}`)} />}
    />
  );
}

export function TransferList({ transfers }: { transfers: AccountingTransfer[] }): ReactElement {
  const { t } = useTranslation();
  if (transfers.length === 0) {
    return (
      <Card>
        <Text color="muted">{t('accounting.noTransfers')}</Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {transfers.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
    </ListGroup>
  );
}
