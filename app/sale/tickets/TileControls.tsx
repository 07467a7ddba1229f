import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/hooks/use-theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';

const CIRCLE_SIZE = 32;

/** How much of the tile's content area the controls cover. */
export const TILE_CONTROLS_WIDTH = 2 * CIRCLE_SIZE + 2;

interface TileControlsProps {
  name: string;
  quantity: number;
  onRemove: () => void;
  onType: () => void;
}

/** Lies over the lower right corner of a tile, because a control cannot contain another. */
export function TileControls({
  name,
  quantity,
  onRemove,
  onType,
}: TileControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={t('sale.tiles.removeOne', { name })}
        onPress={onRemove}
        style={[styles.control, styles.removeControl]}
      >
        <View style={[styles.circle, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <Icon name="remove" size={18} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('sale.tiles.quantity', { name, quantity })}
        onPress={onType}
        style={styles.control}
      >
        <View
          style={[styles.circle, { backgroundColor: colors.primary, borderColor: colors.primary }]}
        >
          <Text variant="bodyStrong" color="onPrimary" isTabular maxFontSizeMultiplier={1.1}>
            {quantity}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.xs, bottom: 6, flexDirection: 'row' },
  control: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  removeControl: { alignItems: 'flex-end' },
  circle: {
    minWidth: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
