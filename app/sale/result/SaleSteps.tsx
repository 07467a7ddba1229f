import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import type { Sale } from '@/core/checkout/sale';
import { selectPaymentEntry } from '@/core/checkout/selectors';
import { retryPrintJobs } from '@/core/printing/print-queue';
import { selectDrawerResult, selectPrintProgress } from '@/core/printing/selectors';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';

const STATUS_TONES = {
  none: 'neutral',
  printing: 'primary',
  printed: 'success',
  failed: 'warning',
} as const;

/** What has happened to a sale since its payment: signature, printouts, drawer and sync. */
export function SaleSteps({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const drawerResult = useAppSelector((state) => selectDrawerResult(state, sale.order.id));
  const entry = useAppSelector((state) => selectPaymentEntry(state, sale.order.id));
  const syncState = entry?.rejection ? 'rejected' : 'waiting';

  return (
    <ListGroup>
      <SignatureRow sale={sale} />
      <PrintRow
        sale={sale}
        kind="receipt"
        caption={drawerResult === 'opened' ? t('sale.result.drawerOpened') : undefined}
      />
      <PrintRow sale={sale} kind="ticket" />
      {drawerResult === 'failed' && (
        <ListRow
          icon="key-outline"
          tone="warning"
          title={t('sale.result.drawerFailed')}
          caption={t('sale.result.drawerFailedHint')}
        />
      )}
      {entry && (
        <ListRow
          icon={entry.rejection ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={entry.rejection ? 'error' : 'neutral'}
          title={t(`sale.result.${syncState}`)}
          caption={t(`sale.result.${syncState}Hint`)}
        />
      )}
    </ListGroup>
  );
}

function SignatureRow({ sale: { fiscalResult, printStep } }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  if (fiscalResult?.state === 'signed') {
    return (
      <ListRow
        icon="shield-checkmark-outline"
        tone="success"
        title={t('sale.result.signed')}
        caption={t('sale.result.signatureCounter', {
          counter: formatCount(fiscalResult.signatureCounter),
        })}
        trailing={<Icon name="checkmark" size={18} />}
      />
    );
  }
  if (printStep !== 'done') {
    return (
      <ListRow icon="shield-outline" title={t('sale.result.signing')} trailing={<Spinner />} />
    );
  }
  return (
    <ListRow
      icon="shield-outline"
      tone="warning"
      title={t('sale.result.tseFailure')}
      caption={t(
        fiscalResult?.state === 'failed' ? 'sale.result.tseFailed' : 'sale.result.tsePending',
      )}
    />
  );
}

interface PrintRowProps {
  sale: Sale;
  kind: 'receipt' | 'ticket';
  caption?: string;
}

function PrintRow({ sale: { order, printStep }, kind, caption }: PrintRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useLayout();
  const progress = useAppSelector((state) => selectPrintProgress(state, order.id, kind));
  const status = progress.status === 'none' && printStep !== 'done' ? 'printing' : progress.status;
  const icon = kind === 'receipt' ? 'receipt-outline' : 'ticket-outline';
  const count = progress.pendingCount || progress.printedCount || order.tickets.length;
  const title =
    kind === 'receipt'
      ? t(`sale.result.receipt.${status}`)
      : t(`sale.result.tickets.${status}`, { count });

  return (
    <ListRow
      icon={isNarrow && status === 'failed' ? undefined : icon}
      tone={STATUS_TONES[status]}
      title={title}
      caption={progress.fault ? t(`printing.faults.${progress.fault}`) : caption}
      trailing={
        <>
          {status === 'printing' && <Spinner />}
          {status === 'printed' && <Icon name="checkmark" size={18} />}
          {status === 'failed' && (
            <Button
              variant="text"
              label={t('common.retry')}
              accessibilityLabel={t('sale.result.retryPrinting', { title })}
              onPress={() => void dispatch(retryPrintJobs({ groupId: order.id, kind }))}
            />
          )}
        </>
      }
    />
  );
}
