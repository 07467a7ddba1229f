import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { DayReport } from '@/domain/api/day-close';
import { listCashRows, listReceiptCounts } from '@/domain/day-report-rows';
import { useFormat } from '@/hooks/use-format';

/** The cash drawer, VAT and receipt counts of a day report. */
export function ReportDetails({ report }: { report: DayReport }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormat();
  const cashRows = listCashRows(report, t);
  return (
    <>
      <SectionLabel>{t('cashBook.report.cash')}</SectionLabel>
      <ListGroup>
        {cashRows.map(({ label, amountCents }, index) => (
          <KeyValueRow
            key={label}
            isInset
            label={label}
            value={formatMoney(amountCents)}
            isEmphasised={index === cashRows.length - 1}
          />
        ))}
      </ListGroup>
      {report.vatTotals.length > 0 && (
        <>
          <SectionLabel>{t('cashBook.report.vat')}</SectionLabel>
          <ListGroup>
            {report.vatTotals.map(({ vatRatePercent: rate, grossCents, netCents, vatCents }) => (
              <ListRow
                key={rate}
                title={
                  rate ? t('cashBook.report.vatRate', { rate }) : t('cashBook.report.vatExempt')
                }
                caption={t('cashBook.report.vatCaption', {
                  net: formatMoney(netCents),
                  vat: formatMoney(vatCents),
                })}
                value={formatMoney(grossCents)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionLabel>{t('cashBook.report.receipts')}</SectionLabel>
      <ListGroup>
        {listReceiptCounts(report, t).map(([label, count]) => (
          <KeyValueRow key={label} isInset label={label} value={formatCount(count)} />
        ))}
      </ListGroup>
    </>
  );
}
