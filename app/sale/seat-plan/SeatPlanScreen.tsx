import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { selectEvent, selectTimeSlot } from '@/core/catalogue/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import {
  selectIsSeatPlanStale,
  selectPreparedPlan,
  selectSeatLoadFailure,
  selectSlotSeats,
} from '@/core/seats/selectors';
import { seatPlanClosed, seatPlanOpened } from '@/core/seats/slice';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { CartLayout } from '../cart/CartLayout';
import { SeatPicker } from './SeatPicker';
import { SeatPlanSkeleton } from './SeatPlanSkeleton';

type SlotProps = SaleStackParamList['SeatPlan'];

function SlotHeader({
  eventId,
  timeSlotId,
  onBack,
}: SlotProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useServerTime();
  const { formatRelativeDay, formatTime } = useFormat();
  const event = useAppSelector((state) => selectEvent(state, eventId));
  const startsAt = useAppSelector((state) => selectTimeSlot(state, timeSlotId)?.startsAt);
  const start = startsAt && `${formatRelativeDay(startsAt, nowMs)} ${formatTime(startsAt)}`;
  return (
    <ScreenHeader
      title={event?.title[language] ?? t('seats.plan.title')}
      subtitle={[start, event?.venue[language]].filter(Boolean).join(' · ')}
      onBack={onBack}
    />
  );
}

function ConnectionBanner({ timeSlotId }: Pick<SlotProps, 'timeSlotId'>): ReactElement | null {
  const { t } = useTranslation();
  const isLoaded = useAppSelector((state) => selectSlotSeats(state, timeSlotId) !== null);
  const isOnline = useAppSelector(selectIsOnline);
  const isStale = useAppSelector(selectIsSeatPlanStale);
  if (!isLoaded || (isOnline && !isStale)) return null;
  return isOnline ? (
    <Banner
      isFullWidth
      icon="sync-outline"
      title={t('seats.plan.staleTitle')}
      message={t('seats.plan.staleMessage')}
    />
  ) : (
    <Banner
      isFullWidth
      icon="cloud-offline-outline"
      title={t('seats.plan.offlineTitle')}
      message={t('seats.plan.offlineMessage')}
    />
  );
}

function PlanContent({ timeSlotId }: Pick<SlotProps, 'timeSlotId'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const slotSeats = useAppSelector((state) => selectSlotSeats(state, timeSlotId));
  const plan = useAppSelector((state) => selectPreparedPlan(state, timeSlotId));
  const failure = useAppSelector(selectSeatLoadFailure);

  if (slotSeats && plan) {
    return plan.seats.length > 0 ? (
      <SeatPicker key={slotSeats.planVersion} plan={plan} slotSeats={slotSeats} />
    ) : (
      <EmptyState
        icon="grid-outline"
        title={t('seats.plan.emptyTitle')}
        message={t('seats.plan.emptyMessage')}
      />
    );
  }
  if (!failure) return <SeatPlanSkeleton />;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.error}>
      <ErrorState
        title={t('seats.plan.loadFailed')}
        error={failure}
        onRetry={() => dispatch(seatPlanOpened(timeSlotId))}
      />
    </ScrollView>
  );
}

export function SeatPlanScreen({
  navigation,
  route,
}: NativeStackScreenProps<SaleStackParamList, 'SeatPlan'>): ReactElement {
  const { timeSlotId } = route.params;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { gutter, isTablet } = useLayout();

  useEffect(() => {
    if (!isFocused) return;
    dispatch(seatPlanOpened(timeSlotId));
    return () => void dispatch(seatPlanClosed());
  }, [dispatch, isFocused, timeSlotId]);

  return (
    <Screen
      layout="bare"
      header={<SlotHeader {...route.params} onBack={navigation.goBack} />}
      banner={<ConnectionBanner timeSlotId={timeSlotId} />}
    >
      <CartLayout isCompact>
        <View
          style={[
            styles.content,
            { paddingHorizontal: gutter, paddingVertical: isTablet ? spacing.lg : spacing.sm },
          ]}
        >
          <PlanContent timeSlotId={timeSlotId} />
        </View>
      </CartLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: spacing.sm }, error: { flexGrow: 1 } });
