import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export interface Localization {
  getLanguageTags: () => string[];
  /** Reloads the app if the native layout direction has to change. Never call it at start-up. */
  applyLayoutDirection: (isRtl: boolean) => Promise<void>;
}

export const deviceLocalization: Localization = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  async applyLayoutDirection(isRtl) {
    // forceRTL(false) alone would leave English mirrored on an Arabic phone.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) await reloadAppAsync();
  },
};
