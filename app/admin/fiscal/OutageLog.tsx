import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { StatusPill } from '@/components/StatusPill';
import type { FiscalOutage } from '@/domain/api/fiscal';
import { useFormat } from '@/hooks/use-format';
import { DetailRow } from '@/components/DetailRow';

const COLLAPSED_COUNT = 5;

const ICONS = {
  middleware_unreachable: 'cloud-offline-outline',
  tse_failure: 'shield-outline',
  register_offline: 'wifi-outline',
} as const;

function OutageDetails({ outage }: { outage: FiscalOutage }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { kind, cause, startedAt, endedAt, affectedCount, affectedReceiptNumbers } = outage;
  const unlistedCount = affectedCount - affectedReceiptNumbers.length;
  const receipts = [
    affectedReceiptNumbers.join(', '),
    unlistedCount > 0 ? t('fiscal.outages.more', { count: unlistedCount }) : '',
  ];
  return (
    <ListGroup variant="plain">
      <DetailRow
        label={t('fiscal.outages.start')}
        value={formatDate(startedAt, 'dateTimeSeconds')}
      />
      <DetailRow
        label={t('fiscal.outages.end')}
        value={endedAt ? formatDate(endedAt, 'dateTimeSeconds') : t('fiscal.outages.ongoing')}
      />
      <DetailRow
        label={t('fiscal.outages.cause')}
        value={kind === 'register_offline' ? t('fiscal.outages.offlineCause') : cause}
      />
      {affectedCount > 0 && (
        <DetailRow label={t('fiscal.outages.affected')} value={receipts.join(' ').trim()} />
      )}
    </ListGroup>
  );
}

export function OutageLog({ outages }: { outages: FiscalOutage[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOutage = outages.find(({ id }) => id === selectedId);
  const listedOutages = isExpanded ? outages : outages.slice(0, COLLAPSED_COUNT);

  function describeOutage({ startedAt, endedAt, affectedCount }: FiscalOutage): string {
    const start = `${formatDate(startedAt, 'dayMonth')} ${formatTime(startedAt)}`;
    const period = endedAt ? `${start}–${formatTime(endedAt)}` : start;
    return `${period} · ${t('fiscal.outages.receiptCount', { count: affectedCount })}`;
  }

  return (
    <>
      <SectionLabel>{t('fiscal.outages.title')}</SectionLabel>
      <ListGroup>
        {outages.length === 0 && (
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('fiscal.outages.empty')}
            caption={t('fiscal.outages.emptyCaption')}
          />
        )}
        {listedOutages.map((outage) => (
          <ListRow
            key={outage.id}
            icon={ICONS[outage.kind]}
            tone={outage.endedAt ? 'neutral' : 'warning'}
            title={t(`fiscal.outages.kinds.${outage.kind}`)}
            caption={describeOutage(outage)}
            trailing={
              !outage.endedAt && <StatusPill tone="warning" label={t('fiscal.outages.ongoing')} />
            }
            hasChevron={outage.endedAt !== null}
            onPress={() => setSelectedId(outage.id)}
          />
        ))}
        {listedOutages.length < outages.length && (
          <Button
            variant="text"
            label={t('fiscal.outages.showOlder')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {selectedOutage && (
        <Dialog
          isVisible
          title={t(`fiscal.outages.kinds.${selectedOutage.kind}`)}
          onDismiss={() => setSelectedId(null)}
          footer={
            <Button variant="tonal" label={t('common.close')} onPress={() => setSelectedId(null)} />
          }
        >
          <OutageDetails outage={selectedOutage} />
        </Dialog>
      )}
    </>
  );
}
