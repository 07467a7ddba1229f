import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DayReport } from '@/domain/api/day-close';
import type { CashDirection } from '@/domain/cash-book';

export type CashBookStackParamList = {
  CashBook: undefined;
  OpeningFloat: undefined;
  CashMovement: { direction: CashDirection };
  DayClose: undefined;
  /** `closedReport` is the reply to the day close that has just finished. */
  DayReport: { dayId: string; closedReport?: DayReport };
  DayEntries: { dayId: string; businessDate: string };
  PastDays: undefined;
  FiscalStatus: undefined;
};

export type CashBookNavigation = NativeStackNavigationProp<CashBookStackParamList, 'CashBook'>;

export type CashBookScreenProps<Name extends keyof CashBookStackParamList> = NativeStackScreenProps<
  CashBookStackParamList,
  Name
>;
