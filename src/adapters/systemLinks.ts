import { openSettings, openURL } from 'expo-linking';

export interface SystemLinks {
  openAppSettings: () => Promise<void>;
  /** Hands a `tel:` or `https:` URL to the system; rejects if no app handles it. */
  openUrl: (url: string) => Promise<unknown>;
}

export const deviceSystemLinks: SystemLinks = { openAppSettings: openSettings, openUrl: openURL };
