import { Mutex } from 'async-mutex';
import type { Language } from '../../../server/src/rules/enums';
import { isRtlLanguage, preferencesSchema, type Preferences } from '../../domain/preferences';
import { selectActiveStaff } from '../../stores/sessionStore';
import type { ServiceDependencies } from '../serviceDependencies';

const PREFERENCES_KEY = 'preferences';

export interface PreferencesService {
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** May reload the app, after saving the language. */
  changeLanguage: (language: Language) => Promise<void>;
  /** Reports the phone's language to the server at each sign-in. Returns the stop function. */
  startLanguageReporting: () => () => void;
}

export function createPreferencesService({
  api,
  device,
  records,
  stores,
}: ServiceDependencies): PreferencesService {
  const writeMutex = new Mutex();

  function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      await records.writeRecord(PREFERENCES_KEY, { ...stores.preferences.getState(), ...changes });
      stores.preferences.setState(changes);
    });
  }

  /** Best effort: the app never reads the server's copy. */
  function reportLanguage(): void {
    if (!selectActiveStaff(stores.session.getState())) return;
    api.updateProfile({ language: stores.preferences.getState().language }).catch(() => undefined);
  }

  return {
    updatePreferences,
    async loadPreferences() {
      const storedPreferences = await records.readRecord(PREFERENCES_KEY, preferencesSchema);
      if (storedPreferences) stores.preferences.setState(storedPreferences);
    },
    async changeLanguage(language) {
      await updatePreferences({ language });
      reportLanguage();
      await device.localization.applyLayoutDirection(isRtlLanguage(language));
    },
    startLanguageReporting: () =>
      stores.session.subscribe((session, previousSession) => {
        const isOutdated = session.staff?.language !== stores.preferences.getState().language;
        if (isOutdated && !selectActiveStaff(previousSession)) reportLanguage();
      }),
  };
}
