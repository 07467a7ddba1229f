import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePrintToasts } from '@/app/admin/printers/use-print-toasts';
import type { TabParamList } from '@/core/navigation/root-routes';
import { selectCashier } from '@/core/session/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { isFullScreenStep } from './tab-bar-visibility';
import { TabBar } from './TabBar';
import { listPermittedTabs } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { isTablet } = useLayout();
  const rights = useAppSelector((state) => selectCashier(state)?.rights);
  const tabs = listPermittedTabs(rights ?? []);
  useKeepAwake('register', { suppressDeactivateWarnings: true });
  usePrintToasts();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => <TabContent tabKey={route.key}>{children}</TabContent>}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

/** Removes the safe area inset that the tab bar or the rail already covers. */
function TabContent({ tabKey, children }: { tabKey: string; children: ReactNode }): ReactElement {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isFullScreen = useNavigationState((tabState) => isFullScreenStep(tabState, tabKey));
  const contentInsets = {
    ...insets,
    left: isTablet ? 0 : insets.left,
    bottom: isTablet || isFullScreen ? insets.bottom : 0,
  };
  return <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>;
}
