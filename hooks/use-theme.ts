import { useColorScheme } from 'react-native';
import { themes, type Theme } from '@/theme/colors';

/** The colors of the device's light or dark setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}
