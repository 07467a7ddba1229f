import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ScanResult } from '@/domain/api/check-in';
import { useLanguage } from '@/hooks/use-language';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';

interface ScannedTicketCardProps {
  ticket: NonNullable<ScanResult['ticket']>;
  /** The start of the ticket's slot. */
  startText: string | null;
}

/** The category comes first: it tells the door staff whether to ask for proof of a reduction. */
export function ScannedTicketCard({ ticket, startText }: ScannedTicketCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isNarrow } = useLayout();
  const { priceCategoryName, holderName, seatLabel, eventTitle, orderNumber } = ticket;
  return (
    <Card style={styles.card}>
      {priceCategoryName && (
        <Text variant={isNarrow ? 'heading' : 'title'} numberOfLines={3}>
          {priceCategoryName[language]}
        </Text>
      )}
      {holderName !== null && (
        <Text variant={isNarrow ? 'subheading' : 'heading'}>{holderName}</Text>
      )}
      {seatLabel !== null && <Text variant="subheading">{seatLabel[language]}</Text>}
      <Text color="muted" numberOfLines={2}>
        {[startText, eventTitle?.[language]].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color="muted">
        {t('checkIn.order', { orderNumber })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.md, borderWidth: 0 },
});
