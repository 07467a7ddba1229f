import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { DayClose } from '@/domain/api/day-close';
import { useFormat } from '@/hooks/use-format';
import { spacing } from '@/theme/layout';
import { CountComparison } from '../day-close/CountComparison';

const RESULT_BADGES = {
  signed: { icon: 'shield-checkmark-outline', tone: 'success' },
  pending: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'shield-outline', tone: 'warning' },
} as const;

interface ClosingSummaryProps {
  close: DayClose;
  isJustClosed: boolean;
}

export function ClosingSummary({ close, isJustClosed }: ClosingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatCount } = useFormat();
  const { fiscalResult: result } = close;
  const resultCaption =
    result.state === 'signed'
      ? t('cashBook.report.closing.counter', { counter: formatCount(result.signatureCounter) })
      : t(`cashBook.report.closing.${result.state}Caption`);
  return (
    <>
      {isJustClosed && (
        <View style={styles.confirmation}>
          <IconBadge icon="checkmark" tone="success" shape="circle" size={88} />
          <Text role="heading" variant="title" align="center">
            {t('cashBook.report.closedTitle')}
          </Text>
          <Text color="muted" align="center">
            {t('cashBook.report.closedMessage', { amount: formatMoney(close.countedCents) })}
          </Text>
        </View>
      )}
      <CountComparison expectedCents={close.expectedCents} countedCents={close.countedCents} />
      <ListGroup>
        <ListRow
          {...RESULT_BADGES[result.state]}
          title={t(`cashBook.report.closing.${result.state}`)}
          caption={resultCaption}
        />
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={`${t('cashBook.report.closedBy')} ${close.cashierName}`}
          caption={formatDate(close.closedAt, 'dateTime')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
