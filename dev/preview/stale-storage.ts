import AsyncStorage from '@react-native-async-storage/async-storage';

const GATEWAY_URL_KEY = 'preview-gateway-url';

/** Each `npm run dev` has a new database and gateway port, so older sessions and sales are void. */
export async function clearStaleStorage(gatewayUrl: string): Promise<void> {
  const previousUrl = await AsyncStorage.getItem(GATEWAY_URL_KEY);
  if (previousUrl !== null && previousUrl !== gatewayUrl) await AsyncStorage.clear();
  await AsyncStorage.setItem(GATEWAY_URL_KEY, gatewayUrl);
}
