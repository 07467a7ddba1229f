import type { NavigationState } from '@react-navigation/native';

/**
 * Whether the tab `tabKey` shows a full-screen step, which hides the tab bar on phones. That is
 * every screen of a stack except its first one and Sale, where a cashier spends the shift.
 */
export function isFullScreenStep(tabState: NavigationState, tabKey: string | undefined): boolean {
  const stack = tabState.routes.find(({ key }) => key === tabKey)?.state;
  const topIndex = (stack?.routes.length ?? 1) - 1;
  return topIndex > 0 && stack?.routes[topIndex]?.name !== 'Sale';
}
