import { z } from 'zod';
import { CITIES, LANGUAGES, type Language } from '../../server/src/rules/enums';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  /** A staff member without an entry has not been offered biometric unlock on this phone yet. */
  biometricUnlockByStaffId: z.record(z.string(), z.boolean()).default({}),
  lastHotel: z
    .object({ id: z.string(), name: z.string(), city: z.enum(CITIES) })
    .nullable()
    .default(null),
});
export type Preferences = z.output<typeof preferencesSchema>;

export function isRtlLanguage(language: string): boolean {
  return language === 'ar' || language === 'ur';
}

/** Returns the first supported language among the phone's `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  // Android can report Indonesian by its former code, `in`.
  const codes = languageTags.map((tag) => tag.replace(/-.*/, '').replace(/^in$/, 'id'));
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
