import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/core/connection/server-time';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { formatDuration } from '@/domain/dates';
import { MAX_PIN_LENGTH, PIN_LOCK_DURATION_MS } from '@/domain/pin';
import { parsePinRefusal } from '@/domain/pin-errors';
import { useErrorText } from '@/hooks/use-error-text';
import { useHaptics } from '@/hooks/use-haptics';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppDispatch } from '@/hooks/use-store';

export interface PinEntry {
  pin: string;
  isBusy: boolean;
  isLocked: boolean;
  /** The lock's countdown, or why the last attempt failed. */
  errorText: string | undefined;
  appendDigits: (digits: string) => void;
  deleteDigit: () => void;
  clearPin: () => void;
  submitPin: () => Promise<void>;
}

export function usePinEntry(cashierId: string | undefined): PinEntry {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { playError } = useHaptics();
  const nowMs = useServerTime(1000);
  const [pin, setPin] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [failureText, setFailureText] = useState<string>();
  const [lockedUntilMsByCashierId, setLockedUntilMsByCashierId] = useState<Record<string, number>>(
    {},
  );

  // nowMs can be up to a second old when a lock starts.
  const lockedUntilMs = lockedUntilMsByCashierId[cashierId ?? ''] ?? 0;
  const remainingLockMs = Math.min(lockedUntilMs - nowMs, PIN_LOCK_DURATION_MS);
  const isLocked = remainingLockMs > 0;

  function showFailure(failedCashierId: string, error: unknown): void {
    const refusal = parsePinRefusal(error);
    if (!refusal) {
      setFailureText(getErrorText(error));
    } else if (refusal.remainingLockMs > 0) {
      const endMs = dispatch(getServerTime()) + refusal.remainingLockMs;
      setLockedUntilMsByCashierId((locks) => ({ ...locks, [failedCashierId]: endMs }));
    } else {
      setFailureText(t('accounts.pin.wrong', { count: refusal.remainingAttemptCount }));
    }
  }

  function editPin(edit: (previousPin: string) => string): void {
    setFailureText(undefined);
    setPin(edit);
  }

  async function submitPin(): Promise<void> {
    if (!cashierId) return;
    setIsBusy(true);
    try {
      await dispatch(signInCashier({ cashierId, pin }));
    } catch (error) {
      playError();
      showFailure(cashierId, error);
    }
    setPin('');
    setIsBusy(false);
  }

  return {
    pin,
    isBusy,
    isLocked,
    errorText: isLocked
      ? t('accounts.pin.locked', { time: formatDuration(remainingLockMs) })
      : failureText,
    appendDigits: (digits) => editPin((previous) => (previous + digits).slice(0, MAX_PIN_LENGTH)),
    deleteDigit: () => editPin((previous) => previous.slice(0, -1)),
    clearPin: () => editPin(() => ''),
    submitPin,
  };
}
