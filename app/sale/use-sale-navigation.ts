import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';

export function useSaleNavigation(): NativeStackNavigationProp<SaleStackParamList> {
  return useNavigation<NativeStackNavigationProp<SaleStackParamList>>();
}
