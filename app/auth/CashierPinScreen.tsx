import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Keypad } from '@/components/Keypad';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectActiveAccount, selectCashiers } from '@/core/session/selectors';
import { isValidPin } from '@/domain/pin';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { maxWidths, spacing } from '@/theme/layout';
import { AuthHeading } from './AuthHeading';
import { CashierPicker } from './CashierPicker';
import { PinDots } from './PinDots';
import { SwitchAccountButton } from './SwitchAccountButton';
import { usePinEntry } from './use-pin-entry';

export function CashierPinScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const account = useAppSelector(selectActiveAccount);
  const isOnline = useAppSelector(selectIsOnline);
  const cashiers = useAppSelector(selectCashiers).filter(({ isActive }) => isActive);
  const [chosenId, setChosenId] = useState(account?.lastCashierId);
  const cashierId = (cashiers.find(({ id }) => id === chosenId) ?? cashiers[0])?.id;
  const entry = usePinEntry(cashierId);

  const location = [account?.session.organisation.name, account?.session.register?.name];
  const hasVerifier = account?.verifierPinVersions[cashierId ?? ''] !== undefined;
  const offlineText = t(
    hasVerifier ? 'accounts.pin.offline' : 'errors.offline_sign_in_unavailable',
  );

  return (
    <Screen width="full" contentStyle={isTablet && styles.tabletContent}>
      <AuthHeading
        isCompact
        title={t('accounts.pin.title')}
        subtitle={location.filter(Boolean).join(' · ')}
      />
      <CashierPicker
        cashiers={cashiers}
        selectedId={cashierId}
        onSelect={(id) => {
          setChosenId(id);
          entry.clearPin();
        }}
      />
      <View style={[styles.status, !isTablet && styles.phoneStatus]}>
        <PinDots digitCount={entry.pin.length} />
        <View accessible aria-live="polite" style={styles.message}>
          <Text
            variant="caption"
            weight="semibold"
            color={entry.errorText ? 'error' : 'warning'}
            align="center"
            isTabular
          >
            {entry.errorText ?? (isOnline ? '' : offlineText)}
          </Text>
        </View>
      </View>
      <Keypad
        onDigits={entry.appendDigits}
        onDelete={entry.deleteDigit}
        onClear={entry.clearPin}
        isDisabled={entry.isLocked}
        style={[styles.column, styles.keypad]}
      />
      <View style={[styles.column, styles.actions]}>
        <Button
          label={t('accounts.signIn')}
          isBusy={entry.isBusy}
          isDisabled={!isValidPin(entry.pin)}
          onPress={() => void entry.submitPin()}
        />
        <SwitchAccountButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabletContent: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: maxWidths.narrow, alignSelf: 'center' },
  status: { justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  phoneStatus: { flexGrow: 1 },
  message: { minHeight: 18 },
  // The keypad reaches its full height before the status takes any of the free space.
  keypad: { flexGrow: 100 },
  actions: { gap: spacing.xs },
});
