import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { getFreeSeatStyle, getSeatStyles } from './plan-colors';

const STATE_NAMES = ['free', 'inCart', 'held', 'sold', 'blocked'] as const;

export function SeatLegend(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isTablet, isNarrow } = useLayout();
  // A second line would cost the plan its height, and the cashier's own seats need no key.
  const stateNames = STATE_NAMES.filter((name) => !isNarrow || name !== 'inCart');
  const seatStyles = { ...getSeatStyles(theme), free: getFreeSeatStyle(theme.colors.primary) };
  return (
    <View style={[styles.legend, { columnGap: isTablet ? spacing.lg : 10 }]}>
      {stateNames.map((name) => {
        const { fill, stroke, isDashed } = seatStyles[name];
        const borderStyle = isDashed ? 'dashed' : 'solid';
        return (
          <View key={name} style={styles.item}>
            <View
              style={[styles.swatch, { backgroundColor: fill, borderColor: stroke, borderStyle }]}
            >
              {name === 'blocked' && <Icon name="close" color="muted" size={10} />}
            </View>
            <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
              {t(`seats.states.${name}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: 2 },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 13,
    height: 13,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
  },
});
