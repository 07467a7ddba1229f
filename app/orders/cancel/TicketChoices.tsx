import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import type { TicketDetail } from '@/domain/api/order-search';
import { useFormat } from '@/hooks/use-format';
import { spacing } from '@/theme/layout';
import { useOrderTime } from '../use-order-time';

const SHOWN_CODE_LENGTH = 6;

interface TicketChoicesProps {
  tickets: readonly TicketDetail[];
  chosenIds: string[];
  onChange: (ticketIds: string[]) => void;
}

export function TicketChoices({ tickets, chosenIds, onChange }: TicketChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatShortTime } = useOrderTime();
  const areAllChosen = chosenIds.length === tickets.length;
  return (
    <View style={styles.choices}>
      <View style={styles.header}>
        <SectionLabel>{t('orders.detail.tickets')}</SectionLabel>
        {tickets.length > 1 && (
          <Button
            variant="text"
            size="small"
            label={t(areAllChosen ? 'orders.cancel.selectNone' : 'orders.cancel.selectAll')}
            onPress={() => onChange(areAllChosen ? [] : tickets.map(({ id }) => id))}
          />
        )}
      </View>
      <ListGroup>
        {tickets.map(
          ({ id, code, seatLabel, priceCategoryName, holderName, scannedAt, priceCents }) => {
            const isChosen = chosenIds.includes(id);
            // The start of the printed code tells otherwise equal tickets apart.
            const facts = [
              holderName,
              `${code.slice(0, SHOWN_CODE_LENGTH)}…`,
              scannedAt && t('orders.ticket.scanned', { time: formatShortTime(scannedAt) }),
            ];
            return (
              <CheckboxRow
                key={id}
                isChecked={isChosen}

                title={seatLabel ?? priceCategoryName}
                caption={facts.filter(Boolean).join(' · ')}
                value={formatMoney(priceCents)}
                onPress={() =>
                  onChange(
                    isChosen ? chosenIds.filter((chosenId) => chosenId !== id) : [...chosenIds, id],
                  )
                }
              />
            );
          },
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
