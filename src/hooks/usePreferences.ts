import { useStore } from 'zustand';
import type { Preferences } from '../domain/preferences';
import { useAppServices } from './useAppServices';
import { useRunAction } from './useRunAction';

export function usePreference<TKey extends keyof Preferences>(key: TKey): Preferences[TKey] {
  return useStore(useAppServices().stores.preferences, (preferences) => preferences[key]);
}

/** Returns a function that saves preferences, and shows a toast if that fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useAppServices();
  const runAction = useRunAction();
  return (changes) => void runAction(() => preferences.updatePreferences(changes));
}
