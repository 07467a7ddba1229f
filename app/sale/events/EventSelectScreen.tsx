import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { clearCart } from '@/core/cart/edit-cart';
import { selectCartEventId, selectCartLines } from '@/core/cart/selectors';
import {
  selectCatalogueFailure,
  selectEvents,
  selectHasCatalogue,
  selectSlotsByEventId,
} from '@/core/catalogue/selectors';
import { selectOrganisation, selectRegister, selectTimeZone } from '@/core/session/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useCartEdit } from '../cart/use-cart-edit';
import { SaleBanners } from '../SaleBanners';
import { useCatalogueRefresh } from '../use-catalogue-refresh';
import { useSaleNavigation } from '../use-sale-navigation';
import { EventList } from './EventList';
import { EventListSkeleton } from './EventListSkeleton';
import { listEventDays } from './list-event-days';

export function EventSelectScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useSaleNavigation();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const [blockedEventId, setBlockedEventId] = useState<string | null>(null);

  // A cart that survived a restart or a change of cashier reopens its event.
  useEffect(() => {
    const eventId = selectCartEventId(store.getState());
    if (eventId) navigation.navigate('Sale', { eventId });
  }, [store, navigation]);

  const openEvent = (eventId: string): void => {
    const cartEventId = selectCartEventId(store.getState());
    if (cartEventId === null || cartEventId === eventId) navigation.navigate('Sale', { eventId });
    else setBlockedEventId(eventId);
  };

  return (
    <Screen
      layout="bare"
      header={
        <ScreenHeader
          title={t('sale.events.title')}
          subtitle={[registerName, organisationName].filter(Boolean).join(' · ')}
        />
      }
      banner={<SaleBanners />}
    >
      <Events onSelect={openEvent} />
      {blockedEventId && (
        <OtherCartDialog
          onCleared={() => openEvent(blockedEventId)}
          onClose={() => setBlockedEventId(null)}
        />
      )}
    </Screen>
  );
}

function Events({ onSelect }: { onSelect: (eventId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const nowMs = useServerTime();
  const { refresh, isRefreshing } = useCatalogueRefresh();
  const timeZone = useAppSelector(selectTimeZone);
  const events = useAppSelector(selectEvents);
  const slotsByEventId = useAppSelector(selectSlotsByEventId);
  const hasCatalogue = useAppSelector(selectHasCatalogue);
  const failure = useAppSelector((state) => (hasCatalogue ? null : selectCatalogueFailure(state)));
  const eventDays = listEventDays(events, slotsByEventId, nowMs, timeZone);

  if (!hasCatalogue && !failure) return <EventListSkeleton />;
  if (failure || eventDays.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, padding: gutter }}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      >
        {failure ? (
          <ErrorState error={failure} onRetry={refresh} isRetrying={isRefreshing} />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t('sale.events.emptyTitle')}
            message={t('sale.events.emptyMessage')}
            action={{
              label: t('sale.events.refresh'),
              icon: 'refresh',
              onPress: refresh,
              isBusy: isRefreshing,
            }}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <EventList
      eventDays={eventDays}
      nowMs={nowMs}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      onSelect={onSelect}
    />
  );
}

interface OtherCartDialogProps {
  onCleared: () => void;
  onClose: () => void;
}

function OtherCartDialog({ onCleared, onClose }: OtherCartDialogProps): ReactElement {
  const { t } = useTranslation();
  const editCart = useCartEdit();
  const title = useAppSelector((state) => selectCartLines(state)[0]?.offer.eventTitle);
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('sale.events.otherCartTitle')}
      message={t('sale.events.otherCartMessage', { title })}
      confirmLabel={t('sale.events.otherCartConfirm')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        if (editCart(clearCart())) onCleared();
      }}
    />
  );
}
