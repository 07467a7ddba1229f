import { createContext, useContext } from 'react';
import { themes, type Theme } from '@/theme/colors';

/** `App` provides the theme of the device's light or dark setting. */
export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
