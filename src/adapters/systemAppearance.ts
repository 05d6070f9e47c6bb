import { Appearance } from 'react-native';

export interface SystemAppearance {
  /** Applies to native views such as dialogs and the keyboard. `auto` follows the phone's setting. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'auto') => void;
}

export const deviceSystemAppearance: SystemAppearance = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
