import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHaptics } from '@/hooks/use-haptics';
import { useTheme } from '@/hooks/use-theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface KeypadProps {
  /** Receives "0" to "9", or "00". */
  onDigits: (digits: string) => void;
  onDelete: () => void;
  /** Called on a long press of the delete key. */
  onClear?: () => void;
  hasDoubleZero?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ROW_COUNT = DIGIT_ROWS.length + 1;
const MAX_KEY_HEIGHT = 72;

/** Grows into the free height of its column, with keys from 44 to 72 dp. */
export function Keypad({
  onDigits,
  onDelete,
  onClear,
  hasDoubleZero,
  isDisabled,
  style,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();

  const renderDigitKey = (digits: string): ReactElement => (
    <Key key={digits} label={digits} isDisabled={isDisabled} onPress={() => onDigits(digits)}>
      <Text variant="amountSmall" weight="medium">
        {digits}
      </Text>
    </Key>
  );

  return (
    <View style={[styles.keypad, style]}>
      {DIGIT_ROWS.map((row) => (
        <View key={row.join('')} style={styles.row}>
          {row.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {hasDoubleZero ? renderDigitKey('00') : <View style={[styles.key, styles.emptyKey]} />}
        {renderDigitKey('0')}
        <Key
          label={t('common.deleteDigit')}
          isDisabled={isDisabled}
          onPress={onDelete}
          onLongPress={onClear}
        >
          <Icon name="backspace-outline" size={26} />
        </Key>
      </View>
    </View>
  );
}

interface KeyProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

function Key({ label, onPress, ...touchableProps }: KeyProps): ReactElement {
  const { colors } = useTheme();
  const { playTap } = useHaptics();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      onPress={() => {
        playTap();
        onPress();
      }}
      style={[styles.key, { backgroundColor: colors.card, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    maxHeight: ROW_COUNT * MAX_KEY_HEIGHT + (ROW_COUNT - 1) * spacing.sm,
    gap: spacing.sm,
  },
  row: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  emptyKey: { borderColor: 'transparent' },
});
