import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';

// Android's definition of a tablet; every iPad exceeds it too.
const TABLET_MIN_SHORT_SIDE = 600;

/** Keeps phones in portrait. Tablets rotate freely. */
export function usePhonePortraitLock(): void {
  useEffect(() => {
    const { width, height } = Dimensions.get('screen');
    if (Math.min(width, height) >= TABLET_MIN_SHORT_SIDE) return;
    // A device may refuse the lock, as in split screen. Every layout still scrolls.
    void Promise.allSettled([lockAsync(OrientationLock.PORTRAIT_UP)]);
  }, []);
}
