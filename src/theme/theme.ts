import { createContext, use } from 'react';
import { lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Follows the app's language, which can differ from the phone's. */
  direction: 'ltr' | 'rtl';
}

export const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  direction: 'ltr',
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
