import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { selectEvent } from '@/core/catalogue/selectors';
import { openEventChanged } from '@/core/catalogue/slice';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import { selectRegister } from '@/core/session/selectors';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { CartLayout } from '../cart/CartLayout';
import { LastSaleBar } from '../result/LastSaleBar';
import { useAttentionRedirect } from '../result/use-attention-redirect';
import { SaleBanners } from '../SaleBanners';
import { useCatalogueRefresh } from '../use-catalogue-refresh';
import { OfferGrid } from './OfferGrid';
import { OtherSlotBanner } from './OtherSlotBanner';
import { RegisterStatusPills } from './RegisterStatusPills';
import { SlotPicker } from './SlotPicker';
import { useSlotSelection } from './use-slot-selection';

export function SaleScreen({
  navigation,
  route,
}: NativeStackScreenProps<SaleStackParamList, 'Sale'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { formatRelativeDay } = useFormat();
  const { isTablet, gutter } = useLayout();
  const { refresh, isRefreshing } = useCatalogueRefresh();
  const nowMs = useServerTime();
  const event = useAppSelector((state) => selectEvent(state, eventId));
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const selection = useSlotSelection(eventId, nowMs);
  const { timeSlot } = selection;
  useAttentionRedirect();

  useEffect(() => {
    dispatch(openEventChanged(eventId));
    return () => void dispatch(openEventChanged(null));
  }, [dispatch, eventId]);

  const subtitle = [
    timeSlot && formatRelativeDay(Math.max(Date.parse(timeSlot.startsAt), nowMs), nowMs),
    event?.venue[language],
    isTablet && registerName,
  ];

  return (
    <Screen
      layout="bare"
      header={
        <ScreenHeader
          title={event?.title[language] ?? t('sale.tiles.title')}
          subtitle={subtitle.filter(Boolean).join(' · ')}
          onBack={() => navigation.goBack()}
          trailing={isTablet && <RegisterStatusPills />}
        />
      }
      banner={<SaleBanners />}
    >
      <CartLayout>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { padding: gutter }]}
          refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        >
          {timeSlot ? (
            <>
              {isTablet && <SectionLabel>{t('sale.slots.title')}</SectionLabel>}
              <SlotPicker {...selection} timeSlot={timeSlot} nowMs={nowMs} />
              <OtherSlotBanner timeSlot={timeSlot} nowMs={nowMs} />
              {isTablet && <SectionLabel>{t('sale.tiles.title')}</SectionLabel>}
              <OfferGrid timeSlot={timeSlot} nowMs={nowMs} />
            </>
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('sale.tiles.endedTitle')}
              message={t('sale.tiles.endedMessage')}
              action={{ label: t('sale.tiles.backToEvents'), onPress: () => navigation.goBack() }}
            />
          )}
        </ScrollView>
        {isTablet && <LastSaleBar />}
      </CartLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
