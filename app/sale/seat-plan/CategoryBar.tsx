import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import type { CategoryOption } from './use-plan-categories';

// Shows that the chips scroll.
const FADE_WIDTH = 28;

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
  const { colors } = useTheme();
  const { formatMoney, formatCompactMoney } = useFormat();
  const scrollView = useRef<ScrollView>(null);
  const formatPrice = useLayout().isTablet ? formatMoney : formatCompactMoney;
  return (
    <View style={styles.bar}>
      <View style={styles.filter}>
        <ScrollView
          ref={scrollView}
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
            <View
              key={priceCategoryId}
              // A category that was chosen on its tile may be beyond the edge.
              onLayout={({ nativeEvent: { layout } }) => {
                if (priceCategoryId === filterId)
                  scrollView.current?.scrollTo({ x: layout.x - FADE_WIDTH });
              }}
            >
              <Chip
                label={`${name} ${formatPrice(priceCents)}`}
                dotColor={color}
                isSelected={priceCategoryId === filterId}
                onPress={() => onFilterChange(priceCategoryId)}
              />
            </View>
          ))}
        </ScrollView>
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fade}
        />
      </View>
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
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  filter: { flex: 1 },
  chips: { gap: 6, paddingRight: FADE_WIDTH },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
  bestSeats: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
});
