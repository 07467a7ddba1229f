import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Cashier } from '@/domain/api/accounts';
import { spacing } from '@/theme/layout';

interface CashierPickerProps {
  cashiers: Cashier[];
  selectedId: string | undefined;
  onSelect: (cashierId: string) => void;
}

const ITEM_WIDTH = 76;

function getFirstName(name: string): string {
  return name.split(/\s+/)[0] ?? name;
}

/** The first name, unless another cashier shares it. */
function getShortName({ id, name }: Cashier, cashiers: Cashier[]): string {
  const firstName = getFirstName(name);
  const isShared = cashiers.some(
    (other) => other.id !== id && getFirstName(other.name) === firstName,
  );
  return isShared ? name : firstName;
}

export function CashierPicker({
  cashiers,
  selectedId,
  onSelect,
}: CashierPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = cashiers.findIndex(({ id }) => id === selectedId);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.items}
      onLayout={() =>
        scrollViewRef.current?.scrollTo({ x: (selectedIndex - 1.5) * ITEM_WIDTH, animated: false })
      }
    >
      {cashiers.map((cashier) => {
        const isSelected = cashier.id === selectedId;
        return (
          <Touchable
            key={cashier.id}
            role="radio"
            aria-label={cashier.name}
            aria-checked={isSelected}
            onPress={() => onSelect(cashier.id)}
            style={styles.item}
          >
            <Avatar name={cashier.name} size={56} isSelected={isSelected} />
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'muted'}
              weight={isSelected ? 'semibold' : 'regular'}
              align="center"
              numberOfLines={2}
            >
              {getShortName(cashier, cashiers)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  items: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: spacing.xs, borderRadius: spacing.xs },
});
