import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ActiveTransactionDialog } from '@/components/card/ActiveTransactionDialog';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { ShownBlocker } from './use-day-close-blockers';

const ICONS: Record<ShownBlocker['kind'], IconName> = {
  offline: 'cloud-offline-outline',
  unsynced: 'cloud-upload-outline',
  rejected: 'alert-circle-outline',
  card_outcome: 'card-outline',
  pending: 'time-outline',
  refused: 'close-circle-outline',
  outage: 'shield-outline',
};

interface BlockerListProps {
  blockers: ShownBlocker[];
  onShowFiscalStatus: () => void;
}

/** Says what prevents the day close and what to do about it. */
export function BlockerList({ blockers, onShowFiscalStatus }: BlockerListProps): ReactElement {
  const { t } = useTranslation();
  const [isCardDialogOpen, setIsCardDialogOpen] = useState(false);
  const actions: Partial<Record<ShownBlocker['kind'], () => void>> = {
    card_outcome: () => setIsCardDialogOpen(true),
    pending: onShowFiscalStatus,
    refused: onShowFiscalStatus,
    outage: onShowFiscalStatus,
  };
  return (
    <>
      <Banner
        title={t('cashBook.close.blockedTitle')}
        message={t('cashBook.close.blockedMessage')}
      />
      <ListGroup>
        {blockers.map(({ kind, count }) => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            tone="warning"
            title={t(`cashBook.close.blockers.${kind}`, { count })}
            caption={t(`cashBook.close.remedies.${kind}`)}
            hasChevron={kind in actions}
            onPress={actions[kind]}
          />
        ))}
      </ListGroup>
      <ActiveTransactionDialog
        isVisible={isCardDialogOpen}
        onClose={() => setIsCardDialogOpen(false)}
      />
    </>
  );
}
