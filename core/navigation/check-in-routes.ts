import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntranceEvent } from '@/domain/api/check-in';

export type CheckInStackParamList = {
  EntranceEvents: undefined;
  /** `event` stays usable after the list has dropped it, as when latecomers are still arriving. */
  Scan: { event: EntranceEvent };
};

export type CheckInScreenProps<Route extends keyof CheckInStackParamList> = NativeStackScreenProps<
  CheckInStackParamList,
  Route
>;
