import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '../../server/src/rules/enums';
import { preferencesSchema, type Preferences } from '../domain/preferences';

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(language: Language): PreferencesStore {
  return createStore<Preferences>(() => preferencesSchema.parse({ language }));
}
