import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { radii, spacing } from '@/theme/layout';
import type { CategoryOption } from './use-plan-categories';

interface CategoryBarProps {
  options: CategoryOption[];
  filterId: string | null;
  onFilterChange: (priceCategoryId: string | null) => void;
  onBestSeatsPress: () => void;
}

export function CategoryBar({
  options,
  filterId,
  onFilterChange,
  onBestSeatsPress,
}: CategoryBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCompactMoney } = useFormat();
  const formatPrice = useLayout().isTablet ? formatMoney : formatCompactMoney;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('seats.plan.allCategories')}
          isSelected={filterId === null}
          onPress={() => onFilterChange(null)}
        />
        {options.map(({ priceCategoryId, name, priceCents, color }) => (
          <Chip
            key={priceCategoryId}
            label={`${name} ${formatPrice(priceCents)}`}
            dotColor={color}
            isSelected={priceCategoryId === filterId}
            onPress={() => onFilterChange(priceCategoryId)}
          />
        ))}
      </ScrollView>
      <Touchable
        aria-label={t('seats.best.title')}
        onPress={onBestSeatsPress}
        style={styles.bestSeats}
      >
        <Icon name="sparkles-outline" color="primary" size={17} />
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3}>
          {t('seats.best.title')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { gap: 6 },
  bestSeats: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
});
