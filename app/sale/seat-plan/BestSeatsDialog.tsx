import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { MAX_TICKETS_PER_ORDER } from '@/domain/limits';
import { findBestSeats } from '@/domain/seating/best-seats';
import type { PlanSeat, PreparedPlan } from '@/domain/seating/prepared-plan';
import { formatRowLabel, formatSeatName } from '@/domain/seating/seat-label';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';

const DEFAULT_SEAT_COUNT = 2;

interface BestSeatsDialogProps {
  plan: PreparedPlan;
  isAvailable: (seat: PlanSeat) => boolean;
  getSeatCaption: (seat: PlanSeat) => string;
  onConfirm: (seats: PlanSeat[]) => void;
  onDismiss: () => void;
}

/** Shows the proposal while the count changes, so that the cashier can offer it before holding it. */
export function BestSeatsDialog({
  plan,
  isAvailable,
  getSeatCaption,
  onConfirm,
  onDismiss,
}: BestSeatsDialogProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [count, setCount] = useState(DEFAULT_SEAT_COUNT);
  const seats = findBestSeats(plan, count, isAvailable) ?? [];
  const [firstSeat] = seats;
  const wording = t('seats.wording', { returnObjects: true });
  const endSeats = seats.filter((_, index) => index === 0 || index === seats.length - 1);
  const stepStyle = [styles.step, { backgroundColor: tones.primary.tint }];

  return (
    <Dialog
      isVisible
      title={t('seats.best.title')}
      message={t('seats.best.message')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label={t('seats.best.hold', { count })}
            isDisabled={!firstSeat}
            onPress={() => onConfirm(seats)}
          />
          <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
        </>
      }
    >
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          color="primary"
          label={t('seats.best.fewer')}
          isDisabled={count <= 1}
          onPress={() => setCount((value) => Math.max(1, value - 1))}
          style={stepStyle}
        />
        <Text
          variant="amountLarge"
          align="center"
          aria-live="polite"
          aria-label={t('seats.best.count', { count })}
          style={styles.count}
        >
          {count}
        </Text>
        <IconButton
          icon="add"
          color="primary"
          label={t('seats.best.more')}
          isDisabled={count >= MAX_TICKETS_PER_ORDER}
          onPress={() => setCount((value) => value + 1)}
          style={stepStyle}
        />
      </View>
      {firstSeat ? (
        <ListGroup>
          <ListRow
            icon="sparkles-outline"
            title={`${formatRowLabel(plan, firstSeat.row, wording)} · ${endSeats.map((seat) => formatSeatName(seat, wording)).join(' – ')}`}
            caption={[...new Set(seats.map(getSeatCaption))].join(', ')}
          />
        </ListGroup>
      ) : (
        <Banner
          title={t('seats.best.noneTitle', { count })}
          message={t('seats.best.noneMessage')}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  step: { width: 56, height: 56, borderRadius: radii.pill },
  count: { minWidth: 88 },
});
