import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import type { CashBookNavigation } from '@/core/navigation/cash-book-routes';
import { selectHasRight } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

export function CashBookActions({ navigation }: { navigation: CashBookNavigation }): ReactElement {
  const { t } = useTranslation();
  const canMoveCash = useAppSelector((state) => selectHasRight(state, 'cashbook'));
  const canCloseDay = useAppSelector((state) => selectHasRight(state, 'dayclose'));
  return (
    <View style={styles.actions}>
      {canMoveCash &&
        (['cash_in', 'cash_out'] as const).map((direction) => (
          <Button
            key={direction}
            label={t(`cashBook.entryTypes.${direction}`)}
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('CashMovement', { direction })}
            style={styles.action}
          />
        ))}
      {canCloseDay && (
        <Button
          label={t('cashBook.close.title')}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('DayClose')}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minHeight: 48, paddingHorizontal: spacing.xs, minWidth: 88 },
});
