import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from './use-android-back';

const Stack = createNativeStackNavigator();
const listeners = new Set<() => unknown>();

function FocusedScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Sale">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Returns whether a listener consumed the press. */
function pressBack(): boolean {
  return [...listeners].some((listener) => listener());
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const listener = (): unknown => handler({ type: 'hardwareBackPress', timeStamp: 0 });
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

it('calls onBack and consumes the press while enabled', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack), { wrapper: FocusedScreen });

  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

it('leaves the press to the system while disabled', () => {
  renderHook(() => useAndroidBack(false, jest.fn()), { wrapper: FocusedScreen });

  expect(pressBack()).toBe(false);
});
