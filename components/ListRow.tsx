import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'testID'> {
  title: string;
  caption?: string;
  /** Truncates the caption. By default it wraps without limit. */
  captionLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  valueCaption?: string;
  /** Must not hold a control if the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  caption,
  captionLineCount,
  icon,
  tone,
  leading,
  value,
  valueCaption,
  trailing,
  hasChevron,
  onPress,
  isSelected,
  accessibilityLabel,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const rowStyle = [styles.row, isSelected && { backgroundColor: colors.selectedCard }, style];
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="muted" numberOfLines={captionLineCount}>
            {caption}
          </Text>
        )}
      </View>
      {Boolean(value ?? valueCaption) && (
        <View style={styles.values}>
          {Boolean(value) && (
            <Text variant="bodyStrong" align="right" isTabular>
              {value}
            </Text>
          )}
          {Boolean(valueCaption) && (
            <Text variant="caption" color="muted" align="right" isTabular>
              {valueCaption}
            </Text>
          )}
        </View>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  if (!onPress)
    return (
      <View style={rowStyle} testID={touchableProps.testID}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: 2 },
  values: { maxWidth: '45%' },
});
