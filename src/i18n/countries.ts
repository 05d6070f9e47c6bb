import { getNames, registerLocale } from 'i18n-iso-countries';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import id from 'i18n-iso-countries/langs/id.json';
import ur from 'i18n-iso-countries/langs/ur.json';
import type { Language } from '../../server/src/rules/enums';

// Hermes has no Intl.DisplayNames.
for (const locale of [ar, en, id, ur]) registerLocale(locale);

/** Returns country names by ISO 3166-1 alpha-2 code. */
export function getCountryNames(language: Language): Record<string, string> {
  return getNames(language);
}
