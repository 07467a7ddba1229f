import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';
import { isFullScreenStep } from './tab-bar-visibility';
import type { Tab } from './tabs';

const RAIL_WIDTH = 88;

/** A bar at the bottom on phones and a rail at the left on tablets. */
export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement | null {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const activeRoute = state.routes[state.index];
  if (!isTablet && isFullScreenStep(state, activeRoute?.key)) return null;

  const selectTab = (name: Tab['name']): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The active tab's stack pops to its first screen on this event.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeRoute?.name && !event.defaultPrevented) navigation.navigate(name);
  };

  const shapeStyle = isTablet
    ? [
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingTop: insets.top,
          paddingLeft: insets.left + spacing.sm,
        },
      ]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.md, 6) }];

  return (
    <View
      role="tablist"
      style={[shapeStyle, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {isTablet && (
        <View style={styles.brand}>
          <BrandMark size={44} />
        </View>
      )}
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeRoute?.name}
          onPress={() => selectTab(tab.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isTablet } = useLayout();
  const label = t(`common.tabs.${tab.labelKey}`);
  const color = isActive ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[
        styles.button,
        isTablet ? styles.railButton : styles.barButton,
        isActive && { backgroundColor: tones.primary.tint },
      ]}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} size={23} />
      <Text
        variant="tab"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 6, paddingHorizontal: spacing.sm, borderTopWidth: 1 },
  rail: { gap: 6, paddingRight: spacing.sm, borderRightWidth: 1 },
  brand: { height: 72, alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control - 2,
  },
  barButton: { flex: 1, minHeight: 51 },
  railButton: { minHeight: 59 },
});
