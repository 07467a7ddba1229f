import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectIsOnline } from '@/core/connection/selectors';
import { lockRegister } from '@/core/session/cashier-sign-in';
import { selectCashier } from '@/core/session/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';
import { Avatar } from './Avatar';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { StatusPill } from './StatusPill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** Status pills or icon buttons before the connection pill. */
  trailing?: ReactNode;
  /** False while the screen must not be left, as during a card payment. */
  canSwitchCashier?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
  canSwitchCashier = true,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingHorizontal: gutter,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            iconSize={24}
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
        <ConnectionPill />
        <CashierButton isEnabled={canSwitchCashier} />
      </View>
    </View>
  );
}

/** On a narrow screen the title needs the space, so only the offline state shows, as an icon. */
function ConnectionPill(): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return isNarrow ? null : <StatusPill hasDot tone="success" label={t('common.online')} />;
  }
  if (!isNarrow) return <StatusPill hasDot tone="warning" label={t('common.offline')} />;
  return (
    <View accessible role="img" aria-label={t('common.offline')}>
      <IconBadge icon="cloud-offline" tone="warning" size={32} />
    </View>
  );
}

function CashierButton({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectCashier(state)?.name);
  if (name === undefined) return null;
  if (!isEnabled) return <Avatar name={name} />;
  return (
    <Touchable
      aria-label={t('common.switchCashier', { name })}
      onPress={() => void dispatch(lockRegister())}
      style={styles.cashier}
    >
      <Avatar name={name} />
    </Touchable>
  );
}

// Negative margins align the visible part of each 44 dp target with the screen's gutter.
const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: { minHeight: 62, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabletRow: { minHeight: 70 },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1 },
  cashier: { alignItems: 'center', justifyContent: 'center', margin: -3, borderRadius: radii.card },
});
