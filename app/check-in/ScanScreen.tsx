import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CameraScanner } from '@/components/scanner/CameraScanner';
import { KeyboardScanner } from '@/components/scanner/KeyboardScanner';
import { ScannerNotice } from '@/components/scanner/ScannerNotice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isAdmitted } from '@/core/check-in/check-ticket';
import { checkInQueries } from '@/core/check-in/queries';
import { selectIsOnline } from '@/core/connection/selectors';
import type { CheckInScreenProps } from '@/core/navigation/check-in-routes';
import { useLanguage } from '@/hooks/use-language';
import { useAppSelector } from '@/hooks/use-store';
import { AdmissionCounter } from './AdmissionCounter';
import { ManualEntryDialog } from './ManualEntryDialog';
import { ScanResultView } from './ScanResultView';
import { type EntranceSlot, SlotChips } from './SlotChips';
import { useTicketCheck } from './use-ticket-check';

const EVENT_POLL_INTERVAL_MS = 5 * 60_000;

export function ScanScreen({ navigation, route }: CheckInScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const [selectedSlot, setSelectedSlot] = useState<EntranceSlot | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  const { data } = checkInQueries.useListEntranceEventsQuery(undefined, {
    refetchOnMountOrArgChange: false,
    pollingInterval: isFocused ? EVENT_POLL_INTERVAL_MS : 0,
  });
  const event = data?.events.find(({ id }) => id === route.params.event.id) ?? route.params.event;
  const entrance = { eventId: event.id, timeSlotId: selectedSlot?.id };
  const { check, isChecking, checkCode, sendScan, dismiss } = useTicketCheck(entrance);
  const isRefusalShown = check !== null && !isAdmitted(check);
  const isCountingDay = event.hasTimeSlots && selectedSlot === null;

  function checkTypedCode(code: string): void {
    setIsTyping(false);
    checkCode(code);
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={check !== null} style={styles.fill}>
        <Screen
          layout="fixed"
          header={
            <ScreenHeader
              title={event.title[language]}
              subtitle={[t('checkIn.title'), event.venue[language]].filter(Boolean).join(' · ')}
              onBack={navigation.goBack}
            />
          }
          footer={
            <Button
              variant="outline"
              icon="keypad-outline"
              label={t(isChecking ? 'checkIn.checking' : 'checkIn.manual.open')}
              isBusy={isChecking}
              isDisabled={!isOnline}
              onPress={() => setIsTyping(true)}
            />
          }
        >
          {event.hasTimeSlots && (
            <SlotChips
              timeSlots={event.timeSlots}
              selectedSlot={selectedSlot}
              onSelect={setSelectedSlot}
            />
          )}
          <AdmissionCounter
            entrance={entrance}
            label={t(isCountingDay ? 'checkIn.admittedToday' : 'checkIn.admitted')}
            isPolling={isFocused && isOnline}
          />
          {!isOnline && (
            <ScannerNotice
              icon="cloud-offline-outline"
              tone="warning"
              title={t('checkIn.offline.title')}
              message={t('checkIn.offline.message')}
            />
          )}
          {isOnline && isFocused && (
            <CameraScanner onScan={checkCode} isPaused={isChecking || isRefusalShown || isTyping} />
          )}
        </Screen>
      </View>
      {isFocused && !isTyping && <KeyboardScanner onScan={checkCode} />}
      {isFocused && check && (
        <ScanResultView check={check} onSendScan={sendScan} onDismiss={dismiss} />
      )}
      {isTyping && (
        <ManualEntryDialog onSubmit={checkTypedCode} onCancel={() => setIsTyping(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
