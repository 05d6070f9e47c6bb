// Hermes has no Intl.PluralRules, without which i18next silently drops Arabic's plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../server/src/rules/enums';
import { isRtlLanguage } from '../domain/preferences';
import { isolateValue } from './bidi';
import * as ar from './locales/ar';
import * as en from './locales/en';
import * as id from './locales/id';
import * as ur from './locales/ur';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, object> = { ar, en, id, ur };

/** Each language is named in itself, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ar: 'العربية',
  en: 'English',
  ur: 'اردو',
  id: 'Bahasa Indonesia',
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: { ...TRANSLATIONS[language] } } },
    // i18next passes every interpolated value through `escape`. Native text needs no HTML
    // escaping, but it does need each value isolated.
    interpolation: { escape: (value) => isolateValue(value, isRtlLanguage(language)) },
  });
  instance.services.formatter?.add('number', (value: number) => formatNumber(value, language));
  return instance;
}
