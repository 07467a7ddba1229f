import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Keypad } from '@/components/Keypad';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';

interface AmountKeypadProps {
  amountCents: number;
  onChange: (amountCents: number) => void;
}

/** Digits enter from the right, as on a till: "1250" is 12.50. */
export function AmountKeypad({ amountCents, onChange }: AmountKeypadProps): ReactElement {
  function appendDigits(digits: string): void {
    const nextCents = Number(`${amountCents}${digits}`);
    if (nextCents <= MAX_AMOUNT_CENTS) onChange(nextCents);
  }

  return (
    <Keypad
      hasDoubleZero
      onDigits={appendDigits}
      onDelete={() => onChange(Math.floor(amountCents / 10))}
      onClear={() => onChange(0)}
      style={styles.keypad}
    />
  );
}

const styles = StyleSheet.create({ keypad: { marginTop: 'auto' } });
