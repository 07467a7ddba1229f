import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { selectCashTotals } from '@/core/cash-book/selectors';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';

const ENTRY_TYPES = ['float', 'sale', 'refund', 'cash_in', 'cash_out'] as const;

/** The totals that make up the expected amount. */
export function ExpectedCash(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totals = useAppSelector(selectCashTotals);
  return (
    <>
      <SectionLabel>{t('cashBook.report.cash')}</SectionLabel>
      <ListGroup variant="plain">
        {ENTRY_TYPES.map((type) => (
          <KeyValueRow
            key={type}
            label={t(`cashBook.totals.${type}`)}
            value={formatMoney(totals[type])}
          />
        ))}
      </ListGroup>
    </>
  );
}
