import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

/**
 * Receives a hand scanner that types each code and then Enter. The invisible field keeps the focus
 * while it is mounted, so unmount it whenever another field needs the keyboard.
 */
export function KeyboardScanner({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <TextInput
      ref={inputRef}
      testID="keyboard-scanner"
      aria-hidden
      autoFocus
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onBlur={() => inputRef.current?.focus()}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        inputRef.current?.clear();
        onScan(text);
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
