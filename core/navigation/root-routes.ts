import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';

type StackParams = NavigatorScreenParams<ParamListBase> | undefined;

export type TabParamList = {
  SellTab: StackParams;
  OrdersTab: StackParams;
  EntryTab: undefined;
  CashBookTab: StackParams;
  MoreTab: StackParams;
};

export type RootStackParamList = {
  Auth: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};
