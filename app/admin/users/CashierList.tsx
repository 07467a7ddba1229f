import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { selectCashiers } from '@/core/session/selectors';
import type { Cashier } from '@/domain/api/accounts';
import { RIGHTS } from '@/domain/rights';
import { useAppSelector } from '@/hooks/use-store';

interface CashierListProps {
  /** Set where a detail pane shows the cashier. */
  selectedId?: string;
  onSelect: (cashierId: string) => void;
}

export function CashierList({ selectedId, onSelect }: CashierListProps): ReactElement {
  const { t } = useTranslation();
  const cashiers = useAppSelector(selectCashiers);
  const activeCashiers = cashiers.filter(({ isActive }) => isActive);
  const deactivatedCashiers = cashiers.filter(({ isActive }) => !isActive);

  const renderRow = ({ id, name, rights, isActive }: Cashier): ReactElement => (
    <ListRow
      key={id}
      leading={<Avatar name={name} size={40} isSelected={id === selectedId} />}
      title={name}
      caption={[
        isActive && rights.includes('manageUsers') && t('accounts.users.manager'),
        t('accounts.users.rightCount', { count: rights.length, total: RIGHTS.length }),
      ]
        .filter(Boolean)
        .join(' · ')}
      hasChevron={selectedId === undefined}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  );

  return (
    <>
      <SectionLabel>{t('accounts.users.active')}</SectionLabel>
      <ListGroup>{activeCashiers.map(renderRow)}</ListGroup>
      {deactivatedCashiers.length > 0 && (
        <>
          <SectionLabel>{t('accounts.users.deactivated')}</SectionLabel>
          <ListGroup>{deactivatedCashiers.map(renderRow)}</ListGroup>
        </>
      )}
    </>
  );
}
