import type { ComponentType } from 'react';
import { MoreNavigator } from '@/app/admin/MoreNavigator';
import { CashBookNavigator } from '@/app/cash-book/CashBookNavigator';
import { CheckInNavigator } from '@/app/check-in/CheckInNavigator';
import { OrdersNavigator } from '@/app/orders/OrdersNavigator';
import { SaleNavigator } from '@/app/sale/SaleNavigator';
import type { IconName } from '@/components/Icon';
import type { TabParamList } from '@/core/navigation/root-routes';
import { ORDER_SEARCH_RIGHTS } from '@/domain/api/order-search';
import type { Right } from '@/domain/rights';
import type { common } from '@/locales/en/common';

export interface Tab {
  name: keyof TabParamList;
  labelKey: keyof typeof common.tabs;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
  /** Any one of these shows the tab. Without the property it always shows. */
  rights?: readonly Right[];
}

const TABS: Tab[] = [
  {
    name: 'SellTab',
    labelKey: 'sell',
    icon: 'ticket-outline',
    activeIcon: 'ticket',
    component: SaleNavigator,
    rights: ['sell'],
  },
  {
    name: 'OrdersTab',
    labelKey: 'orders',
    icon: 'search-outline',
    activeIcon: 'search',
    component: OrdersNavigator,
    rights: ORDER_SEARCH_RIGHTS,
  },
  {
    name: 'EntryTab',
    labelKey: 'entry',
    icon: 'scan-outline',
    activeIcon: 'scan',
    component: CheckInNavigator,
    rights: ['scan'],
  },
  {
    name: 'CashBookTab',
    labelKey: 'cashBook',
    icon: 'wallet-outline',
    activeIcon: 'wallet',
    component: CashBookNavigator,
    rights: ['cashbook', 'dayclose'],
  },
  {
    name: 'MoreTab',
    labelKey: 'more',
    icon: 'grid-outline',
    activeIcon: 'grid',
    component: MoreNavigator,
  },
];

export function listPermittedTabs(cashierRights: readonly Right[]): Tab[] {
  return TABS.filter(
    ({ rights }) => rights?.some((right) => cashierRights.includes(right)) ?? true,
  );
}
